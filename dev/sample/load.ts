import { seasonOf } from '@kayoeru/contract/exam';
import { dayOf } from '@kayoeru/contract/time';
import type { Db } from '@kayoeru/server/core/database';
import { events } from '@kayoeru/server/domains/event/model';
import { graduatingClasses, placementHistories, scoreHistories } from '@kayoeru/server/domains/history/model';
import { interviews } from '@kayoeru/server/domains/interview/model';
import { saveMapLayer } from '@kayoeru/server/domains/map/layer-import';
import { newsItems } from '@kayoeru/server/domains/news/model';
import { examSessions, schools } from '@kayoeru/server/domains/school/model';
import { lineStops, lines, stations } from '@kayoeru/server/domains/station/model';
import { gte } from 'drizzle-orm';
import type { PgInsertValue, PgTable } from 'drizzle-orm/pg-core';
import { chunk } from 'es-toolkit';
import { eventRowOf, eventsOf } from './events';
import { placementsOf, scoreHistoryOf } from './histories';
import { sampleInterviews } from './interviews';
import { sampleLand } from './land';
import { newsOf } from './news';
import { addSampleTeachers } from './people';
import { SAMPLE_LINES, SAMPLE_STATIONS } from './rail';
import { SAMPLE_SCHOOLS, schoolRowOf } from './schools';
import { type SampleSetting, usualSetting } from './setting';
import { sittingsOf } from './sittings';

/** Fills an empty database with the whole sample. */
export async function loadSample(db: Db, setting = usualSetting()): Promise<void> {
  await db.transaction(async (tx) => {
    await loadSampleRail(tx);
    await loadSampleSchools(tx, setting);
    await addSampleTeachers(tx, setting);
  });
}

export async function loadSampleRail(db: Db): Promise<void> {
  const stops = SAMPLE_LINES.flatMap((line) =>
    line.stations.map((station, index) => ({ lineId: line.id, position: index + 1, stationId: station.id })),
  );
  await insertAll(db, stations, SAMPLE_STATIONS);
  await insertAll(db, lines, SAMPLE_LINES);
  await insertAll(db, lineStops, stops);
  await saveMapLayer(db, 'land', JSON.stringify(sampleLand()));
}

export async function loadSampleSchools(db: Db, setting: SampleSetting): Promise<void> {
  const rows = SAMPLE_SCHOOLS.map((school) => ({ ...schoolRowOf(school), officialUrl: setting.siteOf(school.id) }));
  await insertAll(db, schools, rows);
  await loadSampleSeason(db, setting.now);
  await insertAll(db, interviews, sampleInterviews(seasonOf(dayOf(setting.now)) - 1, setting.now));
  await loadSiteContents(db, setting);
}

/** Adds the sittings of the season under way and the six years before it, where they are not there yet. */
export async function loadSampleSeason(db: Db, now: Date, rated = SAMPLE_SCHOOLS): Promise<void> {
  const entryYear = seasonOf(dayOf(now));
  if ((await db.$count(examSessions, gte(examSessions.date, `${entryYear}-01-01`))) > 0) return;
  const placements = rated.map((school) => placementsOf(school, entryYear - 1));
  const sittings = rated.flatMap((school) => sittingsOf(school, entryYear));
  const scores = rated.flatMap((school) => scoreHistoryOf(school, entryYear - 1));
  const classes = placements.flatMap((rows) => rows.classes);
  const passes = placements.flatMap((rows) => rows.passes);
  await insertAll(db, examSessions, sittings);
  await insertAll(db, scoreHistories, scores);
  await insertAll(db, graduatingClasses, classes);
  await insertAll(db, placementHistories, passes);
}

/** What the crawler would have gathered by now, had it been reading the schools' sites for some weeks. */
async function loadSiteContents(db: Db, { now, siteOf }: SampleSetting): Promise<void> {
  const listed = SAMPLE_SCHOOLS.flatMap(({ id: schoolId }) =>
    eventsOf(schoolId, now).map((event) => eventRowOf(schoolId, event, { now, siteOf })),
  );
  const posted = SAMPLE_SCHOOLS.flatMap(({ id: schoolId }) =>
    newsOf(schoolId, now).map(({ key, title, publishedAt, postedAt }) => ({
      schoolId,
      title,
      publishedAt,
      url: `${siteOf(schoolId)}news/${key}`,
      fetchedAt: postedAt,
    })),
  );
  await insertAll(db, events, listed);
  await insertAll(db, newsItems, posted);
}

const ROWS_PER_STATEMENT = 1000;

async function insertAll<Table extends PgTable>(db: Db, table: Table, rows: PgInsertValue<Table>[]): Promise<void> {
  for (const some of chunk(rows, ROWS_PER_STATEMENT)) await db.insert(table).values(some).onConflictDoNothing();
}
