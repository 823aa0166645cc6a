import type { AlertTopic } from '@kayoeru/contract/outlook';
import BellOff from 'lucide-react-native/icons/bell-off';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { Notice } from '@/components';
import { useAppDispatch } from '@/core/store/hooks';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { useFavoriteActions } from '../favorite/hooks';
import { preferencesChanged } from '../profile/repository';
import { openSchool } from '../school/links';
import { schoolApi } from '../school/repository';
import { useTopicName } from './vocabulary';

/** For a school that is not a favourite, whose events therefore send nothing. */
export function FavoriteRemedy({ schoolId }: { schoolId: string }): ReactNode {
  const t = useText();
  const { add } = useFavoriteActions();
  const school = schoolApi.useSchoolQuery(schoolId, { refetchOnMountOrArgChange: false });
  const onPress = (): void => (school.data ? add(school.data) : openSchool(schoolId));
  return (
    <Notice
      tint="blue"
      icon={Heart}
      message={t('notFavorite')}
      action={school.isLoading ? undefined : { label: t('addFavorite'), onPress }}
    />
  );
}

/** For kinds of alert that Settings holds back, if there are any. */
export function CategoryRemedy({ topics }: { topics: readonly AlertTopic[] }): ReactNode {
  const t = useText();
  const topicName = useTopicName();
  const { facts } = useFormats();
  const dispatch = useAppDispatch();
  if (topics.length === 0) return null;
  const allOn = Object.fromEntries(topics.map((topic) => [topic, true]));
  return (
    <Notice
      tint="amber"
      icon={BellOff}
      message={t('categoriesOff', { names: facts(...topics.map((topic) => topicName(topic))) })}
      action={{ label: t('turnOn'), onPress: () => dispatch(preferencesChanged(allOn)) }}
    />
  );
}

const useText = defineTexts({
  notFavorite: {
    ja: 'お気に入りの学校のイベントは、カレンダーに載り、通知が届きます。',
    en: 'Only favourite schools send alerts and appear on your calendar.',
  },
  addFavorite: { ja: 'お気に入りに追加', en: 'Add to favourites' },
  categoriesOff: {
    ja: '設定で「{{names}}」の通知がオフになっています。',
    en: 'Turned off in Settings for every event: {{names}}.',
  },
  turnOn: { ja: '設定をオンにする', en: 'Turn on in Settings' },
});
