import type { SchoolDetail } from '@kayoeru/contract/school';
import type { TintName } from '@/tokens';
import { type Line, nthLook } from '../history/chart/line';
import { briefName, tintOf } from '../school/identity';

/** A school in a comparison, with the name and look that its line has on every chart. */
export interface Entrant extends Omit<Line, 'figures'> {
  school: SchoolDetail;
}

const SPARE_TINTS: readonly TintName[] = ['blue', 'rose', 'amber', 'green'];

/** Each school keeps its own tint, unless one before it has that. */
export function entrantsOf(schools: readonly SchoolDetail[]): Entrant[] {
  const own = schools.map(({ id }) => tintOf(id));
  const spare = SPARE_TINTS.filter((tint) => !own.includes(tint));
  return schools.map((school, index) => {
    const isTaken = own.indexOf(tintOf(school.id)) < index;
    return {
      school,
      name: briefName(school),
      tint: (isTaken && spare.shift()) || tintOf(school.id),
      look: nthLook(index),
    };
  });
}
