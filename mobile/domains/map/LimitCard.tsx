import { BAND_MINUTES, COMMUTE_LIMIT } from '@kayoeru/contract/commute';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row, Slider, Text } from '@/components';
import { themedStyles } from '@/core/theme/theme';
import { corner, gutter, shadow, space } from '@/tokens';
import { mapSize } from '@/tokens/map';
import { useSchoolWord } from '../school/vocabulary';
import type { Pin } from './scene';
import { useMapText } from './texts';

interface Props {
  station: string;
  limit: number;
  /** Undefined until the schools have loaded. */
  pins: readonly Pin[] | undefined;
  onLimitChange: (minutes: number) => void;
  viewSwitch: ReactNode;
}

const STEP_MINUTES = 5;

/** The limit with its slider, and the key to the pins, which counts them too. */
export function LimitCard({ station, limit, pins, onLimitChange, viewSwitch }: Props): ReactNode {
  const styles = useStyles();
  const t = useMapText();
  const word = useSchoolWord();
  return (
    <View style={styles.card}>
      <Row>
        <Column grow>
          <Text bold role="heading" aria-level={1} maxFontSizeMultiplier={1.4}>
            {t('title', { station, minutes: limit })}
          </Text>
          {pins && <Key pins={pins} />}
        </Column>
        {viewSwitch}
      </Row>
      <Slider
        label={t('limit')}
        valueText={word('minutes', { count: limit })}
        {...COMMUTE_LIMIT}
        step={STEP_MINUTES}
        value={limit}
        onChange={onLimitChange}
      />
    </View>
  );
}

function Key({ pins }: { pins: readonly Pin[] }): ReactNode {
  const styles = useStyles();
  const t = useMapText();
  const word = useSchoolWord();
  const inBand = pins.filter(({ isInBand }) => isInBand).length;
  const entries = [
    { style: styles.solid, text: word('schools', { count: pins.length - inBand }) },
    { style: styles.hollow, text: t('band', { minutes: BAND_MINUTES, count: inBand }) },
  ];
  return (
    <View role="status" style={styles.key}>
      {entries.map(({ style, text }, index) => (
        <Row key={index} gap="xs">
          <View style={[styles.dot, style]} />
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
            {text}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    marginHorizontal: gutter,
    paddingTop: space.md,
    paddingHorizontal: space.md,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.raised,
    boxShadow: shadow.floating,
  },
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  dot: { width: mapSize.dot, height: mapSize.dot, borderRadius: corner.pill },
  solid: { backgroundColor: palette.solid },
  hollow: { borderWidth: mapSize.edge, borderColor: palette.accent },
}));
