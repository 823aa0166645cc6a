import type { ExamSession, Sex } from '@kayoeru/contract/exam';
import { type SchoolDetail, appliesToChild } from '@kayoeru/contract/school';
import { sortBy, uniqBy } from 'es-toolkit/array';

/** Sittings at two schools on one day `maybe` clash where the time of either is not known. */
export type Clash = 'certain' | 'maybe';

export interface HalfDay extends Pick<ExamSession, 'date' | 'slot'> {
  /** For each school, its sittings then. */
  sittings: ExamSession[][];
  clash: Clash | null;
}

interface Offer {
  column: number;
  sitting: ExamSession;
  /** Null where any child may sit. */
  onlyFor: Sex | null;
}

/** The half-days on which any of the schools examines the child, in order. */
export function halfDaysOf(
  schools: readonly Pick<SchoolDetail, 'gender' | 'examSessions'>[],
  childSex: Sex | null,
): HalfDay[] {
  const offers = schools.flatMap(({ gender, examSessions }, column) =>
    examSessions.filter(appliesToChild(childSex, gender)).map((sitting): Offer => ({
      column,
      sitting,
      onlyFor: gender === 'boys' || gender === 'girls' ? gender : sitting.sex,
    })),
  );
  const timeOf = ({ sitting }: Offer): string => `${sitting.date} ${sitting.slot ?? ''}`;

  return sortBy(uniqBy(offers, timeOf), [timeOf]).map((first) => {
    const { date, slot } = first.sitting;
    const together = offers.filter((offer) => timeOf(offer) === timeOf(first));
    const rivals = offers.filter((other) => together.some((offer) => competeOnOneDay(offer, other)));
    const isCertain = slot !== null && rivals.some(({ sitting }) => sitting.slot === slot);
    const isPossible = rivals.some(({ sitting }) => slot === null || sitting.slot === null);
    return {
      date,
      slot,
      sittings: schools.map((_, column) =>
        together.filter((offer) => offer.column === column).map(({ sitting }) => sitting),
      ),
      clash: (isCertain && 'certain') || (isPossible && 'maybe') || null,
    };
  });
}

function competeOnOneDay(one: Offer, other: Offer): boolean {
  const suitsOneChild = one.onlyFor === null || other.onlyFor === null || one.onlyFor === other.onlyFor;
  return one.column !== other.column && one.sitting.date === other.sitting.date && suitsOneChild;
}
