import { type ReactNode, type Ref, use, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, usePalette } from '@/core/theme/theme';
import { gutter, space } from '@/tokens';
import { AboveTabBar } from './TabBar';

interface Props {
  /** Stays in place above the content. */
  header?: ReactNode;
  /** Stays in place below the content, and clear of the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a long list. It then sets its own margins. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?: () => unknown;
  children: ReactNode;
}

/** A page, clear of the status bar, the home bar and the keyboard. */
export function Screen({ header, footer, scrolls = true, scrollRef, onRefresh, children }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(AboveTabBar);
  const [isRefreshing, setRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await onRefresh?.();
    setRefreshing(false);
  }

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {scrolls ? (
          <ScrollView
            ref={scrollRef}
            // A page of plain text has nothing else by which a keyboard could scroll it.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            refreshControl={
              onRefresh && (
                <RefreshControl refreshing={isRefreshing} onRefresh={() => void refresh()} tintColor={palette.muted} />
              )
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.xl, paddingHorizontal: gutter, paddingTop: space.xs, paddingBottom: space.huge },
  footer: { gap: space.sm, paddingHorizontal: gutter, paddingVertical: space.md },
}));
