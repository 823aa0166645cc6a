import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/core/theme/theme';
import { type TintName, corner, size } from '@/tokens';
import { Glyph, type Icon } from '../text/Glyph';
import { Text } from '../text/Text';

const SCALES = {
  small: { side: size.smallTile, glyph: 'sm', text: 'body' },
  medium: { side: size.tile, glyph: 'md', text: 'heading' },
  large: { side: 64, glyph: 'xl', text: 'display' },
} as const;

export type TileScale = keyof typeof SCALES;

interface Props {
  /** An icon, or one character. */
  face: Icon | string;
  tint?: TintName;
  scale?: TileScale;
}

export function Tile({ face, tint = 'blue', scale = 'medium' }: Props): ReactNode {
  const { side, glyph, text } = SCALES[scale];
  const backgroundColor = usePalette().tints[tint].ground;
  return (
    <View
      aria-hidden
      style={[styles.tile, scale === 'large' && styles.large, { width: side, height: side, backgroundColor }]}
    >
      {typeof face === 'string' ? (
        <Text variant={text} bold tone={tint} allowFontScaling={false}>
          {face}
        </Text>
      ) : (
        <Glyph icon={face} size={glyph} tone={tint} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.tile },
  large: { borderRadius: corner.card },
});
