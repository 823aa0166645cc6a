import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const goBack = jest.fn();

export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ goBack }));
  return <View {...props} />;
}
