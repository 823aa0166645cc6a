import type { CapacityStatus } from '@kayoeru/contract/event';
import { type Moment, dayOf, hasTime, timeOf } from '@kayoeru/contract/time';
import { WEEKDAYS } from '@kayoeru/server/core/japanese-date/year';
import type { SiteEvent } from './content';
import { type Markup, html } from './markup';

/** Each school has its own way of writing a day. */
export type DayStyle = (year: number, month: number, date: number, weekday: string) => string;

export const IN_FULL: DayStyle = (year, month, date, weekday) => `${year}年${month}月${date}日（${weekday}）`;

export function writeMoment(moment: Moment | null, style: DayStyle): string {
  if (!moment) return '';
  const day = new Date(dayOf(moment));
  const written = style(
    day.getUTCFullYear(),
    day.getUTCMonth() + 1,
    day.getUTCDate(),
    WEEKDAYS.charAt(day.getUTCDay()),
  );
  return hasTime(moment) ? `${written} ${timeOf(moment)}` : written;
}

export function writeHours({ startsAt, endsAt }: SiteEvent): string {
  return hasTime(startsAt) ? `${timeOf(startsAt)}～${endsAt ? timeOf(endsAt) : ''}` : '';
}

export function writeWhen(event: SiteEvent, style: DayStyle): string {
  return `${writeMoment(dayOf(event.startsAt), style)} ${writeHours(event)}`;
}

export function writeBookingPeriod({ bookingOpensAt, bookingClosesAt }: SiteEvent, style: DayStyle): string | null {
  return (
    (bookingOpensAt ?? bookingClosesAt) &&
    `${writeMoment(bookingOpensAt, style)}～${writeMoment(bookingClosesAt, style)}`
  );
}

const SEATS: Record<CapacityStatus, string> = {
  unknown: '',
  available: '受付中',
  full: '満席',
  cancelled_event: '中止',
};

export function seatsBadge({ capacityStatus }: SiteEvent): Markup | false {
  return capacityStatus !== 'unknown' && html`<span class="badge ${capacityStatus}">${SEATS[capacityStatus]}</span>`;
}

export function bookingButton({ key, bookingOpensAt }: SiteEvent, words: string): Markup | false {
  return bookingOpensAt !== null && html`<a class="button" href="booking/${key}">${words}</a>`;
}

export function factList(facts: Record<string, string | null>): Markup {
  const known = Object.entries(facts).filter(([, value]) => value);
  return html`<dl class="facts">
    ${known.map(
      ([label, value]) =>
        html`<dt>${label}</dt>
          <dd>${value}</dd>`,
    )}
  </dl>`;
}
