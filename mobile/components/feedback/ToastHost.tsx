import { type ReactNode, useEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSpoken } from '@/core/spoken';
import { showToast, useToast } from '@/core/toast';
import { corner, size, space, timing, typeface } from '@/tokens';

function dismiss(): void {
  showToast(null);
}

export function ToastHost(): ReactNode {
  const toast = useToast();
  // Paper makes it a live region, which iOS does not have.
  useSpoken(Platform.OS === 'ios' ? toast?.message : undefined);
  // Paper's own timer would not start again for a toast that replaces another.
  useEffect(() => {
    const timer = toast ? setTimeout(dismiss, timing.toast) : undefined;
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={dismiss}
      action={toast.action && { ...toast.action, labelStyle: typeface.bold, contentStyle: styles.action }}
      wrapperStyle={styles.aboveBars}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  aboveBars: { bottom: size.button + space.xl, paddingHorizontal: space.sm },
  toast: { borderRadius: corner.tile },
  action: { minHeight: size.target },
});
