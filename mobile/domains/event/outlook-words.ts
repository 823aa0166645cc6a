import { FORMATS } from '@kayoeru/contract/format';
import type { Language } from '@kayoeru/contract/language';
import type { Outlook, Silence } from '@kayoeru/contract/outlook';
import { dayOf, shiftDay, timeOf, toTimestamp } from '@kayoeru/contract/time';
import { defineTexts } from '@/core/text/texts';

/** The line that says what will come next and when, or why nothing will. */
export function describeOutlook(outlook: Outlook, now: Date, language: Language): string {
  if (outlook.next === 'nothing') return useSilenceText.in[language](outlook.reason);
  const t = useText.in[language];
  return outlook.next === 'reminder' ? t('reminder', { when: whenWords(outlook.at, now, language) }) : t(outlook.next);
}

function whenWords(at: Date, now: Date, language: Language): string {
  const t = useText.in[language];
  const time = timeOf(at);
  if (dayOf(at) === dayOf(now)) return t('today', { time });
  return dayOf(at) === shiftDay(dayOf(now), 1) ? t('tomorrow', { time }) : FORMATS[language].moment(toTimestamp(at));
}

export const useSilenceText = defineTexts<Silence>({
  past: { ja: '終了したイベントの通知は届きません', en: 'No alerts: this event is over' },
  not_favorite: { ja: 'お気に入りの学校ではないため届きません', en: 'No alerts: the school is not a favourite' },
  event_off: { ja: 'このイベントの通知は届きません', en: 'No alerts for this event' },
  called_off: { ja: '中止のため届きません', en: 'No alerts: the event is called off' },
  booked: { ja: '予約済みのため届きません', en: 'No alerts: you have booked' },
  kind_off: { ja: '通知の種類がすべてオフのため届きません', en: 'No alerts: every kind is off' },
  category_off: { ja: '設定でオフのため届きません', en: 'No alerts: turned off in Settings' },
});

const useText = defineTexts({
  reminder: { ja: '{{when}} に予約開始を通知', en: 'Next: a booking reminder, {{when}}' },
  today: { ja: '今日 {{time}}', en: 'today at {{time}}' },
  tomorrow: { ja: '明日 {{time}}', en: 'tomorrow at {{time}}' },
  seat: { ja: '空席が出たらすぐにお知らせします', en: 'You will hear as soon as a seat opens' },
  changes: { ja: '変更や中止があればお知らせします', en: 'You will hear if anything changes' },
  reminder_once_dated: {
    ja: '予約開始日が決まれば、当日にお知らせします',
    en: 'You will be reminded once booking has a date',
  },
  seat_if_full: { ja: '満席のあと空席が出たらお知らせします', en: 'You will hear if it fills and a seat then opens' },
});
