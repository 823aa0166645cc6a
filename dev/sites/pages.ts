import type { CapacityStatus } from '@kayoeru/contract/event';
import { toInstant } from '@kayoeru/contract/time';
import { generateRssFeed } from 'feedsmith';
import type { SiteContent, SiteEvent, SitePost } from './content';
import type { Layout } from './layouts';
import { type Markup, html } from './markup';
import { IN_FULL, factList, seatsBadge, writeBookingPeriod, writeWhen } from './wording';

export interface Site extends SiteContent {
  /** Ends in a slash. */
  url: string;
  layout: Layout;
  hue: number;
  motto: string;
}

/** The page at a path below a site's address. */
export function renderPage(site: Site, path: string): Markup | undefined {
  const { layout, events, news } = site;
  if (path === '') return frame(site, null, home(site));
  if (path === 'events/') return frame(site, layout.eventsTitle, layout.events(events));
  if (path === 'news/') return frame(site, layout.newsTitle, layout.news(news));
  const post = news.find(({ key }) => path === `news/${key}`);
  if (post) return frame(site, post.title, article(post));
  const event = events.find(({ key }) => path === `booking/${key}`);
  return event && frame(site, `${event.title}のご予約`, booking(event));
}

export function renderFeed({ name, url, news, layout }: Site): string {
  const items = news.map(({ key, title, body, publishedAt }) => ({
    title,
    link: `${url}news/${key}`,
    description: body,
    pubDate: toInstant(publishedAt),
  }));
  return generateRssFeed({ title: name, link: url, description: layout.newsTitle, items });
}

function frame({ name, url, layout, hue }: Site, title: string | null, content: Markup): Markup {
  return html`<!doctype html>
    <html lang="ja" style="--hue: ${String(hue)}">
      <head>
        <meta charset="${layout.charset}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title ? `${title}｜${name}` : name}</title>
        <base href="${new URL(url).pathname}" />
        <link rel="stylesheet" href="/site.css" />
        ${layout.hasFeed && html`<link rel="alternate" type="application/rss+xml" href="feed.xml" />`}
      </head>
      <body class="layout-${layout.name}">
        <header>
          <a class="school" href="./"><span class="crest" aria-hidden="true">${name.charAt(0)}</span>${name}</a>
          <nav>
            <a href="./">ホーム</a><a href="events/">${layout.eventsTitle}</a><a href="news/">${layout.newsTitle}</a>
          </nav>
        </header>
        <main>${title && html`<h1>${title}</h1>`} ${content}</main>
        <footer>${name}は、かよえるのサンプル用に作られた架空の学校です。</footer>
      </body>
    </html>`;
}

function home({ layout, news, motto }: Site): Markup {
  return html`<section class="hero">
      <h1>${motto}</h1>
      <a class="button" href="events/">${layout.eventsTitle}</a>
      <svg viewBox="0 0 360 90" aria-hidden="true">
        <path d="M40 90V44h110V22l30-18 30 18v22h110v46z" />
        <circle cx="18" cy="74" r="22" />
        <circle cx="344" cy="70" r="26" />
        <circle class="light" cx="180" cy="32" r="8" />
        <path class="windows" d="M54 58h90M54 76h90M222 58h90M222 76h90" />
        <path class="light" d="M170 90V70a10 10 0 0 1 20 0v20z" />
      </svg>
    </section>
    <h2>${layout.newsTitle}</h2>
    ${layout.news(news.slice(0, 4))}`;
}

function article({ publishedAt, body }: SitePost): Markup {
  return html`<time>${publishedAt.replaceAll('-', '.')}</time>
    <p>${body}</p>
    <p><a href="news/">一覧へ戻る</a></p>`;
}

const BOOKING_NOTES: Record<CapacityStatus, string> = {
  unknown: '予約期間になりましたら、このページでご案内します。',
  available: 'サンプルのため、実際のご予約はできません。',
  full: 'キャンセルが出た場合は、このページで受付を再開します。',
  cancelled_event: 'ご予定いただいた皆さまには、おわび申し上げます。',
};

function booking(event: SiteEvent): Markup {
  const facts = {
    日時: writeWhen(event, IN_FULL),
    会場: event.venue,
    対象: event.audience,
    予約期間: writeBookingPeriod(event, IN_FULL),
  };
  return html`<div class="card">${seatsBadge(event)} ${factList(facts)}</div>
    <p class="note">${BOOKING_NOTES[event.capacityStatus]}</p>`;
}
