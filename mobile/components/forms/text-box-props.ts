import type { TextInputProps } from 'react-native';

export type Keyboard = Pick<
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

export interface TextBoxProps extends Keyboard {
  ref: (box: unknown) => void;
  label: string;
  value: string;
  lines: number;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}
