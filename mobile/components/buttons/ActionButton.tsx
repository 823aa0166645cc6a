import type { ReactNode } from 'react';
import { themedStyles } from '@/core/theme/theme';
import { type Tone, corner, size, space } from '@/tokens';
import { Spinner } from '../feedback/Spinner';
import { Glyph, type Icon } from '../text/Glyph';
import { Text } from '../text/Text';
import { type Action, Touchable } from './Touchable';

const INKS = { solid: 'onSolid', soft: 'accent', plain: 'text', danger: 'onSolid' } satisfies Record<string, Tone>;

interface Props extends Action {
  kind?: keyof typeof INKS;
  icon?: Icon;
  busy?: boolean;
  disabled?: boolean;
  /** Its share of a row of buttons. */
  flex?: number;
}

export function ActionButton({ label, onPress, kind = 'solid', icon, busy, disabled, flex }: Props): ReactNode {
  const styles = useStyles();
  const ink = disabled ? 'muted' : INKS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, styles[disabled ? 'plain' : kind], { flex }]}
    >
      {busy ? <Spinner tone={ink} /> : icon && <Glyph icon={icon} tone={ink} />}
      <Text bold tone={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.card,
  },
  label: { flexShrink: 1 },
  solid: { backgroundColor: palette.solid },
  soft: { backgroundColor: palette.tints.blue.ground },
  plain: { backgroundColor: palette.fill },
  danger: { backgroundColor: palette.dangerSolid },
}));
