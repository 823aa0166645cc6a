import { isPast } from '@kayoeru/contract/event';
import { FORMATS } from '@kayoeru/contract/format';
import type { Language } from '@kayoeru/contract/language';
import { MINUTE_MS, atTime, dayOf } from '@kayoeru/contract/time';
import { defineTexts } from '@/core/text/texts';
import { type DayEntry, daysBetween } from '../event/entries';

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

export function describeWait({ day, time }: Pick<DayEntry, 'day' | 'time'>, now: Date, language: Language): string {
  const t = useText.in[language];
  const days = daysBetween(dayOf(now), day);
  if (days > 1) return t('inDays', { day: FORMATS[language].shortDay(day), days });
  if (time === null) return t(days === 0 ? 'today' : 'tomorrow');
  if (days === 1) return t('tomorrowAt', { time });

  const total = Math.ceil((atTime(day, time).getTime() - now.getTime()) / MINUTE_MS);
  const values = { time, hours: Math.floor(total / 60), minutes: total % 60 };
  if (values.hours === 0) return t('inMinutes', values);
  return t(values.minutes === 0 ? 'inHours' : 'inHoursAndMinutes', values);
}

const useText = defineTexts({
  inMinutes: { ja: '{{time}} まで あと{{minutes}}分', en: '{{time}}, in {{minutes}} min' },
  inHours: { ja: '{{time}} まで あと{{hours}}時間', en: '{{time}}, in {{hours}} h' },
  inHoursAndMinutes: { ja: '{{time}} まで {{hours}}時間{{minutes}}分', en: '{{time}}, in {{hours}} h {{minutes}} min' },
  inDays: { ja: '{{day}} まで あと{{days}}日', en: '{{day}}, in {{days}} days' },
  today: { ja: '今日から', en: 'Today' },
  tomorrow: { ja: '明日から', en: 'Tomorrow' },
  tomorrowAt: { ja: '明日 {{time}} から', en: 'Tomorrow at {{time}}' },
});
