import type { Station } from '@kayoeru/contract/station';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useState } from 'react';
import { ActionButton, Column, Notice, RowGroup, Section } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { type Nearby, findNearby } from './nearby';
import { StationRow } from './StationRow';

interface Props {
  stations: readonly Station[];
  onPick: (station: Station) => void;
}

/** Suggests the nearest stations. The phone is asked for its position only after a tap. */
export function NearbyStations({ stations, onPick }: Props): ReactNode {
  const t = useText();
  const [nearby, setNearby] = useState<Nearby | 'locating'>();

  async function locate(): Promise<void> {
    setNearby('locating');
    setNearby(await findNearby(stations));
  }

  if (Array.isArray(nearby)) {
    return (
      <Section title={t('title')}>
        <RowGroup>
          {nearby.map((found) => (
            <StationRow key={found.station.id} {...found} onPick={onPick} />
          ))}
        </RowGroup>
      </Section>
    );
  }
  const isLocating = nearby === 'locating';
  return (
    <Column gap="sm">
      <ActionButton
        kind="soft"
        icon={LocateFixed}
        label={t('locate')}
        busy={isLocating}
        onPress={() => void locate()}
      />
      {nearby && !isLocating && <Notice message={t(nearby)} />}
    </Column>
  );
}

const useText = defineTexts({
  locate: { ja: '現在地からさがす', en: 'Use my location' },
  title: { ja: '現在地に近い駅', en: 'Near you' },
  denied: {
    ja: '位置情報の利用が許可されていません。駅名を入力して選んでください。',
    en: 'Location is not allowed. Type the name of your station instead.',
  },
  unavailable: {
    ja: '現在地を取得できませんでした。駅名を入力して選んでください。',
    en: 'Your location could not be found. Type the name of your station instead.',
  },
  outsideArea: {
    ja: '現在地の近くに対象エリアの駅がありません。駅名を入力して選んでください。',
    en: 'No station that we cover is near you. Type the name of your station instead.',
  },
});
