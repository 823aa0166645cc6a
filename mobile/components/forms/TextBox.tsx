import type { ReactNode } from 'react';
import { TextInput } from 'react-native-paper';
import { themedStyles, usePalette } from '@/core/theme/theme';
import { corner, space, typeScale } from '@/tokens';
import type { TextBoxProps } from './text-box-props';

export function TextBox({ label, lines, isInvalid, ...input }: TextBoxProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TextInput
      {...input}
      mode="outlined"
      aria-label={label}
      error={isInvalid}
      multiline={lines > 1}
      placeholderTextColor={palette.muted}
      outlineColor={palette.hairline}
      style={styles.field}
      outlineStyle={styles.outline}
      contentStyle={lines > 1 && [styles.paragraphs, { minHeight: lines * typeScale.heading.lineHeight }]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  field: { ...typeScale.field, backgroundColor: palette.surface },
  outline: { borderRadius: corner.tile },
  paragraphs: { paddingTop: space.md, paddingBottom: space.md, lineHeight: typeScale.heading.lineHeight },
}));
