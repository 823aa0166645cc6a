import type {
  NotificationIds,
  NotificationList,
  ReminderList,
  StoredNotification,
} from '@kayoeru/contract/notification';
import { api, keptOffline } from '@/core/network/api';
import { defineEdit } from '@/core/offline/outbox';
import { defineOverlay } from '@/core/offline/overlay';
import { systemAlerts } from './system-alerts';
import type { Permission } from './system-alerts-interface';

export const notificationApi = api.injectEndpoints({
  endpoints: (build) => ({
    notifications: build.query<StoredNotification[], void>({
      query: () => ({ url: '/notifications' }),
      transformResponse: ({ notifications }: NotificationList) => notifications,
      ...keptOffline('Notification'),
    }),
    reminders: build.query<ReminderList, void>({
      query: () => ({ url: '/reminders' }),
      ...keptOffline('Notification', 'FavoriteSet'),
    }),
    // As a query it is read again when the user comes back from the system's settings.
    permission: build.query<Permission, void>({
      queryFn: async () => ({ data: await systemAlerts.readPermission() }),
      providesTags: ['Notification'],
    }),
    askPermission: build.mutation<null, void>({
      queryFn: () => systemAlerts.askPermission().then(() => ({ data: null })),
      invalidatesTags: ['Notification'],
    }),
  }),
});

export const notificationsRead = defineEdit<NotificationIds>('notification/read', {
  subject: ({ ids }) => ids.join(),
  request: (data) => ({ url: '/notifications/read', method: 'PUT', data }),
  refreshes: [],
});

export const useNotificationsWithEdits = defineOverlay<StoredNotification[]>(
  notificationApi.endpoints.notifications,
  (edits) =>
    edits.addCase(notificationsRead, (list, { payload: { ids } }) => {
      for (const notification of list) notification.read ||= ids.includes(notification.id);
    }),
);
