import type { ReactNode } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { Row, Text } from '@/components';
import { NO_FIGURE } from '@/core/text/format';
import { themedStyles } from '@/core/theme/theme';
import { size, space } from '@/tokens';
import { type Series, footnoteMark } from '../series';
import { useHistoryText } from '../texts';
import type { Unit } from '../units';

interface Props {
  years: readonly number[];
  rows: readonly (Series & { write: Unit['brief'] })[];
}

/** A chart's figures as a table. Each row's name has a line to itself, so six years fit the narrowest phone. */
export function YearTable({ years, rows }: Props): ReactNode {
  const styles = useStyles();
  const t = useHistoryText();
  const minWidth = years.length * size.tile * useWindowDimensions().fontScale;
  return (
    <ScrollView horizontal contentContainerStyle={[styles.whole, { minWidth }]}>
      <View role="table" style={styles.whole}>
        <Row role="row" gap="none" style={styles.head}>
          <View role="cell" aria-label={t('year')} />
          {years.map((year) => (
            <Text key={year} role="columnheader" variant="caption" tone="muted" align="right" grow>
              {year}
            </Text>
          ))}
        </Row>
        {rows.map((row, index) => (
          <Row key={index} role="row" gap="none" wrap style={styles.row}>
            <Text role="rowheader" variant="caption" bold style={styles.whole}>
              {row.name}
            </Text>
            {row.figures.map((figure, column) => (
              <Text
                key={column}
                role="cell"
                aria-label={figure === null ? t('noData') : undefined}
                variant="small"
                tone={figure === null ? 'muted' : 'text'}
                align="right"
                grow
              >
                {figure === null ? NO_FIGURE : row.write(figure) + footnoteMark(row, column)}
              </Text>
            ))}
          </Row>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  whole: { width: '100%' },
  head: { paddingBottom: space.sm },
  row: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: palette.hairline },
}));
