import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { usePalette, useScheme } from '@/core/theme/theme';
import { corner } from '@/tokens';
import { type BarFill, chartSize } from '@/tokens/chart';

/** Diagonal stripes over whatever holds it. */
export function Hatching(): ReactNode {
  const id = useId();
  const { page } = usePalette();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <Pattern id={id} width={6} height={6} patternUnits="userSpaceOnUse">
          <Path d="M-1 1l2-2M0 6l6-6M5 7l2-2" stroke={page} strokeWidth={1.2} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

export function Swatch({ fill }: { fill: BarFill }): ReactNode {
  const backgroundColor = fill[useScheme()];
  return (
    <View aria-hidden style={[styles.swatch, { backgroundColor }]}>
      {fill.hatched && <Hatching />}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { width: chartSize.swatch, height: chartSize.swatch, borderRadius: corner.mark, overflow: 'hidden' },
});
