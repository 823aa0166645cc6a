import { atTime, dayOf, shiftDay } from '@kayoeru/contract/time';
import type { SitePost } from '../sites/content';
import { EVERYDAY_NEWS, SEASONAL_NEWS } from './news-topics';
import { beatsOf, forMonthOf, inTurn } from './rhythm';

interface SampleNews extends SitePost {
  postedAt: Date;
}

const NEWS_RHYTHM = { featured: 3, others: 7 };
const DAYS_LISTED = 24;

/** The news on a school's site at a moment, newest first. */
export function newsOf(schoolId: string, now: Date): SampleNews[] {
  const today = dayOf(now);
  return beatsOf(schoolId, NEWS_RHYTHM, shiftDay(today, -DAYS_LISTED), today)
    .map(({ serial, day, isSeasonal }) => {
      const [title, body] = isSeasonal ? forMonthOf(SEASONAL_NEWS, day) : inTurn(EVERYDAY_NEWS, serial);
      return { key: String(serial), title, body, publishedAt: day, postedAt: atTime(day, '16:00') };
    })
    .filter(({ postedAt }) => postedAt <= now)
    .toReversed();
}
