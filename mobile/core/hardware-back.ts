import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For a step that is no page of its own, where Android's back button would leave the app. */
export function useHardwareBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}
