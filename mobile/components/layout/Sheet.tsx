import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '@/core/text/common';
import { themedStyles } from '@/core/theme/theme';
import { corner, gutter, size, space } from '@/tokens';
import { RoundButton } from '../buttons/RoundButton';
import { Rise } from '../motion/Rise';
import { Text } from '../text/Text';
import { Row } from './Stack';

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** False for content that scrolls by itself. The sheet is then as tall as it can be, and has no margins. */
  scrolls?: boolean;
  children: ReactNode;
}

/** A form or a choice that rises over the page. It is open while it is rendered. */
export function Sheet({ title, onClose, footer, scrolls = true, children }: Props): ReactNode {
  const styles = useStyles();
  const common = useCommonText();
  const insets = useSafeAreaInsets();
  // A tap on a notification opens another page, which the sheet would go on covering.
  const isInFront = useIsFocused();
  return (
    <Modal
      visible={isInFront}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, and so the room that is kept for it.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { paddingTop: insets.top + space.xl }]}
      >
        <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Rise style={[styles.sheet, !scrolls && styles.tall, { paddingBottom: insets.bottom }]}>
          <Row style={styles.head}>
            <Text variant="title" role="heading" aria-level={2} grow>
              {title}
            </Text>
            <RoundButton icon={X} label={common('close')} onPress={onClose} />
          </Row>
          {scrolls ? (
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Rise>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    backgroundColor: palette.raised,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  tall: { flexGrow: 1, flexBasis: 0 },
  head: { padding: gutter, paddingBottom: space.sm },
  content: { gap: space.xl, paddingHorizontal: gutter, paddingTop: space.sm, paddingBottom: space.xl },
  footer: {
    gap: space.sm,
    paddingHorizontal: gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
}));
