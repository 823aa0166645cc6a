import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { space, timing } from '@/tokens';

/** Slides up into place as it appears, unless the user has asked for less motion. */
export function Rise({ style, ...props }: ViewProps): ReactNode {
  const drop = useSharedValue<number>(space.huge);
  useEffect(() => {
    drop.set(withTiming(0, { duration: timing.steady, easing: Easing.out(Easing.cubic) }));
  }, [drop]);
  const motion = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  return <Animated.View style={[style, motion]} {...props} />;
}
