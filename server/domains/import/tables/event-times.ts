import { type ClockTime, type Moment, dayOf, shiftDay } from '@kayoeru/contract/time';
import { attempt, pickBy } from 'es-toolkit';
import { type Period, toMoment } from '../../../core/japanese-date/period';
import type { EventRow } from '../../event/model';
import { quote } from '../findings';
import { placeOf } from '../pairing';
import type { Plan } from '../plan';
import { type Entry, type ValuesOf, column } from '../table';
import { type Hours, hours, period, periodAroundToday } from '../values/dates';
import type { Kind } from '../values/kind';
import { phrase } from '../values/text';

/** No school opens its doors at 1:30 in the night, but the afternoon is not for us to guess. */
function refuseTwelveHourClock(text: string): void {
  const plain = text.normalize('NFKC');
  const [hour = ''] = /\d\d?(?=:\d\d|時)/.exec(plain) ?? [];
  if (/^[1-5]$/.test(hour) && !/午[前後]|[ap]\.?m/i.test(plain)) {
    throw new Error(`${quote(text)} would be at night. Write the hour as ${Number(hour) + 12}, or with 午前 or 午後.`);
  }
}

/** A festival's two days are as often listed, 9月18日・19日, as written as a range. */
const eventDate: Kind<Period> = {
  expected: periodAroundToday.expected,
  read: (text, surroundings) => {
    refuseTwelveHourClock(text);
    const asRange = text.replace(/[・･、,，]\s*(?=[\d０-９])/, '～');
    const [, found] = attempt(() => asRange !== text && periodAroundToday.read(asRange, surroundings));
    if (found && found.end && dayOf(found.end) === shiftDay(dayOf(found.start), 1)) return found;
    return periodAroundToday.read(text, surroundings);
  },
};

/** A date whose missing year is that of the day so long before the event. */
function nearTheEvent(daysBefore: number): Kind<Period> {
  return period((surroundings) => {
    const [, event] = attempt(() => eventDate.read(surroundings.beside('startsAt'), surroundings));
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
  read: (text) => {
    refuseTwelveHourClock(text);
    return /^(?:終日|午前中?|午後)$/.test(text) ? null : hours.read(text);
  },
};

const FIXES_NO_DAY = /[月日間]\s*(?:ほど|程度)?前|[上中下初]旬|月\s*(?:頃|ごろ|予定)|随時|後日|不要|決まり次第/;

/** A date, or the school's own words where they fix no day. */
const bookingStart: Kind<Period | string> = {
  expected: bookingDate.expected,
  read: (text, surroundings) => (FIXES_NO_DAY.test(text) ? phrase.read(text) : bookingDate.read(text, surroundings)),
};

/** 予約開始日, 申込開始日時 and the like. */
export function bookingHeadings(words: string[], endings = ['']): string {
  const stems = ['予約', '申込', '申し込み', '予約受付', '申込受付'].flatMap((act) => words.map((word) => act + word));
  return stems.flatMap((stem) => endings.map((ending) => stem + ending)).join(' ');
}

const [OPENS, CLOSES] = [['開始'], ['締切', '締め切り', '終了', '期限']];
const [ON_DAY, AT_TIME] = [
  ['', '日時', '日'],
  ['時刻', '時間'],
];

/** Each moment may be in one column, or have its time in a second. */
export const TIME_COLUMNS = {
  startsAt: column(eventDate, 'starts_at 開催日時 開始日時 開催日 開始日 実施日 日時 日程 日付 date'),
  startTime: column(openingHours, 'time 開催時間 開催時刻 開始時刻 開始時間 時間 時刻 start_time 開始'),
  endsAt: column(end, 'ends_at 終了日時 終了日 終了 end'),
  endTime: column(hours, 'end_time 終了時刻 終了時間'),
  bookingOpensAt: column(
    bookingStart,
    `booking_opens_at ${bookingHeadings(OPENS, ON_DAY)} 受付開始日 予約期間 申込期間`,
  ),
  bookingOpensTime: column(hours, `booking_opens_time ${bookingHeadings(OPENS, AT_TIME)}`),
  bookingClosesAt: column(bookingDate, `booking_closes_at ${bookingHeadings(CLOSES, ON_DAY)} 締切 締切日`),
  bookingClosesTime: column(hours, `booking_closes_time ${bookingHeadings(CLOSES, AT_TIME)}`),
};

const DATE_OF_TIME = [
  ['startsAt', 'startTime'],
  ['startsAt', 'endTime'],
  ['bookingOpensAt', 'bookingOpensTime'],
  ['bookingClosesAt', 'bookingClosesTime'],
] as const;

type Given<Value> = Value | null | undefined;
type Times = Entry<Pick<EventRow, 'startsAt' | 'endsAt' | 'bookingOpensAt' | 'bookingOpensText' | 'bookingClosesAt'>>;

/** Puts a row's dates, times and ranges together as the moments that are stored. */
export function joinTimes(entry: Entry<ValuesOf<typeof TIME_COLUMNS>>, plan: Plan): Times {
  const { startsAt, bookingOpensAt: opens, bookingClosesAt: closes, origin } = entry;
  for (const [date, time] of DATE_OF_TIME) {
    if (entry[time] && !entry[date] && !origin.isFaulty) plan.problems.add(placeOf(origin, time), 'It needs its date.');
  }
  const booking = typeof opens === 'string' ? null : opens;
  const wording = typeof opens === 'string' ? opens : opens && null;
  const moments = {
    startsAt: at(startsAt && startsAt.start, entry.startTime?.from),
    endsAt: endOf(startsAt, entry.endsAt, entry.endTime?.from ?? entry.startTime?.until),
    bookingOpensAt: at(booking && booking.start, entry.bookingOpensTime?.from),
    bookingOpensText: wording,
    bookingClosesAt: at(booking?.end ?? (closes && closes.start), entry.bookingClosesTime?.from),
  };
  return { ...pickBy(moments, (value, name) => value !== undefined || name in entry), origin };
}

function at(moment: Given<Moment>, time: Given<ClockTime>): Given<Moment> {
  return moment && time ? toMoment(dayOf(moment), time) : moment;
}

function endOf(starts: Given<Period>, ends: Given<Period | Hours>, until: Given<ClockTime>): Given<Moment> {
  if (ends && 'start' in ends) return at(ends.start, until);
  const time = ends?.from ?? until;
  if (time) return at(starts?.end ?? starts?.start, time);
  return starts?.end ?? (ends === null ? null : undefined);
}
