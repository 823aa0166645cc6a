import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { DrawnMap } from './drawn/DrawnMap';
import { GoogleMap } from './google/GoogleMap';
import type { SurfaceProps } from './surface-props';

/** Google's map crashes without a key, so the choice follows the variables that put one into the build. */
export function Surface(props: SurfaceProps): ReactNode {
  const key = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY_IOS,
    android: process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY_ANDROID,
  });
  return key ? <GoogleMap {...props} /> : <DrawnMap {...props} />;
}
