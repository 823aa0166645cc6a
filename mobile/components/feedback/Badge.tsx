import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/core/theme/theme';
import { type TintName, corner, space } from '@/tokens';
import { Row } from '../layout/Stack';
import { Glyph, type Icon } from '../text/Glyph';
import { Text } from '../text/Text';

interface Props {
  label: string;
  tint?: TintName;
  icon?: Icon;
}

/** A kind or a state, in a word. */
export function Badge({ label, tint = 'grey', icon }: Props): ReactNode {
  const backgroundColor = usePalette().tints[tint].ground;
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon && <Glyph icon={icon} size="xs" tone={tint} />}
      <Text variant="caption" bold tone={tint} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: space.sm, paddingVertical: space.xxs, borderRadius: corner.tile },
  label: { flexShrink: 1 },
});
