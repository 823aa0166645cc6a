import type { Reminder } from '@kayoeru/contract/notification';
import { silenceOf } from '@kayoeru/contract/outlook';
import { toInstant } from '@kayoeru/contract/time';
import { type ReactNode, useEffect } from 'react';
import { useAppStore } from '@/core/store/hooks';
import { useOwnEvents } from '../event/hooks';
import { useFavorites } from '../favorite/hooks';
import { findFavorite } from '../favorite/repository';
import { useProfile } from '../profile/hooks';
import { holdReminders } from './delivery';
import { notificationApi } from './repository';

/** Keeps the server's coming reminders scheduled, less any that a switch here has turned off while offline. */
export function ReminderKeeper(): ReactNode {
  const store = useAppStore();
  const list = notificationApi.endpoints.reminders.useQueryState().data;
  const permission = notificationApi.usePermissionQuery().data;
  const events = useOwnEvents().data;
  const favorites = useFavorites().data;
  const categories = useProfile();

  useEffect(() => {
    if (!list || !permission || !events || !favorites) return;
    const isStillWanted = ({ eventId }: Reminder): boolean => {
      const event = events.find(({ id }) => id === eventId);
      if (!event) return true;
      const isFavorite = findFavorite(favorites, event.schoolId) !== undefined;
      return silenceOf('notifyBooking', { event, isFavorite, categories, now: toInstant(list.asOf) }) === null;
    };
    holdReminders(store, { ...list, reminders: list.reminders.filter(isStillWanted) }).catch(console.warn);
  }, [store, list, permission, events, favorites, categories]);

  return null;
}
