import { readFile } from 'node:fs/promises';
import { WebUrl } from '@kayoeru/contract/input';
import { type Day, dayOf } from '@kayoeru/contract/time';
import { Command, InvalidArgumentError } from 'commander';
import { pick } from 'es-toolkit';
import { readPeriod } from '../core/japanese-date/period';
import { EVENT_FIELDS } from '../domains/page/reading';

export const readPageCommand = new Command('read-page')
  .description('Print the events and news of a saved page as JSON.')
  .argument('<file>', 'HTML, a feed, an iCalendar file or a PDF')
  .option('--url <url>', 'the address that it was saved from, for its links', parseUrl)
  .option('--seen-on <date>', 'the day on which it was saved (default: today)', parseDay)
  .option('--selector <css>', 'read only what this matches')
  .action(async (file: string, options: { url?: string; seenOn?: Day; selector?: string }) => {
    const { readPage } = await import('../domains/page/read-page');
    const reading = await readPage(await readFile(file), { seenOn: dayOf(new Date()), ...options });
    const { events, news, doubts } = reading;
    console.log(JSON.stringify({ events: events.map((event) => pick(event, EVENT_FIELDS)), news }, null, 2));
    for (const doubt of doubts) console.error(`Unsure: ${doubt}`);
    if (events.length === 0 && reading.hasPicturedSchedule) console.error('Unreadable: the schedule is a picture.');
  });

function parseUrl(text: string): string {
  if (!WebUrl.safeParse(text).success) throw new InvalidArgumentError('It must begin with http:// or https://.');
  return text;
}

function parseDay(text: string): Day {
  return dayOf(readPeriod(text, dayOf(new Date())).start);
}
