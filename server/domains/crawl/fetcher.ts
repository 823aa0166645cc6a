import { setTimeout as delay } from 'node:timers/promises';
import { DAY_MS } from '@kayoeru/contract/time';
import { Mutex } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import robotsParser from 'robots-parser';
import type { Clock } from '../../core/clock';
import { resolveLink } from '../page/reading';
import type { SitePage } from './model';
import { FetchFailure, type Reply, type RequestRules, request } from './request';

type Validators = Pick<SitePage, 'etag' | 'lastModified'>;

interface Fetched extends Validators {
  /** After any redirects. */
  url: string;
  bytes: Buffer;
  charset: string | undefined;
}

/** Gets a page politely, or null if it has not changed. Throws a `FetchFailure`. */
export type Fetcher = (url: string, known: Validators, signal?: AbortSignal) => Promise<Fetched | null>;

interface Host {
  turn: Mutex;
  /** When its last request ended, on the process's own timer. */
  lastRequestAt: number;
  crawlDelayMs: number;
  retryAt: Date | null;
}

type Robots = ReturnType<typeof robotsParser>;

const MOST_REDIRECTS = 5;
const LONGEST_CRAWL_DELAY_MS = 30_000;
const HOSTS_REMEMBERED = 5000;

/** `pauseMs` is the least wait between two requests to a host. 0 turns all waits off. */
export function createFetcher(clock: Clock, rules: RequestRules & { pauseMs: number }): Fetcher {
  const hosts = new LRUCache<string, Host>({
    max: HOSTS_REMEMBERED,
    memoMethod: () => ({ turn: new Mutex(), lastRequestAt: -Infinity, crawlDelayMs: 0, retryAt: null }),
  });
  const robotsFiles = new LRUCache<string, { robots: Promise<Robots>; readAt: number }>({ max: HOSTS_REMEMBERED });

  async function requestInTurn(url: URL, headers: Record<string, string | null>, signal?: AbortSignal): Promise<Reply> {
    const host = hosts.memo(url.host);
    await host.turn.acquire();
    try {
      if (host.retryAt && clock.now() < host.retryAt)
        throw new FetchFailure('The site has asked for a pause.', host.retryAt);
      const wait = host.lastRequestAt + Math.max(rules.pauseMs, host.crawlDelayMs) - performance.now();
      if (rules.pauseMs > 0 && wait > 0) await delay(wait, undefined, { signal });
      const reply = await request(url, headers, rules, signal).finally(() => (host.lastRequestAt = performance.now()));
      host.retryAt = reply.status >= 400 ? retryTimeOf(reply, clock.now()) : null;
      return reply;
    } finally {
      host.turn.release();
    }
  }

  async function readRobots(url: URL, signal?: AbortSignal): Promise<Robots> {
    const { reply } = await followRedirects(url, (next) => requestInTurn(next, {}, signal));
    if (reply.status >= 500)
      throw new FetchFailure(`robots.txt answered HTTP ${reply.status}.`, retryTimeOf(reply, clock.now()));
    const robots = robotsParser(url.href, reply.status < 300 ? new TextDecoder().decode(reply.data) : '');
    hosts.memo(url.host).crawlDelayMs = Math.min(
      (robots.getCrawlDelay(rules.userAgent) ?? 0) * 1000,
      LONGEST_CRAWL_DELAY_MS,
    );
    return robots;
  }

  async function checkRobots(url: URL, signal?: AbortSignal): Promise<void> {
    const now = clock.now().getTime();
    let file = robotsFiles.get(url.origin);
    if (!file || now - file.readAt >= DAY_MS) {
      file = { robots: readRobots(new URL('/robots.txt', url), signal), readAt: now };
      robotsFiles.set(url.origin, file);
    }
    const robots = await file.robots.catch((error: unknown) => {
      robotsFiles.delete(url.origin);
      throw error;
    });
    if (robots.isDisallowed(url.href, rules.userAgent)) throw new FetchFailure('robots.txt does not allow it.');
  }

  return async (address, known, signal) => {
    const { url, reply } = await followRedirects(new URL(address), async (next) => {
      await checkRobots(next, signal);
      return requestInTurn(next, { 'If-None-Match': known.etag, 'If-Modified-Since': known.lastModified }, signal);
    });
    if (reply.status === 304) return null;
    if (reply.status !== 200) throw new FetchFailure(`HTTP ${reply.status}.`, retryTimeOf(reply, clock.now()));
    return {
      url: url.href,
      bytes: reply.data,
      charset: /charset="?([\w-]+)/i.exec(headerOf(reply, 'content-type') ?? '')?.[1],
      etag: headerOf(reply, 'etag'),
      lastModified: headerOf(reply, 'last-modified'),
    };
  };
}

/** Each step is a request of its own, so that robots.txt and the limits on addresses hold for it too. */
async function followRedirects(first: URL, get: (url: URL) => Promise<Reply>): Promise<{ url: URL; reply: Reply }> {
  let url = first;
  for (let step = 0; step <= MOST_REDIRECTS; step++) {
    const reply = await get(url);
    const location = reply.status >= 300 && reply.status < 400 ? headerOf(reply, 'location') : null;
    if (!location) return { url, reply };
    const next = resolveLink(location, url.href);
    if (!next) throw new FetchFailure('It redirects to something that is no web address.');
    url = new URL(next);
  }
  throw new FetchFailure(`It redirects more than ${MOST_REDIRECTS} times.`);
}

function headerOf(reply: Reply, name: string): string | null {
  const value: unknown = reply.headers[name];
  return typeof value === 'string' ? value : null;
}

function retryTimeOf(reply: Reply, now: Date): Date | null {
  const header = headerOf(reply, 'retry-after') ?? '';
  const wait = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now.getTime();
  return wait > 0 ? new Date(now.getTime() + Math.min(wait, 7 * DAY_MS)) : null;
}
