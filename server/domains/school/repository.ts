import { asc } from 'drizzle-orm';
import type { Db } from '../../core/database';
import { graduatingClasses, placementHistories, scoreHistories } from '../history/model';
import { examSessions, schools } from './model';
import type { SchoolRows } from './school';

/** Every school with the rows that belong to it, in the order of their readings. */
export async function readSchools(db: Db): Promise<SchoolRows[]> {
  const [all, sittingsOf, scoresOf, placementsOf, classesOf] = await Promise.all([
    db.select().from(schools).orderBy(asc(schools.kana), asc(schools.id)),
    db.select().from(examSessions).then(bySchool),
    db.select().from(scoreHistories).then(bySchool),
    db.select().from(placementHistories).then(bySchool),
    db.select().from(graduatingClasses).then(bySchool),
  ]);
  return all.map((school) => ({
    school,
    sittings: sittingsOf(school.id),
    scores: scoresOf(school.id),
    placements: placementsOf(school.id),
    classes: classesOf(school.id),
  }));
}

function bySchool<Row extends { schoolId: string }>(rows: Row[]): (schoolId: string) => Row[] {
  const groups = new Map<string, Row[]>(rows.map(({ schoolId }) => [schoolId, []]));
  for (const row of rows) groups.get(row.schoolId)?.push(row);
  return (schoolId) => groups.get(schoolId) ?? [];
}
