import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/core/theme/theme';
import { type GlyphSize, type Tone, colorOf, glyphSize } from '@/tokens';

export type Icon = LucideIcon;

interface Props {
  icon: Icon;
  size?: GlyphSize;
  tone?: Tone;
  filled?: boolean;
}

/** An icon. It is decoration, so the text or control beside it carries the meaning. */
export function Glyph({ icon: Drawing, size = 'md', tone = 'text', filled }: Props): ReactNode {
  const color = colorOf(usePalette(), tone);
  return (
    <View aria-hidden>
      <Drawing size={glyphSize[size]} color={color} fill={filled ? color : 'none'} />
    </View>
  );
}
