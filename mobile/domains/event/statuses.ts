import { type SchoolEvent, isPast } from '@kayoeru/contract/event';
import Check from 'lucide-react-native/icons/check';
import type { ComponentProps } from 'react';
import type { Badge } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { CAPACITY_TINTS, useCapacityName } from './vocabulary';

export type Status = ComponentProps<typeof Badge>;

/** What is known of where an event stands, and whether the user has a seat. Each is one badge or none. */
export function useStatuses(event: SchoolEvent, now: Date): Record<'standing' | 'booked', Status[]> {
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

  return { standing: standing(), booked: event.pref.booked ? [{ label: t('booked'), tint: 'blue', icon: Check }] : [] };
}

const useText = defineTexts({
  over: { ja: '終了', en: 'Over' },
  closed: { ja: '受付終了', en: 'Booking closed' },
  booked: { ja: '予約済み', en: 'Booked' },
});
