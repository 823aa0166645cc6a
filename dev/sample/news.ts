import { type Day, atTime, dayOf, shiftDay } from '@kayoeru/contract/time';
import { chanceFor } from './chance';
import { EVERYDAY_NEWS, SEASONAL_NEWS } from './news-topics';
import { beatsOf, forMonthOf, inTurn } from './rhythm';

export interface SampleNews {
  key: string;
  title: string;
  body: string;
  publishedAt: Day;
  postedAt: Date;
}

const NEWS_RHYTHM = { featured: 3, others: 7 };
const DAYS_LISTED = 24;

/** The news on a school's site at a moment, newest first. */
export function newsOf(schoolId: string, now: Date): SampleNews[] {
  const today = dayOf(now);
  const seasonalTurn = chanceFor(schoolId, 'news').integer(1, 3);
  return beatsOf(schoolId, NEWS_RHYTHM, shiftDay(today, -DAYS_LISTED), today)
    .map(({ serial, day, inMonth }) => {
      const [title, body] = inMonth === seasonalTurn ? forMonthOf(SEASONAL_NEWS, day) : inTurn(EVERYDAY_NEWS, serial);
      return { key: String(serial), title, body, publishedAt: day, postedAt: atTime(day, '16:00') };
    })
    .filter(({ postedAt }) => postedAt <= now)
    .toReversed();
}
