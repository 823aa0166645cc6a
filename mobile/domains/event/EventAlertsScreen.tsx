import { ALERT_TOPICS } from '@kayoeru/contract/outlook';
import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { BackHeader, Column, GroupList, Loaded, OfflineNotice, Prompt, RoundButton, Screen, Text } from '@/components';
import { useNow } from '@/core/now';
import { defineTexts } from '@/core/text/texts';
import { NoFavorites } from '../favorite/NoFavorites';
import { useFavorites } from '../favorite/hooks';
import { PermissionNotice } from '../notification/PermissionNotice';
import { useProfile } from '../profile/hooks';
import { FictionNotice } from '../school/FictionNotice';
import { CategoryRemedy } from './Remedies';
import { SchoolSwitches } from './SchoolSwitches';
import { splitByTime } from './entries';
import { useFavoriteEvents } from './hooks';

/** Every coming event's switch, by school. */
export function EventAlertsScreen(): ReactNode {
  const t = useText();
  const now = useNow();
  const profile = useProfile();
  const remote = useFavoriteEvents();
  const schools = useFavorites().data?.map(({ school }) => school) ?? [];
  const { coming } = splitByTime(remote.data ?? [], now);
  const groups = schools
    .map((school) => ({ key: school.id, school, rows: coming.filter(({ schoolId }) => schoolId === school.id) }))
    .filter(({ rows }) => rows.length > 0);

  const settings = <RoundButton icon={Settings} label={t('settings')} onPress={() => router.push('/settings')} />;
  const empty =
    schools.length === 0 ? (
      <NoFavorites message={t('noFavorites')} />
    ) : (
      <Prompt icon={BellRing} title={t('empty')} message={t('whenAdded')} />
    );
  return (
    <Screen header={<BackHeader title={t('title')} actions={settings} />} scrolls={groups.length === 0}>
      {groups.length === 0 ? (
        <Loaded remote={remote}>{() => empty}</Loaded>
      ) : (
        <GroupList
          groups={groups}
          above={
            <Column gap="sm">
              <Text variant="small" tone="muted">
                {t('about')}
              </Text>
              <OfflineNotice />
              <PermissionNotice />
              <CategoryRemedy topics={ALERT_TOPICS.filter((topic) => !profile[topic])} />
            </Column>
          }
          below={<FictionNotice schools={schools} />}
        >
          {({ school, rows }) => <SchoolSwitches school={school} events={rows} now={now} />}
        </GroupList>
      )}
    </Screen>
  );
}

const useText = defineTexts({
  title: { ja: 'イベントの通知', en: 'Event alerts' },
  settings: { ja: '通知の設定', en: 'Notification settings' },
  about: {
    ja: '空席、予約開始、内容の変更をお知らせします。新しいイベントはオンで追加されます。',
    en: 'Open seats, booking reminders and changes. New events start with their switch on.',
  },
  empty: { ja: 'これからのイベントはありません', en: 'No events are coming up' },
  whenAdded: {
    ja: 'お気に入りの学校がイベントを発表すると、ここで通知を選べます。',
    en: 'When a favourite school announces one, its switch appears here.',
  },
  noFavorites: {
    ja: 'お気に入りに追加すると、イベントごとに通知を選べます。',
    en: 'Add a school, and you can choose alerts for each of its events.',
  },
});
