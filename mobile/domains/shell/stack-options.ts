import type { ViewStyle } from 'react-native';
import { usePalette } from '@/core/theme/theme';

/** Screens draw their own heads. */
export function useStackOptions(): { headerShown: false; contentStyle: ViewStyle } {
  return { headerShown: false, contentStyle: { backgroundColor: usePalette().page } };
}
