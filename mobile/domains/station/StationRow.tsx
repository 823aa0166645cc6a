import type { Station } from '@kayoeru/contract/station';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text, Touchable } from '@/components';
import { defineTexts, useLanguage } from '@/core/text/texts';
import { usePalette } from '@/core/theme/theme';
import { corner, size, space } from '@/tokens';
import { usePrefectureName } from '../school/vocabulary';

interface Props {
  station: Station;
  /** How far away it is, shown in place of its prefecture. */
  metres?: number;
  onPick: (station: Station) => void;
}

const MOST_LINES_NAMED = 3;

export function StationRow({ station, metres, onPick }: Props): ReactNode {
  const t = useText();
  const prefectureName = usePrefectureName();
  const { outline } = usePalette();
  const reading = (useLanguage() === 'en' && station.romaji) || station.kana;
  const unnamed = station.lines.length - MOST_LINES_NAMED;
  return (
    <Touchable onPress={() => onPick(station)} style={styles.row}>
      <Row align="baseline">
        <View style={[styles.flow, styles.names]}>
          <Text variant="heading" style={styles.shrink}>
            {station.name}
          </Text>
          <Text variant="caption" tone="muted" style={styles.shrink}>
            {reading}
          </Text>
        </View>
        <Text variant="small" tone="muted">
          {metres === undefined ? prefectureName(station.prefecture) : `${(metres / 1000).toFixed(1)} km`}
        </Text>
      </Row>
      <View style={styles.flow}>
        {station.lines.slice(0, MOST_LINES_NAMED).map(({ name, color }, place) => (
          <Row key={place} gap="xs" style={styles.shrink}>
            <View style={[styles.dot, { backgroundColor: color ?? outline }]} />
            <Text variant="caption" tone="muted" style={styles.shrink}>
              {name}
            </Text>
          </Row>
        ))}
        {unnamed > 0 && (
          <Text variant="caption" tone="muted">
            {t('moreLines', { count: unnamed })}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xxs, padding: space.md },
  flow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  names: { flex: 1, alignItems: 'baseline' },
  shrink: { flexShrink: 1 },
  dot: { width: size.dot, height: size.dot, borderRadius: corner.pill },
});

const useText = defineTexts({ moreLines: { ja: 'ほか{{count}}路線', en: '+{{count}} more' } });
