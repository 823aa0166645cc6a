import { type NotificationContent, type NotificationKind, Reminder } from '@kayoeru/contract/notification';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { systemLanguage } from '@/core/store/device';
import { defineTexts } from '@/core/text/texts';
import { backgroundTask } from './background-task';
import { type Scheduler, type SystemAlerts, TappedAlert } from './system-alerts-interface';

type Channel = 'urgent' | 'general';

const URGENT_KINDS = new Set<NotificationKind>(['seat_opened', 'booking_today', 'booking_soon']);

const useChannelName = defineTexts<Channel>({
  urgent: { ja: '空席と予約開始', en: 'Open seats and booking reminders' },
  general: { ja: 'イベント・ニュース・回答', en: 'Events, news and answers' },
});

// Without a handler nothing is shown while the app is open. Without sound Android shows no banner.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

/** Android lists channels in its own settings, so they are named in its language. */
async function openChannel(channel: Channel): Promise<Channel> {
  if (Platform.OS !== 'android') return channel;
  const { HIGH, DEFAULT, NONE } = Notifications.AndroidImportance;
  const opened = await Notifications.setNotificationChannelAsync(channel, {
    name: useChannelName.in[systemLanguage](channel),
    importance: channel === 'urgent' ? HIGH : DEFAULT,
    // A channel vibrates only if it is made to, which the app cannot change later.
    enableVibrate: channel === 'urgent',
  });
  // Android would take the notification and drop it, and it would count as shown.
  if (opened?.importance === NONE) throw new Error(`The user has turned off the ${channel} channel.`);
  return channel;
}

async function post(identifier: string, alert: NotificationContent, date?: Date): Promise<void> {
  const isUrgent = URGENT_KINDS.has(alert.kind);
  const channelId = await openChannel(isUrgent ? 'urgent' : 'general');
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: {
      title: alert.title,
      body: alert.body,
      sound: true,
      interruptionLevel: isUrgent ? 'timeSensitive' : 'active',
      // iOS keeps this as a property list, which has no null.
      data: { json: JSON.stringify(alert) },
    },
    trigger: date ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId } : { channelId },
  });
}

function alertOf({ content }: Notifications.NotificationRequest): unknown {
  return typeof content.data?.json === 'string' ? JSON.parse(content.data.json) : null;
}

const scheduler: Scheduler = {
  list: async () => {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.flatMap((request) => Reminder.safeParse(alertOf(request)).data ?? []);
  },
  put: (reminder) => post(reminder.key, reminder, new Date(reminder.at)),
  cancel: (key) => Notifications.cancelScheduledNotificationAsync(key),
};

// From Android 14 a reminder may come late unless the user allows exact alarms.
const asksForExactAlarms = Platform.OS === 'android' && Platform.Version >= 34;

export const systemAlerts: SystemAlerts = {
  scheduler,
  backgroundTask,
  openSettings: () => void Linking.openSettings(),
  openAlarmSettings: asksForExactAlarms
    ? () => void Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
    : undefined,
  show: (payload) => post(payload.id, payload),

  async readPermission() {
    // Android says "denied" before it has ever asked, and keeps `granted` when the app's notifications are off.
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
    return canAskAgain && !granted ? 'askable' : 'denied';
  },

  async askPermission() {
    // Android puts the question only for an app that has a channel.
    await Promise.allSettled([openChannel('urgent'), openChannel('general')]);
    await Notifications.requestPermissionsAsync();
  },

  onTap(handler) {
    function follow(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const alert = TappedAlert.safeParse(alertOf(response.notification.request));
      if (alert.success) handler(alert.data);
    }
    follow(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(follow);
    return () => taps.remove();
  },

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
