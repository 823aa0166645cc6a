import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button a step to undo within the page. Without one it leaves the page. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isInFront = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || !isInFront || !onBack) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [isInFront, onBack]);
}
