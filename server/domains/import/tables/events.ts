import { type ClockTime, type Moment, dayOf, hasTime, shiftDay, toInstant } from '@kayoeru/contract/time';
import { attempt, pickBy } from 'es-toolkit';
import { z } from 'zod';
import { type Period, toMoment } from '../../../core/japanese-date/period';
import { type EventRow, events } from '../../event/model';
import { eventTypeOf } from '../../page/event-type';
import { merge } from '../merge';
import { type Likeness, placeOf } from '../pairing';
import { type Entry, column, defineTable } from '../table';
import { type Hours, hours, period, periodAroundToday } from '../values/dates';
import type { Kind } from '../values/kind';
import { phrase, recordId, webUrl } from '../values/text';
import { capacityStatus, eventType } from '../values/words';
import { SCHOOL_COLUMNS } from './common';

/** A date whose missing year is that of the day so long before the event. */
function nearTheEvent(daysBefore: number): Kind<Period> {
  return period((surroundings) => {
    const [, event] = attempt(() => periodAroundToday.read(surroundings.beside('startsAt'), surroundings));
    return event ? shiftDay(dayOf(event.start), -daysBefore) : surroundings.today;
  });
}

const bookingDate = nearTheEvent(90);
const endDate = nearTheEvent(0);

const end: Kind<Period | Hours> = {
  expected: 'a date or a time',
  read: (text, surroundings) => hours.read(text) ?? endDate.read(text, surroundings),
};

/** Words such as 午前 fix no time. */
const openingHours: Kind<Hours | null> = {
  expected: hours.expected,
  read: (text) => (/^(?:終日|午前中?|午後)$/.test(text) ? null : hours.read(text)),
};

// A file that gains ids takes over the events that were loaded or crawled without one.
const admits: Likeness<EventRow>['admits'] = (given, stored) => !given.id || z.uuid().safeParse(stored.id).success;

const SPANS = [
  ['startsAt', 'endsAt'],
  ['bookingOpensAt', 'bookingClosesAt'],
] as const;

export const eventsTable = defineTable({
  titles: 'イベント 行事 説明会 学校説明会 説明会日程',
  columns: {
    id: column(recordId, 'id event_id イベントID'),
    ...SCHOOL_COLUMNS,
    title: column(phrase, 'title イベント名 行事名 説明会名 タイトル 名称 イベント 行事'),
    type: column(eventType, 'type 種別 種類 イベント種別 区分'),
    startsAt: column(
      periodAroundToday,
      'starts_at 開催日時 開始日時 開催日 開始日 実施日 日時 日程 日付 date 開始 start',
    ),
    startTime: column(openingHours, 'time 開催時間 開催時刻 開始時刻 開始時間 時間 時刻 start_time'),
    endsAt: column(end, 'ends_at 終了日時 終了日 終了 end'),
    endTime: column(hours, 'end_time 終了時刻 終了時間'),
    venue: column(phrase, 'venue 会場 場所 開催場所'),
    audience: column(phrase, 'audience 対象 対象学年 対象者'),
    bookingOpensAt: column(
      bookingDate,
      `booking_opens_at ${bookingHeadings('開始', '', '日時', '日')} 受付開始日 受付開始日時 予約期間 申込期間`,
    ),
    bookingOpensTime: column(hours, `booking_opens_time ${bookingHeadings('開始', '時刻', '時間')}`),
    bookingClosesAt: column(
      bookingDate,
      `booking_closes_at ${bookingHeadings('締切 締め切り 終了 期限', '', '日時', '日')} 締切 締切日`,
    ),
    bookingClosesTime: column(hours, `booking_closes_time ${bookingHeadings('締切 終了', '時刻', '時間')}`),
    bookingUrl: column(webUrl, `booking_url ${bookingHeadings('URL ページ サイト', '')} url`),
    capacityStatus: column(
      capacityStatus,
      'capacity_status 空き状況 空席状況 予約状況 受付状況 申込状況 状況 状態 status',
    ),
  },
  needs: [
    ['schoolId', 'id'],
    ['title', 'id'],
  ],
  async plan(entries, plan) {
    const rows = entries.map((entry) => {
      const { startsAt, endsAt, bookingOpensAt, bookingClosesAt, ...others } = entry;
      const moments = {
        startsAt: at(startsAt && startsAt.start, entry.startTime?.from),
        endsAt: endOf(startsAt, endsAt, entry.endTime?.from ?? entry.startTime?.until),
        bookingOpensAt: at(bookingOpensAt && bookingOpensAt.start, entry.bookingOpensTime?.from),
        bookingClosesAt: at(
          bookingOpensAt?.end ?? (bookingClosesAt && bookingClosesAt.start),
          entry.bookingClosesTime?.from,
        ),
      };
      const row: Entry<EventRow> = {
        ...others,
        ...pickBy(moments, (value, name) => value !== undefined || name in entry),
      };
      if ((entry.startTime ?? entry.endTime) && !startsAt && !entry.origin.isFaulty) {
        plan.problems.add(placeOf(entry.origin, 'startsAt'), 'A time needs its date beside it.');
      }
      for (const [first, last] of SPANS) {
        if (isBefore(row[last], row[first]))
          plan.problems.add(placeOf(row.origin, last), `It is before ${row.origin.headingOf(first)}.`);
      }
      return row;
    });

    await merge(plan, events, rows, {
      key: ['schoolId', 'title', 'startsAt'],
      likenesses: [
        { of: ({ schoolId, title, startsAt }) => [schoolId, title, startsAt], admits },
        { of: ({ schoolId, title, startsAt }) => [schoolId, title, startsAt && dayOf(startsAt)], admits },
      ],
      defaults: ({ title }) => ({ type: eventTypeOf(title ?? '') }),
      // An old file must not reopen a full event, and tell every family so.
      shared: 'capacityStatus',
    });
  },
});

/** 予約開始日, 申込開始日時 and the like. */
function bookingHeadings(words: string, ...endings: string[]): string {
  const stems = ['予約', '申込', '申し込み', '予約受付', '申込受付'].flatMap((act) =>
    words.split(' ').map((word) => act + word),
  );
  return stems.flatMap((stem) => endings.map((ending) => stem + ending)).join(' ');
}

type Given<Value> = Value | null | undefined;

/** Joins a date and the time that a column beside it gives. */
function at(moment: Given<Moment>, time: Given<ClockTime>): Given<Moment> {
  return moment && time ? toMoment(dayOf(moment), time) : moment;
}

function endOf(starts: Given<Period>, ends: Given<Period | Hours>, until: Given<ClockTime>): Given<Moment> {
  if (ends && 'start' in ends) return at(ends.start, until);
  const time = ends?.from ?? until;
  if (time) return at(starts?.end ?? starts?.start, time);
  return starts?.end ?? (ends === null ? null : undefined);
}

function isBefore(moment: Given<Moment>, other: Given<Moment>): boolean {
  if (!moment || !other) return false;
  return hasTime(moment) ? toInstant(moment) < toInstant(other) : moment < dayOf(other);
}
