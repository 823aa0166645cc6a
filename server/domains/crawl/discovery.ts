import { type Day, dayOf, daysBetween } from '@kayoeru/contract/time';
import { countBy, dropWhile, sumBy, uniqBy } from 'es-toolkit';
import { toPlainText } from '../../core/japanese-date/plain-text';
import { type Link, type Reading, resolveLink } from '../page/reading';
import { isForOthers, publicOf } from '../page/wording/audience';
import { namesEvent } from '../page/wording/names';
import { NEWS_HEADING } from '../page/wording/news';
import { addressKey, siteOf } from './address';
import type { Lead, PageKind } from './model';

interface Target extends Link {
  url: string;
  path: string;
  isOnSite: boolean;
}

interface ReadPage {
  url: string;
  kind: PageKind;
  reading: Reading;
}

const NOT_A_PAGE = /\.(?:jpe?g|png|gif|webp|svg|mp4|mov|zip|docx?|xlsx?|pptx?)$|log_?-?in|sign_?-?in/i;
const JUNIOR_LINK =
  /^.{0,14}(?:中学校?|中等部|中学部|[附付]属中|中高一貫(?:部|コース)?|junior high(?: school)?) ?(?:の?(?:公式|web)?(?:サイト|ホームページ|ページ|トップ|top|hp))?(?:は?こちら|へ)? ?(?:junior ?high(?: ?school)?)?$/i;
const FOUNDERS_TITLE = /^(?![^\n]*(?:中学|中等))[^\n]*(?:学校法人|学[園院]|大学)/;
const JUNIOR_PATH = /junior|jhs?\b|\bjr\b|chuu?gaku|middle/i;
const BOTH_SCHOOLS_LINK = /^.{0,14}中(?:学校?|等部)?[・/ ]?高(?:等学校|等部|校)?$/;
const OTHER_SCHOOLS_PATH =
  /senior|(?<!(?:junior|jr).?)high|\bs?hs\b|kou?kou?\b|univ|college|primary|elementary|kinder/i;

/** What speaks for a link as the way to the events, in its text or its path. */
const EVENT_SIGNS: [points: number, part: 'text' | 'path', sign: RegExp][] = [
  [6, 'text', /説明会|公開行事|オープン(?:キャンパス|スクール)|(?:入試|受験生).{0,3}(?:イベント|行事)/],
  [3, 'text', /イベント|見学|体験|文化祭/],
  [
    3,
    'text',
    /受験生|入試(?:情報|案内)|入学案内|中学(?:校 ?)?入試|(?:受験|入学)を?(?:お考え|ご?希望|ご?検討)|^入試$|admission/i,
  ],
  [2, 'path', /setsumei|briefing|event|open_?-?(?:campus|school)|\.ics$/i],
  [2, 'path', /admission|exam|nyuu?sh?i|juken|entrance/i],
];
const NOT_EVENTS = /要項|結果|過去問|学費|出願|合格|Q&A|よくある|資料請求|報告(?!会)|しました|体験記/i;

/**
 * The links of a page that may lead to the school's events and news, the likeliest first. A site that is shared with
 * the high school is only a gateway to the junior high's part, and what it says itself is not taken.
 */
export function findLeads(page: ReadPage, schoolName: string, today: Day): { leads: Lead[]; isGateway: boolean } {
  const { kind, reading } = page;
  if (kind === 'post' || kind === 'booking') return { leads: [], isGateway: false };
  const targets = targetsOf(page);
  const junior = kind === 'home' ? juniorSite(page, targets, schoolName) : undefined;
  if (junior) return { leads: [{ url: junior.url, kind: 'home' }], isGateway: true };

  const lead = (as: PageKind, most: number, found: { url: string }[]): Lead[] =>
    uniqBy(found, ({ url }) => addressKey(url))
      .slice(0, most)
      .map(({ url }) => ({ url, kind: as }));
  const shown = targets.filter((target) => target.kind === 'inline' && (target.isOnSite || reading.links.length <= 3));
  const leads = [
    ...lead(kind, 3, shown),
    ...(kind === 'news' ? [] : lead('events', kind === 'home' ? 3 : 5, eventPages(page, targets))),
    ...(kind === 'home' ? [...lead('news', 1, feeds(targets)), ...lead('news', 1, newsLists(page, targets))] : []),
    ...(kind === 'news' ? [] : lead('booking', 2, bookingLists(page, targets, today))),
    ...lead('post', 4, recentPosts(page, today)),
  ];
  return { leads, isGateway: false };
}

function targetsOf({ url: own, reading }: ReadPage): Target[] {
  const [site, ownKey] = [siteOf(own), addressKey(own)];
  const posts = new Set(reading.news.map(({ url, title }) => url + title));
  return reading.links.flatMap((link) => {
    const url = resolveLink(link.href.replace(/^webcal:/, 'https:'), reading.baseUrl ?? own)?.replace(/#.*/, '');
    if (!url || addressKey(url) === ownKey || posts.has(url + link.text)) return [];
    const path = new URL(url).pathname;
    return NOT_A_PAGE.test(path)
      ? []
      : { ...link, text: toPlainText(link.text), url, path, isOnSite: siteOf(url) === site };
  });
}

function juniorSite({ url, reading }: ReadPage, targets: Target[], schoolName: string): Target | undefined {
  const { pathname } = new URL(url);
  const title = reading.title ?? '';
  if (JUNIOR_PATH.test(pathname) || (/中学|中等/.test(title) && !/高(?:等学)?校(?![附付]属)|高等部/.test(title)))
    return undefined;
  const leadsUp = ({ isOnSite, path }: Target): boolean =>
    isOnSite && pathname.startsWith(path.replace(/index\.\w+$/, ''));
  // From a founder's site, the way leads through the site that the two schools share.
  const isTheWay = ({ text }: Target): boolean =>
    (JUNIOR_LINK.test(text) && !/[・/] ?中学|入試|説明会/.test(text)) ||
    (FOUNDERS_TITLE.test(title) && BOTH_SCHOOLS_LINK.test(text));
  const links = targets.filter((target) => isTheWay(target) && !leadsUp(target));
  return links.find(({ text }) => text.includes(schoolName)) ?? links.find(({ isOnSite }) => isOnSite) ?? links[0];
}

function isForOtherSchool({ text, path }: Target): boolean {
  const meantFor = publicOf(text);
  return isForOthers(meantFor) || (!meantFor && OTHER_SCHOOLS_PATH.test(path) && !JUNIOR_PATH.test(path));
}

/** Links on the page's own site, those in its own folder or marked as the junior high's first. */
function ownLinks({ url }: ReadPage, targets: Target[], pointsOf: (target: Target) => number): Target[] {
  const folder = new URL('.', url).pathname;
  const isBelow = ({ path }: Target): boolean => path.startsWith(folder);
  const isApplicantsSite = (target: Target): boolean =>
    /受験生|中学入試/.test(target.text) && siteOf(target.url).endsWith(`.${siteOf(url)}`);
  return targets
    .filter((target) => target.kind === 'anchor' && (target.isOnSite || isApplicantsSite(target)))
    .map((target) => ({ target, own: { ...target, path: withoutSharedFolders(target.path, folder) } }))
    .filter(({ own }) => !isForOtherSchool(own) && pointsOf(own) > 0)
    .map(({ target, own }) => ({
      target,
      points:
        pointsOf(own) + Number(isBelow(target)) + 2 * Number(/中学/.test(own.text) || JUNIOR_PATH.test(target.path)),
    }))
    .sort((a, b) => b.points - a.points)
    .map(({ target }) => target);
}

/** The folders that a page is in, such as /highschool/, say nothing about its links. */
function withoutSharedFolders(path: string, folder: string): string {
  const shared = folder.split('/');
  return `/${dropWhile(path.split('/'), (name, depth) => name === shared[depth]).join('/')}`;
}

function eventPages(page: ReadPage, targets: Target[]): Target[] {
  return ownLinks(page, targets, (target) => {
    if (NOT_EVENTS.test(target.text) || /^20\d\d[./-]/.test(target.text)) return 0;
    const isSchedule = page.kind === 'events' && /日程|予定|スケジュール/.test(target.text);
    return sumBy(EVENT_SIGNS, ([points, part, sign]) => (sign.test(target[part]) ? points : 0)) + (isSchedule ? 4 : 0);
  });
}

function feeds(targets: Target[]): Target[] {
  const isFeed = ({ kind, text, isOnSite }: Target): boolean =>
    kind === 'feed' || (isOnSite && /^(?:rss|atom)/i.test(text));
  return targets.filter((target) => isFeed(target) && !/comment|コメント/.test(target.url + target.text));
}

function newsLists(page: ReadPage, targets: Target[]): Target[] {
  const isListPath = /\/(?:news|topics|information|info|whatsnew|oshirase)(?:\/(?:index\.\w+)?|\.\w+)?$/i;
  return ownLinks(
    page,
    targets,
    ({ text, path }) => 2 * Number(text.length <= 16 && NEWS_HEADING.test(text)) + 2 * Number(isListPath.test(path)),
  );
}

/** A list of seats is on another site, or is what several events link to. */
function bookingLists({ url, kind, reading }: ReadPage, targets: Target[], today: Day): { url: string }[] {
  const ofEvents = reading.events.flatMap(({ bookingUrl, startsAt }) =>
    bookingUrl && startsAt >= today ? bookingUrl : [],
  );
  const buttons = targets.filter(
    ({ text, isOnSite }) =>
      kind === 'events' && !isOnSite && /予約|申し?込|空席/.test(text) && !/出願|資料|高校/.test(text),
  );
  return Object.entries(countBy([...ofEvents, ...buttons.map((button) => button.url)], (address) => address))
    .filter(
      ([address, count]) =>
        (count > 1 || siteOf(address) !== siteOf(url)) &&
        !NOT_A_PAGE.test(address) &&
        !/forms\.gle|\/forms\//.test(address),
    )
    .sort(([, a], [, b]) => b - a)
    .map(([address]) => ({ url: address }));
}

const DAYS_OF_INTEREST = { aboutEvents: 120, other: 14 };

function recentPosts({ url, reading }: ReadPage, today: Day): { url: string }[] {
  return reading.news
    .map((post) => ({ ...post, isAboutEvents: namesEvent(post.title) || /イベント|催し|日程|受験生/.test(post.title) }))
    .filter(
      ({ publishedAt, isAboutEvents }) =>
        daysBetween(dayOf(publishedAt ?? today), today) <= DAYS_OF_INTEREST[isAboutEvents ? 'aboutEvents' : 'other'],
    )
    .filter(
      (post) =>
        post.url !== url &&
        siteOf(post.url) === siteOf(url) &&
        !NOT_A_PAGE.test(post.url) &&
        !isForOthers(publicOf(post.title)),
    )
    .sort((a, b) => Number(b.isAboutEvents) - Number(a.isAboutEvents));
}
