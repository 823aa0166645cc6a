import type { StoredNotification } from '@kayoeru/contract/notification';
import { router } from 'expo-router';
import type { Remote } from '@/core/network/api';
import { useAppDispatch } from '@/core/store/hooks';
import { openEvent } from '../event/links';
import { openSchool } from '../school/links';
import { notificationApi, notificationsRead, useNotificationsWithEdits } from './repository';
import type { TappedAlert } from './system-alerts-interface';

export function useNotifications(): Remote<StoredNotification[]> {
  return useNotificationsWithEdits(notificationApi.useNotificationsQuery());
}

/** Opens what an alert is about, and counts it as read. */
export function useOpenAlert(): (alert: TappedAlert) => void {
  const dispatch = useAppDispatch();
  return ({ id, kind, eventId, questionId, schoolId }) => {
    if (id) dispatch(notificationsRead({ ids: [id] }));
    if (eventId) openEvent(eventId);
    else if (questionId) router.push({ pathname: '/questions/[id]', params: { id: questionId } });
    else if (schoolId) openSchool(schoolId, 'events');
    else router.navigate(kind === 'digest' ? '/news' : '/notifications');
  };
}
