import { type Day, dayOf, shiftDay } from '@kayoeru/contract/time';
import { desc, eq } from 'drizzle-orm';
import type { Db } from '../../core/database';
import { newsItems } from '../news/model';
import type { FoundNews } from '../page/reading';
import { titleKey } from '../page/same-event';
import { addressKey } from './address';
import type { PageVisit } from './page-visit';

interface Identity {
  title: string;
  address: string;
  day: Day | null;
}

const ITEMS_COMPARED = 1000;
const DAYS_WHILE_NEWS = 14;

/** Adds the items that a school has not had before, from whichever page and under whichever address. */
export async function saveNews(
  tx: Db,
  schoolId: string,
  visits: readonly (PageVisit & { isFirstReading: boolean })[],
  now: Date,
): Promise<void> {
  if (!visits.some(({ content }) => content?.news.length)) return;
  const stored = await tx
    .select()
    .from(newsItems)
    .where(eq(newsItems.schoolId, schoolId))
    .orderBy(desc(newsItems.fetchedAt))
    .limit(ITEMS_COMPARED);
  const known = stored.map(identityOf);
  const oldestNews = shiftDay(dayOf(now), -DAYS_WHILE_NEWS);

  const added: (typeof newsItems.$inferInsert)[] = [];
  for (const { content, isFirstReading } of visits.toSorted(
    (a, b) => Number(a.isFirstReading) - Number(b.isFirstReading),
  )) {
    const items = (content?.news ?? []).map((item) => ({ item, identity: identityOf(item) }));
    const titlesListed = new Set(items.map(({ identity }) => identity.title));
    for (const { item, identity } of items) {
      if (known.some((other) => isSameItem(identity, other, titlesListed))) continue;
      known.push(identity);
      const isBacklog = isFirstReading || (identity.day !== null && identity.day < oldestNews);
      added.push({ ...item, schoolId, fetchedAt: now, isBacklog });
    }
  }
  if (added.length > 0) await tx.insert(newsItems).values(added);
}

function identityOf({ title, url, publishedAt }: FoundNews): Identity {
  return { title: titleKey(title), address: addressKey(url), day: publishedAt && dayOf(publishedAt) };
}

/** Two of title, address and day must agree. Different items may well link to one page, or share a title. */
function isSameItem(found: Identity, known: Identity, titlesListed: Set<string>): boolean {
  const isSameAddress = found.address === known.address;
  if (found.title === known.title) return isSameAddress || found.day === known.day;
  const isSameDay = found.day === known.day || found.day === null || known.day === null;
  return isSameAddress && isSameDay && !titlesListed.has(known.title);
}
