import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../layout/Stack';
import { Text } from '../text/Text';
import { Card } from './Card';

export interface Figure {
  label: string;
  value: string;
  unit?: string;
  note?: string;
}

/** The few figures that decide, side by side. */
export function FigureStrip({ figures }: { figures: readonly Figure[] }): ReactNode {
  return (
    <Card quiet padding="sm" style={styles.strip}>
      {figures.map(({ label, value, unit, note }) => (
        <Column key={label} grow accessible>
          <Text variant="caption" tone="muted" align="center">
            {label}
          </Text>
          <Text variant="figure" align="center" maxFontSizeMultiplier={1.3}>
            {value}
            {unit ? (
              <Text variant="caption" tone="muted">
                {unit}
              </Text>
            ) : null}
          </Text>
          {note ? (
            <Text variant="caption" tone="muted" align="center">
              {note}
            </Text>
          ) : null}
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ strip: { flexDirection: 'row' } });
