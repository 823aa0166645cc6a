import { dayOf } from '@kayoeru/contract/time';
import type { Clock } from '../../core/clock';
import { addressKey } from './address';
import type { Fetcher } from './fetcher';
import type { Lead, Sighting, SitePage, Source } from './model';
import { type PageVisit, visitPage } from './page-visit';

/** What is known of a school's site before a visit. */
export interface Site {
  school: { id: string; name: string; officialUrl: string | null };
  sources: Source[];
  pages: SitePage[];
  sightings: Sighting[];
}

export interface Walk {
  /** Every page that the site's roots still lead to. */
  pages: SitePage[];
  visits: PageVisit[];
}

interface Step extends Lead {
  depth: number;
  /** The operator's source that it was reached from. */
  source?: Source;
}

interface WalkOptions {
  fetch: Fetcher;
  clock: Clock;
  isDue(page: SitePage): boolean;
  signal: AbortSignal | undefined;
}

const BUDGET = { home: 4, events: 6, booking: 2, news: 3, post: 5 };
const DEEPEST_STEP = 5;

/** Follows a site's leads from its roots, within the budget. Pages that are not due lead on as they last did. */
export async function walkSite(site: Site, options: WalkOptions): Promise<Walk> {
  const walk: Walk = { pages: [], visits: [] };
  const steps = rootsOf(site);
  const seen = new Set(steps.map(({ url }) => addressKey(url)));
  const budget = { ...BUDGET };

  for (const step of steps) {
    const visit = await takeStep(step, site, options);
    const page = 'page' in visit ? visit.page : visit;
    walk.pages.push(page);
    if ('page' in visit) walk.visits.push(visit);

    for (const lead of step.depth < DEEPEST_STEP ? page.leads : []) {
      const key = addressKey(lead.url);
      if (seen.has(key) || budget[lead.kind] === 0 || isOverridden(lead, step, page, site)) continue;
      seen.add(key);
      budget[lead.kind] -= 1;
      steps.push({ ...lead, depth: step.depth + 1, source: step.source });
    }
  }
  return walk;
}

function rootsOf({ school, sources }: Site): Step[] {
  const chosen = sources.map((source) => ({ url: source.url, kind: source.kind, depth: 0, source }));
  const isAllChosen = new Set(sources.map(({ kind }) => kind)).size === 2;
  return school.officialUrl && !isAllChosen ? [...chosen, { url: school.officialUrl, kind: 'home', depth: 0 }] : chosen;
}

/** Nothing is looked for that the operator has named, unless the named page only leads on, as a frame does. */
function isOverridden(lead: Lead, { source }: Step, from: SitePage, { sources }: Site): boolean {
  if (source) return lead.kind === source.kind && from.eventCount + from.newsCount > 0;
  return sources.some(({ kind }) => kind === (lead.kind === 'booking' ? 'events' : lead.kind));
}

async function takeStep(step: Step, site: Site, options: WalkOptions): Promise<PageVisit | SitePage> {
  const { url, kind, source } = step;
  const now = options.clock.now();
  const place = { isRoot: step.depth === 0, selector: step.depth === 0 ? (source?.selector ?? null) : null };
  const stored = site.pages.find((page) => page.url === url && page.kind === kind && page.selector === place.selector);
  const mustWait = stored?.retryAt && stored.retryAt > now;
  if (stored?.isRoot === place.isRoot && (mustWait || !options.isDue(stored))) return stored;

  const takes = (subject: Source['kind']): boolean =>
    source?.kind === subject || !site.sources.some((each) => each.kind === subject);
  // What is taken from a page depends on the roots, so after they change it is read afresh.
  const haveRootsChanged = site.pages.filter(({ isRoot }) => isRoot).length !== rootsOf(site).length;
  const known = {
    ...(stored ?? unreadPage(site.school.id, step, now)),
    ...place,
    ...(haveRootsChanged && { etag: null, lastModified: null }),
  };
  return visitPage(known, {
    fetch: options.fetch,
    signal: options.signal,
    now,
    schoolName: site.school.name,
    takesEvents: takes('events') || kind === 'post',
    takesNews: takes('news') && kind !== 'post' && kind !== 'booking',
    hadComingEvents: site.sightings.some(
      ({ pageUrl, isListed, said }) => pageUrl === url && isListed && said.startsAt.slice(0, 10) > dayOf(now),
    ),
  });
}

function unreadPage(schoolId: string, { url, kind }: Lead, now: Date): Omit<SitePage, 'isRoot' | 'selector'> {
  const nothing = { etag: null, lastModified: null, succeededAt: null, failedAt: null, failure: null, retryAt: null };
  return {
    schoolId,
    url,
    kind,
    ...nothing,
    leads: [],
    doubts: [],
    eventCount: 0,
    newsCount: 0,
    triedAt: now,
    failuresInARow: 0,
    isUnreadable: false,
  };
}
