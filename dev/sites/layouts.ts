import { dayOf } from '@kayoeru/contract/time';
import type { SiteEvent, SitePost } from './content';
import { type Markup, html } from './markup';
import {
  type DayStyle,
  IN_FULL,
  bookingButton,
  factList,
  seatsBadge,
  writeBookingPeriod,
  writeHours,
  writeMoment,
  writeWhen,
} from './wording';

/** One way in which schools build their sites. */
export interface Layout {
  name: string;
  charset: 'UTF-8' | 'Shift_JIS';
  hasFeed: boolean;
  eventsTitle: string;
  newsTitle: string;
  events(events: SiteEvent[]): Markup;
  news(posts: SitePost[]): Markup;
}

const NO_YEAR: DayStyle = (_, month, date, weekday) => `${month}月${date}日（${weekday}）`;
const SLASHED: DayStyle = (_, month, date, weekday) => `${month}/${date}(${weekday})`;
const BY_ERA: DayStyle = (year, month, date, weekday) => `令和${year - 2018}年${month}月${date}日（${weekday}）`;

const linkTo = ({ key, title }: SitePost): Markup => html`<a href="news/${key}">${title}</a>`;

const cards: Layout = {
  name: 'cards',
  charset: 'UTF-8',
  hasFeed: true,
  eventsTitle: '説明会・イベント',
  newsTitle: 'ニュース',
  events: (events) =>
    html`${events.map(
      (event) =>
        html`<article class="card">
          <p class="day">${writeMoment(dayOf(event.startsAt), SLASHED)}</p>
          ${seatsBadge(event)}
          <h2>${event.title}</h2>
          ${factList({ 時間: writeHours(event), 会場: event.venue, 対象: event.audience, 予約期間: writeBookingPeriod(event, SLASHED) })}
          ${bookingButton(event, '予約する')}
        </article>`,
    )}`,
  news: (posts) =>
    html`<ul class="rows">
      ${posts.map(
        ({ key, title, publishedAt }) =>
          html`<li>
            <a href="news/${key}"><time>${publishedAt.replaceAll('-', '.')}</time><span>${title}</span></a>
          </li>`,
      )}
    </ul>`,
};

const table: Layout = {
  name: 'table',
  charset: 'UTF-8',
  hasFeed: false,
  eventsTitle: '説明会・公開行事',
  newsTitle: 'お知らせ',
  events: (events) =>
    html`<div class="wide">
        <table>
          <tr>
            ${['行事名', '日時', '会場', '対象', '予約開始', '申込締切', '状況'].map((label) => html`<th>${label}</th>`)}
          </tr>
          ${events.map(
            (event) =>
              html`<tr>
                <td><b>${event.title}</b></td>
                <td>${writeMoment(dayOf(event.startsAt), NO_YEAR)}<br />${writeHours(event)}</td>
                <td>${event.venue}</td>
                <td>${event.audience}</td>
                <td>${writeMoment(event.bookingOpensAt, SLASHED)}</td>
                <td>${writeMoment(event.bookingClosesAt, SLASHED)}</td>
                <td>${seatsBadge(event)} ${bookingButton(event, '予約')}</td>
              </tr>`,
          )}
        </table>
      </div>
      <p class="note">※定員になり次第、受付を終了します。荒天時は中止の場合があります。</p>`,
  news: (posts) =>
    html`<dl class="rows">
      ${posts.map(
        (post) =>
          html`<dt>${post.publishedAt.replaceAll('-', '/')}</dt>
            <dd>${linkTo(post)}</dd>`,
      )}
    </dl>`,
};

const definitions: Layout = {
  name: 'definitions',
  charset: 'UTF-8',
  hasFeed: true,
  eventsTitle: '受験生の皆さまへ',
  newsTitle: 'トピックス',
  events: (events) =>
    html`${events.map(
      (event) =>
        html`<h2>${event.title} ${seatsBadge(event)}</h2>
          ${factList({ 日時: writeWhen(event, IN_FULL), 場所: event.venue, 対象: event.audience, 申込期間: writeBookingPeriod(event, NO_YEAR) })}
          <p>${bookingButton(event, 'お申し込みはこちら')}</p>`,
    )}`,
  news: (posts) =>
    html`<div class="rows">
      ${posts.map(
        (post) =>
          html`<article>
            <h3>${linkTo(post)}</h3>
            <time>${post.publishedAt}</time>
          </article>`,
      )}
    </div>`,
};

const notices: Layout = {
  name: 'notices',
  charset: 'Shift_JIS',
  hasFeed: false,
  eventsTitle: '入学をお考えの方へ',
  newsTitle: '新着情報',
  events: (events) =>
    html`${events.map(
      (event) =>
        html`<p class="notice">
          <b>■${event.title}</b> ${seatsBadge(event)}<br />
          【日時】${writeWhen(event, BY_ERA)}<br />
          ${event.venue && html`【会場】${event.venue}<br />`}
          ${event.audience && html`【対象】${event.audience}<br />`}
          ${event.bookingOpensAt && html`予約は${writeMoment(event.bookingOpensAt, NO_YEAR)}から受け付けます。`}
          ${event.bookingClosesAt && html`${writeMoment(event.bookingClosesAt, NO_YEAR)}までにお申し込みください。`}<br />
          ${bookingButton(event, '申込フォーム')}
        </p>`,
    )}`,
  news: (posts) =>
    html`<ul class="rows">
      ${posts.map((post) => html`<li>${writeMoment(post.publishedAt, NO_YEAR)} ${linkTo(post)}</li>`)}
    </ul>`,
};

export const LAYOUTS = [cards, table, definitions, notices];
