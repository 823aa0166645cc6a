import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Column, Row } from '@/components';

const WIDTHS = { name: 80, score: 38, commute: 54, firstExam: 48 };

/** One line of the table. With large text the figures drop below the name, and still line up. */
export function FavoriteColumns(cells: Record<keyof typeof WIDTHS, ReactNode>): ReactNode {
  const scale = Math.min(useWindowDimensions().fontScale, 2);
  return (
    <Row wrap gap="none" align="baseline" justify="flex-end">
      <View style={[styles.name, { flexBasis: WIDTHS.name * scale }]}>{cells.name}</View>
      <Row gap="none" align="baseline">
        {(['score', 'commute', 'firstExam'] as const).map((column) => (
          <Column key={column} align="flex-end" style={{ width: WIDTHS[column] * scale }}>
            {cells[column]}
          </Column>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1, flexShrink: 1 } });
