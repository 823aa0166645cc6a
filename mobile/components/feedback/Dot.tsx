import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/core/theme/theme';
import { type TintName, corner, size } from '@/tokens';

export function Dot({ tint, hollow }: { tint: TintName; hollow?: boolean }): ReactNode {
  const { ink } = usePalette().tints[tint];
  return (
    <View
      testID={hollow ? 'hollow-dot' : 'solid-dot'}
      style={[styles.dot, { borderColor: ink }, !hollow && { backgroundColor: ink }]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: size.dot, height: size.dot, borderWidth: 1.5, borderRadius: corner.pill },
});
