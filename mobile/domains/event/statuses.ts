import { type SchoolEvent, isPast } from '@kayoeru/contract/event';
import Check from 'lucide-react-native/icons/check';
import type { ComponentProps } from 'react';
import type { Badge } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { CAPACITY_TINTS, useCapacityName } from './vocabulary';

export type Status = ComponentProps<typeof Badge>;

/** What is known of where an event stands: its seats, and whether the user has one. */
export function useStatuses(event: SchoolEvent, now: Date): Status[] {
  const t = useText();
  const capacityName = useCapacityName();
  const { capacityStatus: capacity, bookingClosesAt: deadline } = event;

  function standing(): Status[] {
    const seats = { label: capacityName(capacity), tint: CAPACITY_TINTS[capacity] };
    if (capacity === 'cancelled_event') return [seats];
    if (isPast(event, now)) return [{ label: t('over') }];
    if (deadline && isPast({ startsAt: deadline, endsAt: null }, now)) return [{ label: t('closed') }];
    return capacity === 'unknown' ? [] : [seats];
  }

  return event.pref.booked ? [...standing(), { label: t('booked'), tint: 'blue', icon: Check }] : standing();
}

const useText = defineTexts({
  over: { ja: '終了', en: 'Over' },
  closed: { ja: '受付終了', en: 'Booking closed' },
  booked: { ja: '予約済み', en: 'Booked' },
});
