import { type Moment, dayOf, hasTime, toInstant } from '@kayoeru/contract/time';
import { omit } from 'es-toolkit';
import { z } from 'zod';
import { type EventRow, events } from '../../event/model';
import { eventTypeOf } from '../../page/event-type';
import { type Fault, merge } from '../merge';
import { column, defineTable } from '../table';
import { phrase, recordId, webUrl } from '../values/text';
import { capacityStatus, eventType } from '../values/words';
import { SCHOOL_COLUMNS } from './common';
import { TIME_COLUMNS, bookingHeadings, joinTimes } from './event-times';

export const eventsTable = defineTable({
  titles: 'イベント 行事 説明会 学校説明会 説明会日程',
  columns: {
    id: column(recordId, 'id event_id イベントID'),
    ...SCHOOL_COLUMNS,
    title: column(phrase, 'title イベント名 行事名 説明会名 タイトル 名称 イベント 行事 内容'),
    type: column(eventType, 'type 種別 種類 イベント種別 区分'),
    ...TIME_COLUMNS,
    venue: column(phrase, 'venue 会場 場所 開催場所'),
    audience: column(phrase, 'audience 対象 対象学年 対象者'),
    bookingUrl: column(webUrl, `booking_url ${bookingHeadings(['URL', 'ページ', 'サイト'])} url`),
    capacityStatus: column(capacityStatus, 'capacity_status 空き状況 空席状況 予約状況 受付状況 申込状況 状況 status'),
  },
  needs: [
    ['schoolId', 'id'],
    ['title', 'id'],
  ],
  async plan(entries, plan) {
    const rows = entries.map((entry) => ({
      ...omit(entry, ['startsAt', 'endsAt', 'bookingOpensAt', 'bookingClosesAt']),
      ...joinTimes(entry, plan),
    }));
    await merge(plan, events, rows, {
      key: ['schoolId', 'title', 'startsAt'],
      likenesses: [
        { of: ({ schoolId, title, startsAt }) => [schoolId, title, startsAt], admits },
        { of: ({ schoolId, title, startsAt }) => [schoolId, title, startsAt && dayOf(startsAt)], admits },
      ],
      defaults: ({ title }) => ({ type: eventTypeOf(title ?? '') }),
      // An old file must not reopen a full event, and tell every family so.
      shared: 'capacityStatus',
      faultOf,
    });
  },
});

/** A file that gains ids takes over the events that were loaded or crawled without one. */
function admits(given: Partial<EventRow>, stored: EventRow): boolean {
  return !given.id || z.regexes.uuid4.test(stored.id);
}

function faultOf(event: Partial<EventRow>, stored: EventRow | undefined): Fault<EventRow> | undefined {
  // Files that each number their events from 1 would otherwise overwrite one another.
  if (stored && stored.schoolId !== event.schoolId) return ['id', "It is already the id of another school's event."];
  if (isBefore(event.endsAt, event.startsAt)) return ['endsAt', `It would end at ${event.endsAt}, before it starts.`];
  if (isBefore(event.bookingClosesAt, event.bookingOpensAt)) {
    return ['bookingClosesAt', `Booking would close at ${event.bookingClosesAt}, before it opens.`];
  }
  return undefined;
}

function isBefore(moment: Moment | null | undefined, other: Moment | null | undefined): boolean {
  if (!moment || !other) return false;
  return hasTime(moment) ? toInstant(moment) < toInstant(other) : moment < dayOf(other);
}
