import { EVENT_TYPE_NAMES } from '@kayoeru/contract/change-words';
import type { CapacityStatus, EventSpan, EventType } from '@kayoeru/contract/event';
import type { Formats } from '@kayoeru/contract/format';
import { type AlertTopic, REMINDER_LEAD_MINUTES, REMINDER_TIME } from '@kayoeru/contract/outlook';
import { type ClockTime, type Moment, dayOf, hasTime, timeOf } from '@kayoeru/contract/time';
import { defineTexts } from '@/core/text/texts';
import type { TintName } from '@/tokens';

export const useEventTypeName = defineTexts(EVENT_TYPE_NAMES);

export const TYPE_TINTS: Record<EventType, TintName> = {
  info_session: 'blue',
  festival: 'amber',
  open_campus: 'green',
  trial_exam: 'violet',
  other: 'grey',
};

export const useCapacityName = defineTexts<CapacityStatus>({
  unknown: { ja: '空席状況は不明', en: 'Seats unknown' },
  available: { ja: '空席あり', en: 'Seats available' },
  full: { ja: '満席', en: 'Full' },
  cancelled_event: { ja: '中止', en: 'Called off' },
});

export const CAPACITY_TINTS: Record<CapacityStatus, TintName> = {
  unknown: 'grey',
  available: 'green',
  full: 'rose',
  cancelled_event: 'rose',
};

export const useEntryKindName = defineTexts({
  held: { ja: '開催日', en: 'Event day' },
  booking: { ja: '予約開始', en: 'Booking opens' },
});

export const useTopicName = defineTexts<AlertTopic>({
  notifySeats: { ja: '空席', en: 'Open seats' },
  notifyBooking: { ja: '予約開始', en: 'Booking reminders' },
  notifyChanges: { ja: '内容の変更', en: 'Changes' },
});

export const useTopicDetail = defineTexts<AlertTopic>({
  notifySeats: { ja: 'キャンセルで席が空いたとき', en: 'When a cancellation frees a seat' },
  notifyBooking: {
    ja: `当日 ${REMINDER_TIME} と開始${REMINDER_LEAD_MINUTES}分前`,
    en: `At ${REMINDER_TIME} that day, and ${REMINDER_LEAD_MINUTES} minutes before`,
  },
  notifyChanges: { ja: '日時・会場の変更、中止', en: 'A new time or venue, or called off' },
});

export function knownTime(moment: Moment): ClockTime | null {
  return hasTime(moment) ? timeOf(moment) : null;
}

/** 5月23日（土）10:00–11:30, with as much as is known. */
export function spanText({ startsAt, endsAt }: EventSpan, { moment }: Formats, start = moment(startsAt)): string {
  if (endsAt === null) return start;
  if (dayOf(endsAt) !== dayOf(startsAt)) return `${moment(startsAt)} – ${moment(endsAt)}`;
  return hasTime(endsAt) ? `${start}–${timeOf(endsAt)}` : start;
}
