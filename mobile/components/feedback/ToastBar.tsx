import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSpoken } from '@/core/spoken';
import type { Toast } from '@/core/toast';
import { corner, size, space, typeface } from '@/tokens';

export function ToastBar({ message, action, onDismiss }: Toast & { onDismiss: () => void }): ReactNode {
  // Paper makes it a live region, which iOS does not have.
  useSpoken(Platform.OS === 'ios' ? message : undefined);
  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={onDismiss}
      action={action && { ...action, labelStyle: typeface.bold, contentStyle: styles.action }}
      wrapperStyle={styles.aboveBars}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  aboveBars: { bottom: size.button + space.xl, paddingHorizontal: space.sm },
  toast: { borderRadius: corner.tile },
  action: { minHeight: size.target },
});
