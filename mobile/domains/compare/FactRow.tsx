import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '@/components';
import { useCommonText } from '@/core/text/common';
import { NO_FIGURE } from '@/core/text/format';
import { usePalette } from '@/core/theme/theme';
import { type TintName, corner, space } from '@/tokens';

/** What one school has in a row. Null is not known. */
export type Cell = {
  value: string;
  note?: string;
  /** Why the cell stands out, in a word. */
  mark?: string;
  tint?: TintName;
} | null;

export interface Fact {
  title: string;
  badge?: ReactNode;
  cells: readonly Cell[];
  /** The values are words, and are set smaller than figures. */
  words?: boolean;
}

/** One fact across the schools. Its name has a line to itself, so that four columns fit the narrowest phone. */
export function FactRow({ title, badge, cells, words }: Fact): ReactNode {
  const { tints } = usePalette();
  const common = useCommonText();
  return (
    <Column role="row" gap="xs" style={styles.row}>
      <Row role="rowheader" wrap style={styles.title}>
        <Text variant="caption" bold tone="muted">
          {title}
        </Text>
        {badge}
      </Row>
      <Row gap="xs" align="stretch">
        {cells.map((cell, column) => (
          <Column
            key={column}
            role="cell"
            aria-label={cell ? undefined : common('unknown')}
            accessible
            grow
            style={[styles.cell, cell?.tint && { backgroundColor: tints[cell.tint].ground }]}
          >
            <Text variant={words ? 'small' : 'heading'} tone={cell ? cell.tint : 'muted'} align="center">
              {cell?.value ?? NO_FIGURE}
            </Text>
            {cell?.note ? (
              <Text variant="micro" tone={cell.tint ?? 'muted'} align="center">
                {cell.note}
              </Text>
            ) : null}
            {cell?.mark ? (
              <Text variant="micro" bold tone={cell.tint} align="center">
                {cell.mark}
              </Text>
            ) : null}
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.xs, paddingVertical: space.sm },
  title: { paddingHorizontal: space.sm },
  cell: { paddingVertical: space.xs, borderRadius: corner.small },
});
