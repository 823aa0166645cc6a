import { dayOf } from '@kayoeru/contract/time';
import { readPage } from '../page/read-page';
import { type Reading, UnreadablePage } from '../page/reading';
import { findLeads } from './discovery';
import type { Fetcher } from './fetcher';
import type { SitePage } from './model';
import { FetchFailure } from './request';

export interface PageVisit {
  page: SitePage;
  /** Null where the page failed or has not changed. */
  content: Pick<Reading, 'events' | 'news'> | null;
}

interface PageCircumstances {
  fetch: Fetcher;
  now: Date;
  schoolName: string;
  takesEvents: boolean;
  takesNews: boolean;
  /** When last read, it listed events that are still to come. */
  hadComingEvents: boolean;
  signal: AbortSignal | undefined;
}

const MOST_DOUBTS = 20;
const MOST_NEWS = 50;
const OUT_OF_SERVICE =
  /メンテナンス|maintenance|アクセスが集中|混み合|見つかりません|not found|forbidden|unavailable|error|エラー/i;

/** Fetches and reads one page. A failure is noted on the page, and keeps all that was known. */
export async function visitPage(known: SitePage, circumstances: PageCircumstances): Promise<PageVisit> {
  const { fetch, now, signal } = circumstances;
  const today = dayOf(now);
  const succeeded = { ...known, triedAt: now, succeededAt: now, failuresInARow: 0, isUnreadable: false, retryAt: null };
  try {
    const fetched = await fetch(known.url, known, signal);
    if (!fetched) return { page: succeeded, content: null };

    const { url, bytes, charset, ...validators } = fetched;
    const reading = await readPage(bytes, { url, charset, seenOn: today, selector: known.selector ?? undefined });
    const { leads, isGateway } = findLeads({ url, kind: known.kind, reading }, circumstances.schoolName, today);
    const fault = isGateway ? null : faultOf(reading, known, circumstances.hadComingEvents);
    // What is no longer on this page may now be on one that it links to.
    if (fault)
      return failed(fault instanceof UnreadablePage && leads.length > 0 ? { ...known, leads } : known, fault, now);

    const events = circumstances.takesEvents && !isGateway ? reading.events : [];
    const news = circumstances.takesNews && !isGateway ? reading.news.slice(0, MOST_NEWS) : [];
    const found = { eventCount: events.length, newsCount: news.length, doubts: reading.doubts.slice(0, MOST_DOUBTS) };
    const keptLeads = leads.length === 0 && events.length + news.length === 0 ? known.leads : leads;
    return { page: { ...succeeded, ...validators, ...found, leads: keptLeads }, content: { events, news } };
  } catch (error) {
    signal?.throwIfAborted();
    return failed(known, error as Error, now);
  }
}

/** Why a page that came with status 200 is still not to be believed. */
function faultOf(reading: Reading, known: SitePage, hadComingEvents: boolean): Error | null {
  const { events, news } = reading;
  if (events.length === 0 && news.length === 0) {
    if (reading.isBlank) return new FetchFailure('The page is empty.');
    if (OUT_OF_SERVICE.test(reading.title ?? '')) return new FetchFailure('The page says that it is out of service.');
  }
  if (known.kind === 'news')
    return news.length === 0 && known.newsCount > 0 ? new UnreadablePage('Its news can no longer be found.') : null;
  if (events.length > 0 || known.kind === 'post' || (known.kind === 'home' && news.length > 0)) return null;
  if (known.kind === 'events' && reading.hasPicturedSchedule) return new UnreadablePage('The schedule is a picture.');
  return hadComingEvents ? new UnreadablePage('Its events can no longer be found.') : null;
}

function failed(known: SitePage, error: Error, now: Date): PageVisit {
  const page = {
    ...known,
    triedAt: now,
    failedAt: now,
    failure: error.message,
    failuresInARow: known.failuresInARow + 1,
    isUnreadable: !(error instanceof FetchFailure),
    retryAt: error instanceof FetchFailure ? error.retryAt : null,
  };
  return { page, content: null };
}
