import type { Station } from '@kayoeru/contract/station';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Column, Loaded, Prompt, SearchField, useIsSlow } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { gutter, space } from '@/tokens';
import { NearbyStations } from './NearbyStations';
import { stationApi } from './repository';
import { StationRow } from './StationRow';

/** The searchable list of stations. It fills its parent, and scrolls by itself. */
export function StationPicker({ onPick }: { onPick: (station: Station) => void }): ReactNode {
  const t = useText();
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const found = stationApi.useStationsQuery(query, { refetchOnMountOrArgChange: false });
  // The last matches stay on show between keystrokes, but not in place of a failure or a long wait.
  const isStuck = useIsSlow(found.isFetching) || found.isError;

  return (
    <Column grow gap="md" style={styles.picker}>
      <SearchField label={t('search')} value={typed} onChange={setTyped} />
      <Loaded remote={{ ...found, data: isStuck ? found.currentData : found.data }}>
        {(stations) => (
          <FlatList
            data={stations}
            renderItem={({ item }) => <StationRow station={item} onPick={onPick} />}
            ItemSeparatorComponent={Hairline}
            ListHeaderComponent={query === '' ? <NearbyStations stations={stations} onPick={onPick} /> : null}
            ListHeaderComponentStyle={styles.nearby}
            ListEmptyComponent={<Prompt icon={SearchX} tint="grey" title={t('none')} message={t('area')} />}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
          />
        )}
      </Loaded>
    </Column>
  );
}

function Hairline(): ReactNode {
  return <Divider bold />;
}

const styles = StyleSheet.create({ picker: { paddingHorizontal: gutter }, nearby: { paddingBottom: space.sm } });

const useText = defineTexts({
  search: { ja: '駅名・よみがな', en: 'Station name' },
  none: { ja: '駅が見つかりません', en: 'No such station' },
  area: {
    ja: '東京・神奈川・千葉・埼玉・茨城・栃木の駅を、漢字・かな・ローマ字でさがせます。',
    en: 'Search Tokyo, Kanagawa, Chiba, Saitama, Ibaraki and Tochigi by kanji, kana or romaji.',
  },
});
