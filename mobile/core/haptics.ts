import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** The light tap with which a switch answers. */
export function tick(): void {
  if (Platform.OS !== 'web') void impactAsync(ImpactFeedbackStyle.Light);
}
