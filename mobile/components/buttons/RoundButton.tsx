import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/core/theme/theme';
import { type Tone, corner, size, space } from '@/tokens';
import { Glyph, type Icon } from '../text/Glyph';
import { type Action, Touchable } from './Touchable';

interface Props extends Action {
  icon: Icon;
  tone?: Tone;
  filled?: boolean;
  /** Without its grey disc, for use inside a card. */
  bare?: boolean;
  /** Makes it a switch. */
  checked?: boolean;
  /** A dot that says there is something new. The label must say so too. */
  marked?: boolean;
  disabled?: boolean;
}

export function RoundButton({ icon, label, onPress, tone, filled, bare, checked, marked, disabled }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, !bare && styles.disc]}
    >
      <Glyph icon={icon} tone={disabled ? 'outline' : tone} filled={filled} />
      {marked && <View style={styles.mark} />}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  disc: { backgroundColor: palette.fill },
  mark: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    width: size.dot,
    height: size.dot,
    borderRadius: corner.pill,
    backgroundColor: palette.heart,
  },
}));
