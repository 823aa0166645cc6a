import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { RoundButton } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { useNotifications } from './hooks';

export function NotificationsButton(): ReactNode {
  const t = useText();
  const count = useNotifications().data?.filter(({ read }) => !read).length ?? 0;
  return (
    <RoundButton
      icon={Bell}
      label={t(count > 0 ? 'unread' : 'all', { count })}
      marked={count > 0}
      onPress={() => router.push('/notifications')}
    />
  );
}

const useText = defineTexts({
  all: { ja: 'お知らせ', en: 'Notifications' },
  unread: { ja: 'お知らせ（未読{{count}}件）', en: 'Notifications, {{count}} unread' },
});
