import { mapValues } from 'es-toolkit/object';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { type Space, space } from '@/tokens';

interface Props extends ViewProps {
  gap?: Space;
  align?: keyof typeof aligned;
  justify?: keyof typeof justified;
  grow?: boolean;
}

export function Column({ gap = 'none', align, justify, grow, style, ...props }: Props): ReactNode {
  return (
    <View
      style={[gaps[gap], align && aligned[align], justify && justified[justify], grow && styles.grow, style]}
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
const gaps = StyleSheet.create(mapValues(space, (gap) => ({ gap })));
const aligned = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});
const justified = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
  'space-evenly': { justifyContent: 'space-evenly' },
});
