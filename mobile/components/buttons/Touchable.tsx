import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { usePalette } from '@/core/theme/theme';

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Pick<
  PressableProps,
  | 'role'
  | 'testID'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
  | `aria-${'label' | 'checked' | 'selected' | 'expanded' | 'busy'}`
> {
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything that can be tapped. Put a second control beside it, never inside: a screen reader would not find it. */
export function Touchable({ role = 'button', onPress, children, ...props }: Props): ReactNode {
  const { pressed } = usePalette();
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={pressed}
      underlayColor={pressed}
      onPress={() => onPress()}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
