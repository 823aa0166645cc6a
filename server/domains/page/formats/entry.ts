import { type Moment, dayOf, hasTime, timeOf } from '@kayoeru/contract/time';
import { pickBy } from 'es-toolkit';
import { toPlainText } from '../../../core/japanese-date/plain-text';
import { readEvents } from '../events/read-events';
import { type Block, lineOf } from '../outline';
import type { EventReading, EventValues, PageSetting } from '../reading';

/** An event from a format that has fields for it. */
export interface Entry extends Partial<Omit<EventValues, 'title' | 'startsAt'>> {
  title: string;
  startsAt: Moment;
  description: string;
  /** The heading that it stands under. */
  listName: string;
}

/** Reads an entry as a page would be read, so that the same rules say whom it is for. Its own fields then win. */
export function readEntry({ title, description, listName, ...fields }: Entry, setting: PageSetting): EventReading {
  const { startsAt, venue, audience } = fields;
  const own = { ...fields, venue: toPlainText(venue ?? ''), audience: toPlainText(audience ?? '') };
  const outline: Block[] = [
    lineOf(listName, { rank: 1 }),
    lineOf(title, { rank: 3 }),
    lineOf(`日時: ${dayOf(startsAt)} ${hasTime(startsAt) ? timeOf(startsAt) : ''}`),
    ...description.split('\n').map((line) => lineOf(line)),
  ];
  const event = readEvents(outline, setting).events.find((each) => dayOf(each.startsAt) === dayOf(startsAt));
  return { events: event ? [{ ...event, ...pickBy(own, Boolean) }] : [], doubts: [] };
}
