import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import { themedStyles, usePalette } from '@/core/theme/theme';
import { corner, size, space, typeScale } from '@/tokens';
import type { TextBoxProps } from './text-box-props';

const { lineHeight } = typeScale.heading;

/** Paper's field animates with the native driver, which a browser lacks. */
export function TextBox({ label, lines, isInvalid, ...input }: TextBoxProps): ReactNode {
  const styles = useStyles();
  return (
    <TextInput
      {...input}
      aria-label={label}
      aria-invalid={isInvalid}
      multiline={lines > 1}
      placeholderTextColor={usePalette().muted}
      style={[styles.box, isInvalid && styles.invalid, lines > 1 && { minHeight: lines * lineHeight }]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    ...typeScale.field,
    lineHeight,
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: corner.tile,
    borderColor: palette.hairline,
    color: palette.text,
    backgroundColor: palette.surface,
  },
  invalid: { borderColor: palette.danger },
}));
