import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Touchable } from '@/components';
import { corner, space } from '@/tokens';
import type { Cohort } from './placements';
import { useHistoryText } from './texts';

interface Props {
  cohorts: readonly Cohort[];
  chosen: number | null;
  onChange: (year: number | null) => void;
  children: ReactNode;
}

/** Lays a button over each year of a chart, as tall as the chart however short the bar. */
export function YearButtons({ cohorts, chosen, onChange, children }: Props): ReactNode {
  const t = useHistoryText();
  return (
    <View style={styles.frame}>
      {children}
      <Row gap="none" align="stretch" style={StyleSheet.absoluteFill}>
        {cohorts.map(({ year, records }) => (
          <Touchable
            key={year}
            aria-label={t('breakdown', { year })}
            aria-expanded={year === chosen}
            disabled={records.length === 0}
            onPress={() => onChange(year === chosen ? null : year)}
            style={styles.year}
          >
            {null}
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // A little wider than the card's content, so that six full targets fit the narrowest phone.
  frame: { marginHorizontal: -space.xs },
  year: { flex: 1, borderRadius: corner.small },
});
