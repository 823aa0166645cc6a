import type { NewsItem } from '@kayoeru/contract/news';
import { type Day, dayOf } from '@kayoeru/contract/time';
import { groupBy } from 'es-toolkit/array';

export interface NewsDay {
  /** Null for what a site already had, with no date, when it was first read. */
  day: Day | null;
  items: NewsItem[];
}

/** Newest first. An item stands under its digest's morning, and what has come in since then joins today's. */
export function newsByDay(news: readonly NewsItem[], today: Day): NewsDay[] {
  const byDay = groupBy(news, ({ digestDay, publishedAt, fetchedAt }) => {
    if (digestDay) return earlier(digestDay, today);
    return publishedAt ? earlier(dayOf(publishedAt), dayOf(fetchedAt)) : '';
  });
  return Object.entries(byDay)
    .sort(([a], [b]) => (a < b ? 1 : -1))
    .map(([day, items]) => ({ day: day || null, items }));
}

function earlier(one: Day, other: Day): Day {
  return one < other ? one : other;
}
