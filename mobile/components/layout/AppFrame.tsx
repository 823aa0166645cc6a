import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { themedStyles } from '@/core/theme/theme';
import { size } from '@/tokens';
import { ToastHost } from '../feedback/ToastHost';

/** The window: one column, centred where there is room to spare. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.window}>
      <View role="main" style={styles.column}>
        {children}
        <ToastHost />
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((palette) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.surface },
  column: { flex: 1, width: '100%', maxWidth: size.column, overflow: 'hidden', backgroundColor: palette.page },
}));
