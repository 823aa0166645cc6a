import { dayOf } from '@kayoeru/contract/time';
import { Command } from 'commander';
import { count, gte, max, sql } from 'drizzle-orm';
import { type Db, onlyRow } from '../core/database';
import { countWaitingJobs } from '../core/jobs';
import { timetableFeeds } from '../domains/commute/model';
import { describeSites, describeTime } from '../domains/crawl/report';
import { events } from '../domains/event/model';
import { placementHistories, scoreHistories } from '../domains/history/model';
import { newsItems } from '../domains/news/model';
import { examSessions, schools } from '../domains/school/model';
import { withDatabase } from './database';

export const statusCommand = new Command('status')
  .description("Show each source's last success and failure, waiting jobs and the age of the data.")
  .option('--problems', 'list only the pages that fail or that the reader was unsure of')
  .action(({ problems = false }: { problems?: boolean }) =>
    withDatabase(async (database) => {
      const jobs = await countWaitingJobs(database);
      const sections = {
        Sources: await describeSites(database.db, problems),
        'Waiting jobs': jobs.map(({ name, waiting }) => `  ${name}: ${waiting}`),
        Data: await describeData(database.db, new Date()),
      };
      const printed = Object.entries(sections).map(([title, lines]) => `${title}\n${lines.join('\n') || '  none'}`);
      console.log(printed.join('\n\n'));
    }),
  );

async function describeData(db: Db, now: Date): Promise<string[]> {
  const latest = async <Value>(query: Promise<{ value: Value }[]>): Promise<Value> => onlyRow(await query).value;
  const known = onlyRow(await db.select({ all: count(), withUrl: count(schools.officialUrl) }).from(schools));
  const { name, importedAt, content } = timetableFeeds;
  const feeds = await db
    .select({ name, importedAt, lastDay: sql<string>`${content} ->> 'lastDay'` })
    .from(timetableFeeds);
  const timetables = feeds.map(
    (feed) =>
      `${feed.name}, imported ${describeTime(feed.importedAt)}, ${feed.lastDay < dayOf(now) ? 'expired on' : 'runs until'} ${feed.lastDay}`,
  );

  const facts = {
    Schools: `${known.all}, of which ${known.all - known.withUrl} with no URL`,
    Timetable: timetables.join('; ') || null,
    'Last exam sitting': await latest(db.select({ value: max(examSessions.date) }).from(examSessions)),
    'Newest scores': await latest(db.select({ value: max(scoreHistories.year) }).from(scoreHistories)),
    'Newest placements': await latest(db.select({ value: max(placementHistories.year) }).from(placementHistories)),
    'Coming events': await db.$count(events, gte(events.startsAt, dayOf(now))),
    'Events last checked': describeTime(await latest(db.select({ value: max(events.checkedAt) }).from(events))),
    'News last found': describeTime(await latest(db.select({ value: max(newsItems.fetchedAt) }).from(newsItems))),
  };
  return Object.entries(facts).map(([label, value]) => `  ${label}: ${value ?? 'none'}`);
}
