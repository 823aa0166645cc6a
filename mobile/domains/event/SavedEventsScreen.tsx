import type { SchoolEvent } from '@kayoeru/contract/event';
import { uniqBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { BackHeader, Loaded, NothingYet, OfflineNotice, Prompt, Screen, Section } from '@/components';
import { useNow } from '@/core/now';
import { defineTexts } from '@/core/text/texts';
import { FictionNotice } from '../school/FictionNotice';
import { briefName } from '../school/identity';
import { DatedRow } from './DatedRow';
import { Subscription } from './Subscription';
import { type Clash, findClashes } from './clashes';
import { splitByTime } from './entries';
import { useOwnEvents } from './hooks';
import type { Status } from './statuses';

export function SavedEventsScreen(): ReactNode {
  const t = useText();
  const remote = useOwnEvents();
  return (
    <Screen header={<BackHeader title={t('title')} />} onRefresh={remote.refetch}>
      <OfflineNotice />
      <Subscription />
      <Loaded remote={remote}>{(events) => <SavedList saved={events.filter(({ pref }) => pref.saved)} />}</Loaded>
    </Screen>
  );
}

function SavedList({ saved }: { saved: readonly SchoolEvent[] }): ReactNode {
  const t = useText();
  const now = useNow();
  if (saved.length === 0) {
    const action = { label: t('openCalendar'), onPress: () => router.navigate('/calendar') };
    return <Prompt icon={Bookmark} title={t('empty')} message={t('howToSave')} action={action} />;
  }

  const { coming, past } = splitByTime(saved, now);
  const clashes = findClashes(coming);
  const warningOf = ({ other, isCertain }: Clash): Status => ({
    label: t(isCertain ? 'clashes' : 'mayClash', { school: briefName(other.school) }),
    tint: isCertain ? 'rose' : 'amber',
    icon: TriangleAlert,
  });
  const warningsOf = ({ id }: SchoolEvent): Status[] =>
    uniqBy(clashes.get(id)?.map(warningOf) ?? [], ({ label }) => label);
  return (
    <>
      <Section title={t('upcoming')}>
        {coming.length === 0 && <NothingYet message={t('noneUpcoming')} />}
        {coming.map((event) => (
          <DatedRow key={event.id} namesSchool event={event} now={now} remarks={warningsOf(event)} />
        ))}
      </Section>
      {past.length > 0 && (
        <Section title={t('past')}>
          {past.map((event) => (
            <DatedRow key={event.id} namesSchool event={event} now={now} />
          ))}
        </Section>
      )}
      <FictionNotice schools={saved.map(({ school }) => school)} />
    </>
  );
}

const useText = defineTexts({
  title: { ja: '保存したイベント', en: 'Saved events' },
  upcoming: { ja: 'これから', en: 'Upcoming' },
  past: { ja: '終了したイベント', en: 'Past' },
  noneUpcoming: { ja: 'これからの予定はありません', en: 'Nothing is coming up.' },
  clashes: { ja: '{{school}}と時間が重複', en: 'Clashes with {{school}}' },
  mayClash: { ja: '{{school}}と同じ日', en: 'Same day as {{school}}' },
  empty: { ja: '保存したイベントはありません', en: 'No saved events yet' },
  howToSave: {
    ja: '気になるイベントのしおりをタップすると、ここに並びます。日時の重複も確認できます。',
    en: 'Tap the bookmark on an event to keep it here and to see which ones clash.',
  },
  openCalendar: { ja: 'カレンダーを見る', en: 'Open the calendar' },
});
