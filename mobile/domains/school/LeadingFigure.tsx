import type { ReactNode } from 'react';
import { Column, Text } from '@/components';

interface Props {
  value: string;
  unit?: string;
  caption: string;
}

/** The figure that decides, at the right of its row. */
export function LeadingFigure({ value, unit, caption }: Props): ReactNode {
  return (
    <Column align="flex-end">
      <Text variant="figure" maxFontSizeMultiplier={1.3}>
        {value}
        {unit && (
          <Text variant="caption" tone="muted">
            {unit}
          </Text>
        )}
      </Text>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </Column>
  );
}
