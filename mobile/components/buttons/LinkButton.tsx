import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Tone, corner, size, space } from '@/tokens';
import { Glyph, type Icon } from '../text/Glyph';
import { Text } from '../text/Text';
import { type Action, Touchable } from './Touchable';

interface Props extends Action {
  icon?: Icon;
  tone?: Tone;
}

/** A lesser action, as words alone. They line up with the text around them, and the target reaches beyond. */
export function LinkButton({ label, onPress, icon, tone = 'accent' }: Props): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      {icon && <Glyph icon={icon} size="sm" tone={tone} />}
      <Text variant="small" bold={tone !== 'muted'} tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: size.target,
    minHeight: size.target,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: corner.tile,
  },
  label: { flexShrink: 1 },
});
