import { mapValues } from 'es-toolkit/object';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { themedStyles } from '@/core/theme/theme';
import { type Tone, type TypeStyle, colorOf, typeScale, typeface } from '@/tokens';

interface Props extends TextProps {
  variant?: TypeStyle;
  tone?: Tone;
  bold?: boolean;
  align?: 'center' | 'right';
  /** Takes the room that its row has left, and wraps within it. */
  grow?: boolean;
}

export function Text({ variant = 'body', tone = 'text', bold, align, grow, style, ...props }: Props): ReactNode {
  const ink = useInks()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[styles[variant], bold && styles.bold, align && styles[align], grow && styles.grow, ink, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  bold: typeface.bold,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1 },
});

// The web makes a sheet's styles into classes once, but converts any other style at every render.
const useInks = themedStyles((palette) => {
  const { tints, ...plain } = palette;
  return mapValues({ ...plain, ...tints }, (_, tone) => ({ color: colorOf(palette, tone) }));
});
