import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { type Space, space } from '@/tokens';

interface Props extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
}

export function Column({ gap = 'none', align, justify, grow, style, ...props }: Props): ReactNode {
  return (
    <View
      style={[{ gap: space[gap], alignItems: align, justifyContent: justify }, grow && styles.grow, style]}
      {...props}
    />
  );
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  return <Column gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
