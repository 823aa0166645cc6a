import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useCommonText } from '@/core/text/common';
import { usePalette } from '@/core/theme/theme';
import { type Tone, colorOf } from '@/tokens';

export function Spinner({ tone = 'accent' }: { tone?: Tone }): ReactNode {
  const common = useCommonText();
  return <ActivityIndicator aria-label={common('loading')} color={colorOf(usePalette(), tone)} />;
}
