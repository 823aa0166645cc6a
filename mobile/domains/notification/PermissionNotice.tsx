import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Notice } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { notificationApi } from './repository';
import { systemAlerts } from './system-alerts';

/** Says so while this device may not show notifications, with the way to allow them. */
export function PermissionNotice(): ReactNode {
  const t = useText();
  const permission = notificationApi.usePermissionQuery().data;
  const [ask] = notificationApi.useAskPermissionMutation();
  const { openSettings } = systemAlerts;

  if (permission === 'askable') {
    return (
      <Notice
        tint="blue"
        icon={BellOff}
        message={t('notYet')}
        action={{ label: t('allow'), onPress: () => void ask() }}
      />
    );
  }
  if (permission !== 'denied') return null;
  return (
    <Notice
      tint="amber"
      icon={BellOff}
      message={t(openSettings ? 'deniedOnPhone' : 'deniedInBrowser')}
      action={openSettings && { label: t('openSettings'), onPress: openSettings }}
    />
  );
}

const useText = defineTexts({
  notYet: {
    ja: '通知が許可されていないため、画面を開いている間だけ表示されます。',
    en: 'Until you allow notifications, alerts show only while the app is on screen.',
  },
  allow: { ja: '通知を許可する', en: 'Allow notifications' },
  deniedOnPhone: {
    ja: 'この端末では通知がオフのため、アプリを閉じている間は届きません。スイッチは保存されています。',
    en: 'Notifications are blocked on this phone, so none shows while the app is closed. Your switches are kept.',
  },
  deniedInBrowser: {
    ja: '通知がブロックされているため、画面を開いている間だけ表示されます。ブラウザのサイト設定で許可できます。',
    en: 'Notifications are blocked, so alerts show only while this page is on screen. Allow them in the browser’s site settings.',
  },
  openSettings: { ja: '端末の設定を開く', en: 'Open the phone’s settings' },
});
