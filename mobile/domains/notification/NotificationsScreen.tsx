import type { StoredNotification } from '@kayoeru/contract/notification';
import { dayOf } from '@kayoeru/contract/time';
import { groupBy, union } from 'es-toolkit/array';
import { router, useIsFocused } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { type ReactNode, useEffect, useState } from 'react';
import {
  BackHeader,
  GroupList,
  Loaded,
  OfflineNotice,
  Prompt,
  RoundButton,
  RowGroup,
  Screen,
  Section,
} from '@/components';
import { useNow } from '@/core/now';
import { useAppDispatch } from '@/core/store/hooks';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { NotificationRow } from './NotificationRow';
import { useNotifications } from './hooks';
import { notificationsRead } from './repository';

export function NotificationsScreen(): ReactNode {
  const t = useText();
  const formats = useFormats();
  const today = dayOf(useNow());
  const remote = useNotifications();
  const newIds = useReadOnSight(remote.data);
  const byDay = groupBy(remote.data ?? [], ({ createdAt }) => dayOf(createdAt));
  const days = Object.entries(byDay).map(([key, rows]) => ({ key, rows }));

  const switches = <RoundButton icon={Settings2} label={t('switches')} onPress={() => router.push('/event-alerts')} />;
  return (
    <Screen header={<BackHeader title={t('title')} actions={switches} />} scrolls={days.length === 0}>
      {days.length === 0 ? (
        <Loaded remote={remote}>{() => <Prompt icon={Bell} title={t('empty')} message={t('whatComes')} />}</Loaded>
      ) : (
        <GroupList groups={days} below={<OfflineNotice />}>
          {({ key: day, rows }) => (
            <Section title={day === today ? t('today') : formats.day(day)}>
              <RowGroup>
                {rows.map((notification) => (
                  <NotificationRow
                    key={notification.id}
                    notification={notification}
                    isNew={newIds.includes(notification.id)}
                  />
                ))}
              </RowGroup>
            </Section>
          )}
        </GroupList>
      )}
    </Screen>
  );
}

/** Marks the list as read while it is in view, and gives the ids that were unread on this visit. */
function useReadOnSight(notifications: readonly StoredNotification[] | undefined): string[] {
  const dispatch = useAppDispatch();
  const isInView = useIsFocused();
  const [newIds, setNewIds] = useState<string[]>([]);
  const all = union(newIds, unreadIds(notifications));
  if (all.length > newIds.length) setNewIds(all);

  useEffect(() => {
    const ids = unreadIds(notifications);
    if (isInView && ids.length > 0) dispatch(notificationsRead({ ids }));
  }, [dispatch, isInView, notifications]);
  return newIds;
}

function unreadIds(notifications: readonly StoredNotification[] = []): string[] {
  return notifications.filter(({ read }) => !read).map(({ id }) => id);
}

const useText = defineTexts({
  title: { ja: 'お知らせ', en: 'Notifications' },
  switches: { ja: 'イベントの通知', en: 'Event alerts' },
  today: { ja: '今日', en: 'Today' },
  empty: { ja: 'お知らせはまだありません', en: 'No notifications yet' },
  whatComes: {
    ja: 'お気に入り校の空席、予約開始、イベントの変更などがここに届きます。',
    en: 'Open seats, booking reminders and changes at your favourite schools will be listed here.',
  },
});
