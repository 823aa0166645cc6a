import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, SchemeContext, useScheme } from '@/core/theme/theme';
import type { Toast } from '@/core/toast';
import { corner, gutter, shadow, size, space } from '@/tokens';
import { LinkButton } from '../buttons/LinkButton';
import { Rise } from '../motion/Rise';
import { Text } from '../text/Text';

/** Paper's snackbar animates with the native driver, which a browser lacks. */
export function ToastBar({ message, action, onDismiss }: Toast & { onDismiss: () => void }): ReactNode {
  const opposite = useScheme() === 'dark' ? 'light' : 'dark';
  function act(): void {
    onDismiss();
    action?.onPress();
  }
  return (
    <SchemeContext value={opposite}>
      <Rise
        aria-live="polite"
        style={[styles.toast, !action && styles.passive, { backgroundColor: PALETTES[opposite].fill }]}
      >
        <Text variant="small" grow style={styles.message}>
          {message}
        </Text>
        {action && <LinkButton label={action.label} onPress={act} />}
      </Rise>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: gutter,
    right: gutter,
    bottom: size.button + space.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: size.button,
    paddingHorizontal: space.lg,
    borderRadius: corner.tile,
    boxShadow: shadow.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { paddingVertical: space.md },
});
