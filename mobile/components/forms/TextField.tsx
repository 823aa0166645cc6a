import { type LengthLimit, countCharacters } from '@kayoeru/contract/input';
import type { ReactNode } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useSpoken } from '@/core/spoken';
import { useFormats } from '@/core/text/format';
import { Column, Row } from '../layout/Stack';
import { Text } from '../text/Text';
import { TextBox } from './TextBox';
import type { Keyboard } from './text-box-props';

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
      <TextBox
        {...keyboard}
        ref={ref}
        label={label}
        value={value}
        lines={lines}
        isInvalid={error !== undefined}
        onChangeText={onChange}
        onBlur={onBlur}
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
