import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { themedStyles } from '@/core/theme/theme';
import { corner, shadow, size, space } from '@/tokens';
import { Glyph, type Icon } from '../text/Glyph';
import { Text } from '../text/Text';
import type { Action } from './Touchable';

interface Props extends Action {
  selected?: boolean;
  icon?: Icon;
  /** Lifts it off a map. */
  floats?: boolean;
  role?: 'button' | 'tab' | 'radio' | 'checkbox';
}

/** A chip. Its target is taller than it looks. */
export function Pill({ label, onPress, selected = false, icon, floats, role = 'button' }: Props): ReactNode {
  const styles = useStyles();
  const tone = selected ? 'accent' : 'text';
  return (
    <Pressable
      role={role}
      aria-selected={role === 'tab' ? selected : undefined}
      aria-checked={role === 'radio' || role === 'checkbox' ? selected : undefined}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, role === 'tab' && styles.tabTarget, pressed && styles.pressed]}
    >
      <View style={[styles.pill, role === 'tab' && styles.tab, floats && styles.floating, selected && styles.selected]}>
        {icon && <Glyph icon={icon} size="xs" tone={tone} />}
        <Text variant="small" bold={selected} tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { minHeight: size.target, minWidth: size.target, maxWidth: '100%', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.pill,
    paddingHorizontal: space.md,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.raised,
  },
  tabTarget: { flexGrow: 1 },
  tab: { paddingHorizontal: space.xs },
  floating: { boxShadow: shadow.low },
  selected: { backgroundColor: palette.tints.blue.ground, borderColor: palette.tints.blue.ground },
  label: { flexShrink: 1 },
}));
