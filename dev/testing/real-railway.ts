import { join } from 'node:path';
import { readGates, readRailways } from '@kayoeru/server/domains/commute/repository';
import { importPaths } from '@kayoeru/server/domains/import/service';
import { openEmbeddedDatabase } from '../stand-ins/embedded-database';
import { REFERENCE_FOLDER } from './requirements';

/** A weekday of the reference timetable. */
export const TIMETABLE_DAY = '2026-06-10';

/** The real stations, timetable and schools, as the route search gets them after an import. */
export async function readRealRailway() {
  const database = await openEmbeddedDatabase();
  try {
    await importPaths(database.db, [join(REFERENCE_FOLDER, 'data')]);
    return { railways: await readRailways(database.db), gates: await readGates(database.db) };
  } finally {
    await database.close();
  }
}
