import { isPast } from '@kayoeru/contract/event';
import { FORMATS } from '@kayoeru/contract/format';
import type { Language } from '@kayoeru/contract/language';
import { DAY_MS, MINUTE_MS, atTime, dayOf, daysBetween } from '@kayoeru/contract/time';
import { defineTexts } from '@/core/text/texts';
import { type DayEntry } from '../event/entries';

/** The first booking that has yet to open, of an event that the user has not booked. */
export function nextBooking(entries: readonly DayEntry[], now: Date): DayEntry | undefined {
  const today = dayOf(now);
  return entries.find(
    ({ kind, day, time, event }) =>
      kind === 'booking' &&
      day >= today &&
      (time === null || atTime(day, time) > now) &&
      !event.pref.booked &&
      !isPast(event, now),
  );
}

type Opening = Pick<DayEntry, 'day' | 'time'>;

/** How long is left, and the day or time of opening where that does not already say it. */
export function describeWait({ day, time }: Opening, now: Date, language: Language): { wait: string; opens?: string } {
  const t = useText.in[language];
  const days = daysBetween(dayOf(now), day);
  if (days > 1) return { wait: t('inDays', { days }), opens: FORMATS[language].shortDay(day) };
  if (time === null) return { wait: t(days === 0 ? 'today' : 'tomorrow') };
  if (days === 1) return { wait: t('tomorrowAt', { time }) };

  const total = Math.ceil((atTime(day, time).getTime() - now.getTime()) / MINUTE_MS);
  const left = { hours: Math.floor(total / 60), minutes: total % 60 };
  if (left.hours === 0) return { wait: t('inMinutes', left), opens: time };
  return { wait: t(left.minutes === 0 ? 'inHours' : 'inHoursAndMinutes', left), opens: time };
}

/** How much of the last 24 hours before a known time of opening has gone. */
export function shareOfLastDay({ day, time }: Opening, now: Date): number {
  return time === null ? 0 : Math.max(0, 1 - (atTime(day, time).getTime() - now.getTime()) / DAY_MS);
}

const useText = defineTexts({
  inMinutes: { ja: 'あと{{minutes}}分', en: 'In {{minutes}} min' },
  inHours: { ja: 'あと{{hours}}時間', en: 'In {{hours}} h' },
  inHoursAndMinutes: { ja: 'あと{{hours}}時間{{minutes}}分', en: 'In {{hours}} h {{minutes}} min' },
  inDays: { ja: 'あと{{days}}日', en: 'In {{days}} days' },
  today: { ja: '今日から', en: 'Today' },
  tomorrow: { ja: '明日から', en: 'Tomorrow' },
  tomorrowAt: { ja: '明日 {{time}} から', en: 'Tomorrow at {{time}}' },
});
