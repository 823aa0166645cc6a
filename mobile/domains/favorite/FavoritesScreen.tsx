import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { ActionButton, Column, Loaded, OfflineNotice, RoundButton, Screen, TabHeader } from '@/components';
import { useRefreshOnReturn } from '@/core/network/refresh';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { openComparison } from '../compare/links';
import { useProfile } from '../profile/hooks';
import { FictionNotice } from '../school/FictionNotice';
import { useScaleName, useSchoolWord } from '../school/vocabulary';
import { FavoriteArranger } from './FavoriteArranger';
import { FavoriteTable } from './FavoriteTable';
import { useFavorites } from './hooks';
import { NoFavorites } from './NoFavorites';

function compare(): void {
  openComparison([]);
}

export function FavoritesScreen(): ReactNode {
  const t = useText();
  const remote = useFavorites();
  const scroller = useAnimatedRef<ScrollView>();
  const [isArranging, setArranging] = useState(false);
  const count = remote.data?.length ?? 0;
  const subtitle = useSubtitle(count);
  useRefreshOnReturn(remote);

  const actions = count > 0 && (
    <>
      <RoundButton
        icon={isArranging ? Check : ArrowUpDown}
        label={t('arrange')}
        checked={isArranging}
        onPress={() => setArranging(!isArranging)}
      />
      {count > 1 && <RoundButton icon={ChartLine} label={t('compare')} onPress={compare} />}
    </>
  );
  return (
    <Screen
      header={<TabHeader title={t('title')} subtitle={subtitle} actions={actions} />}
      scrollRef={scroller}
      onRefresh={remote.refetch}
    >
      <OfflineNotice />
      <Loaded remote={remote}>
        {(favorites) =>
          favorites.length === 0 ? (
            <NoFavorites message={t('empty')} />
          ) : (
            <Column gap="lg">
              {isArranging ? (
                <FavoriteArranger favorites={favorites} />
              ) : (
                <FavoriteTable favorites={favorites} scroller={scroller} />
              )}
              {count > 1 && <ActionButton label={t('pickAndCompare')} onPress={compare} />}
              <FictionNotice schools={favorites.map(({ school }) => school)} />
            </Column>
          )
        }
      </Loaded>
    </Screen>
  );
}

function useSubtitle(count: number): string {
  const { scoreScale, homeStation } = useProfile();
  const word = useSchoolWord();
  const scaleName = useScaleName();
  return useFormats().facts(
    count > 0 && word('schools', { count }),
    scaleName(scoreScale),
    homeStation && word('fromStation', { station: homeStation.name }),
  );
}

const useText = defineTexts({
  title: { ja: 'お気に入り', en: 'Favourites' },
  arrange: { ja: '並べ替え・削除', en: 'Reorder or remove' },
  compare: { ja: '比べる', en: 'Compare' },
  pickAndCompare: { ja: '選んで比べる', en: 'Pick schools to compare' },
  empty: {
    ja: '気になる学校のハートを押すと、ここで偏差値や通学時間を見比べられます。',
    en: 'Tap the heart on a school to compare its score and commute here.',
  },
});
