import { type Moment, dayOf, toTimestamp } from '@kayoeru/contract/time';
import { attempt } from 'es-toolkit';
import { parseFeed } from 'feedsmith';
import { readPeriod } from '../../../core/japanese-date/period';
import { readEvents } from '../events/read-events';
import { lineOf } from '../outline';
import { type FoundNews, type PageSetting, type Reading, resolveLink, toHeadline } from '../reading';
import { combineReadings } from '../same-event';
import { namesEvent } from '../wording/names';
import { outlineOfHtml } from './html';

type Item = Partial<Record<'title' | 'href' | 'date' | 'body', string>>;

/** The posts of an RSS, RDF or Atom feed, and the events that they announce. */
export function readFeed(xml: string, setting: PageSetting): Reading {
  const posts = itemsOf(xml).flatMap(({ title = '', href, date, body = '' }) => {
    const url = href ? resolveLink(href, setting.url) : (setting.url ?? '');
    const news: FoundNews = {
      title: toHeadline(title),
      url: url ?? '',
      publishedAt: date ? momentOf(date, setting) : null,
    };
    return news.title === '' || url === null ? [] : [{ news, body }];
  });
  const readings = posts
    .filter(({ news, body }) => namesEvent(news.title) || namesEvent(body))
    .map(({ news, body }) =>
      readEvents([lineOf(news.title, { rank: 1 }), ...outlineOfHtml(body)], {
        url: URL.canParse(news.url) ? news.url : undefined,
        seenOn: news.publishedAt ? dayOf(news.publishedAt) : setting.seenOn,
      }),
    );
  return { ...combineReadings(readings), news: posts.map(({ news }) => news), links: [] };
}

function itemsOf(xml: string): Item[] {
  const { format, feed } = parseFeed(xml);
  if (format === 'json') return [];
  if (format === 'atom') {
    return (feed.entries ?? []).map((entry) => ({
      title: entry.title?.value,
      href: entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
      date: entry.published ?? entry.updated,
      body: entry.content?.value ?? entry.summary?.value,
    }));
  }
  return (feed.items ?? []).map((item) => ({
    title: item.title,
    href: item.link,
    date: ('pubDate' in item ? item.pubDate : undefined) ?? item.dc?.dates?.[0],
    body: item.content?.encoded ?? item.description,
  }));
}

/** A time with no zone is JST. */
function momentOf(date: string, { seenOn }: PageSetting): Moment | null {
  const hasZone = /(?:[+-]\d\d:?\d\d|GMT|UTC?|Z)$/.test(date);
  const [, moment] = attempt(() =>
    /^\d{4}/.test(date)
      ? readPeriod(date, seenOn).start
      : toTimestamp(new Date(hasZone ? date : `${date.replace(/ JST$/, '')} +0900`)),
  );
  // Blog software gives a post with no date the year 0 or 1970.
  return moment && /^20\d\d-/.test(moment) ? moment : null;
}
