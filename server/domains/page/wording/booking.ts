import { type ClockTime, type Day, type Moment, shiftDay } from '@kayoeru/contract/time';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { setDay } from 'date-fns/setDay';
import { subMonths } from 'date-fns/subMonths';
import { toMoment } from '../../../core/japanese-date/period';
import { matchesOf } from '../../../core/japanese-date/plain-text';
import { findTimes } from '../../../core/japanese-date/times';
import { WEEKDAYS, type WrittenDate, settleDay } from '../../../core/japanese-date/year';
import { BOOKING_WORD, DEADLINE_WORD } from './labels';

/** When booking opens or closes, which may depend on the event's day. */
type BookingTime = (eventDay: Day) => Moment | null;

export interface BookingWords {
  opens?: BookingTime;
  /** Wording that fixes no day. */
  opensText?: string;
  closes?: BookingTime;
  bookingHref?: string;
}

/** A booking date lies before its event, which settles a missing year. */
export function onDate(written: WrittenDate, time: ClockTime | undefined): BookingTime {
  return (eventDay) => {
    const day = settleDay(written, { seenOn: eventDay, looksBack: true }, null);
    return day && toMoment(day, time);
  };
}

const COUNT = '(\\d\\d?|[一二三四])';
const RELATIVE = new RegExp(
  `(?:${COUNT} ?(日|週間?|[かヶヵカケ箇]月)前|前日|前週|(前々?月))(?:の?(?:([${WEEKDAYS}])曜日?|(\\d\\d?)日|同日))?`,
  'g',
);
const VAGUE =
  /(?:(?<!予)約|およそ|概ね|おおむね)[^はの].{0,5}前|前の?(?:頃|ごろ|程度|くらい|ぐらい|を?目[安途処]|をめど)|(?:ほど|程度?|くらい)前|[初上中下]旬|月(?:末|頃|ごろ|以降|から|より|中|予定)|後日|決まり次第/;
const LEAD_IN = new RegExp(`^.*?${BOOKING_WORD}(?:開始)?は、?|^[※(]|[。)]$`, 'g');
const IS_DEADLINE = new RegExp(`^[^～]*?(?:まで|迄|${DEADLINE_WORD})`);
const NO_BOOKING = new RegExp(`^[^\\p{L}]*(?:(?:事前)?${BOOKING_WORD}は?)?不要`, 'u');
const LONGEST_WORDING = 80;

/** Reads booking times that are given without a date: 開催日の2週間前の土曜 9:00から前日まで. */
export function readBookingWords(text: string, isDeadline: boolean): BookingWords {
  if (NO_BOOKING.test(text))
    return { opens: undefined, opensText: undefined, closes: undefined, bookingHref: undefined };
  const words: BookingWords = {};
  const matches = matchesOf(RELATIVE, text);
  for (const [index, match] of matches.entries()) {
    const after = text.slice(match.index + match[0].length, matches[index + 1]?.index);
    if (VAGUE.test(text.slice(Math.max(0, match.index - 4), match.index + match[0].length + 4))) continue;
    const endsPeriod =
      /(?:～|から|より)[^～]{0,6}$/.test(text.slice(0, match.index)) && /\d/.test(text.slice(0, match.index));
    const closes =
      isDeadline || (!/^[^。、]{0,12}(?:から|より)/.test(after) && (endsPeriod || IS_DEADLINE.test(after)));
    const time = findTimes(after)[0]?.from;
    words[closes ? 'closes' : 'opens'] ??= (eventDay) => {
      const day = dayBefore(eventDay, match);
      return day && toMoment(day, time);
    };
  }
  if (!words.opens && !isDeadline && VAGUE.test(text) && text.length <= LONGEST_WORDING) {
    words.opensText = text.replace(LEAD_IN, '').trim();
  }
  return words;
}

function dayBefore(
  eventDay: Day,
  [phrase, written = '1', unit = '', month, weekday, date]: RegExpMatchArray,
): Day | null {
  const count = month === '前々月' ? 2 : Number(written) || '一二三四'.indexOf(written) + 1;
  const isInMonths = month !== undefined || unit.endsWith('月');
  const day = isInMonths
    ? asDay(subMonths(parseISO(eventDay), count))
    : shiftDay(eventDay, -count * (phrase.includes('週') ? 7 : 1));
  if (weekday) return month ? null : asDay(setDay(parseISO(day), WEEKDAYS.indexOf(weekday), { weekStartsOn: 1 }));
  if (!date) return month ? null : day;
  return settleDay({ month: Number(day.slice(5, 7)), date: Number(date) }, { seenOn: eventDay, looksBack: true }, null);
}

function asDay(localMidnight: Date): Day {
  return lightFormat(localMidnight, 'yyyy-MM-dd');
}
