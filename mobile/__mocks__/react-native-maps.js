import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const animateToRegion = jest.fn();

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  return <View testID="google" {...props} />;
}

export const PROVIDER_GOOGLE = 'google';
export const Marker = (props) => <View testID="marker" {...props} />;
export const Polygon = (props) => <View testID="polygon" {...props} />;
export const Polyline = (props) => <View testID="polyline" {...props} />;
