import type { SchoolName } from '@kayoeru/contract/school';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { Column, Text } from '@/components';
import { usePalette } from '@/core/theme/theme';
import { tintOf } from './identity';

/** A card's head in a school's tint, which opens with its name. */
export function SchoolBand({ school, style, children }: { school: SchoolName } & ViewProps): ReactNode {
  const tint = tintOf(school.id);
  return (
    <Column gap="xs" style={[{ backgroundColor: usePalette().tints[tint].ground }, style]}>
      <Text variant="small" bold tone={tint}>
        {school.name}
      </Text>
      {children}
    </Column>
  );
}
