import { type LengthLimit, countCharacters } from '@kayoeru/contract/input';
import type { ReactNode } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useSpoken } from '@/core/spoken';
import { useFormats } from '@/core/text/format';
import { themedStyles, usePalette } from '@/core/theme/theme';
import { corner, space, typeScale } from '@/tokens';
import { Column, Row } from '../layout/Stack';
import { Text } from '../text/Text';

type Keyboard = Pick<
  TextInputProps,
  | 'placeholder'
  | 'inputMode'
  | 'autoComplete'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'autoFocus'
  | 'enterKeyHint'
  | 'onSubmitEditing'
>;

interface Props<Values extends FieldValues, Output> extends Keyboard {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Shows a live count against it. */
  limit?: LengthLimit;
  /** More than one makes it a box for paragraphs. */
  lines?: number;
}

/** A labelled field of a form, with its error beneath it. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  limit,
  lines = 1,
  ...keyboard
}: Props<Values, Output>): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const formats = useFormats();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const count = countCharacters(value);
  useSpoken(error?.message);

  return (
    <Column gap="xs">
      <Text variant="small" bold>
        {label}
      </Text>
      <TextInput
        {...keyboard}
        ref={ref}
        mode="outlined"
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={error !== undefined}
        multiline={lines > 1}
        placeholderTextColor={palette.muted}
        outlineColor={palette.hairline}
        style={styles.field}
        outlineStyle={styles.outline}
        contentStyle={lines > 1 && [styles.paragraphs, { minHeight: lines * typeScale.heading.lineHeight }]}
      />
      {(error || limit) && (
        <Row align="flex-start">
          <Text variant="caption" tone="danger" role={error && 'alert'} grow>
            {error?.message}
          </Text>
          {limit && (
            <Text variant="caption" tone={count > limit.max ? 'danger' : 'muted'}>
              {formats.number(count)} / {formats.number(limit.max)}
            </Text>
          )}
        </Row>
      )}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { ...typeScale.field, backgroundColor: palette.surface },
  outline: { borderRadius: corner.tile },
  paragraphs: { paddingTop: space.md, paddingBottom: space.md, lineHeight: typeScale.heading.lineHeight },
}));
