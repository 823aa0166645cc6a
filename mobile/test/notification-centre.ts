import type { NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

/** What each phone answers, as its native module words it. */
export const PERMISSIONS = {
  granted: { status: 'granted', granted: true, canAskAgain: true },
  unasked: { status: Platform.OS === 'android' ? 'denied' : 'undetermined', granted: false, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: false },
};

type Response = { notification: { request: NotificationRequestInput } };

/** The phone's side of expo-notifications. */
export const centre = {
  permission: PERMISSIONS.granted,
  tray: [] as NotificationRequestInput[],
  scheduled: new Map<string | undefined, NotificationRequestInput>(),
  channels: new Set<string>(),
  areChannelsOff: false,
  lastResponse: null as Response | null,
  listeners: new Set<(response: Response) => void>(),
  tap(request: NotificationRequestInput) {
    const response = { notification: { request } };
    centre.lastResponse = response;
    for (const listener of centre.listeners) listener(response);
  },
};

/** What the app uses of expo-notifications. */
export const centreModule = {
  AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: async (id: string, channel: object) => {
    centre.channels.add(id);
    return centre.areChannelsOff ? { ...channel, importance: centreModule.AndroidImportance.NONE } : channel;
  },
  getPermissionsAsync: async () => centre.permission,
  requestPermissionsAsync: jest.fn(async () => (centre.permission = PERMISSIONS.granted)),
  scheduleNotificationAsync: async (request: NotificationRequestInput) => {
    const { date, channelId } = request.trigger as { date?: Date; channelId: string };
    if (Platform.OS === 'android' && !centre.channels.has(channelId)) throw new Error('There is no such channel');
    if (date && date <= new Date()) throw new Error('The time interval must be greater than 0');
    if (date) centre.scheduled.set(request.identifier, request);
    else centre.tray.push(request);
  },
  getAllScheduledNotificationsAsync: async () => [...centre.scheduled.values()],
  cancelScheduledNotificationAsync: async (id: string) => centre.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => centre.scheduled.clear(),
  dismissAllNotificationsAsync: async () => (centre.tray = []),
  getLastNotificationResponse: () => centre.lastResponse,
  clearLastNotificationResponse: () => (centre.lastResponse = null),
  addNotificationResponseReceivedListener: (listener: (response: Response) => void) => {
    centre.listeners.add(listener);
    return { remove: () => centre.listeners.delete(listener) };
  },
};
