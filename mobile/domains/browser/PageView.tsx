import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { WebView } from 'react-native-webview';
import { LoadFailure } from '@/components';
import { useHardwareBack } from '@/core/hardware-back';
import type { Failure } from '@/core/network/failure';
import { useAppSelector } from '@/core/store/hooks';
import { selectIsOnline } from '@/core/store/runtime';
import { themedStyles } from '@/core/theme/theme';
import { handOverPdf } from './links';
import type { PageViewProps } from './page-view-props';

// A page's own empty frames are `about:` addresses.
const LOADABLE = /^(https?|about):/i;

export function PageView({ url, onNavigate }: PageViewProps): ReactNode {
  const styles = useStyles();
  const view = useRef<WebView>(null);
  const [progress, setProgress] = useState(0);
  const [canGoBack, setCanGoBack] = useState(false);
  const failure: Failure = { kind: useAppSelector(selectIsOnline) ? 'broken' : 'offline' };
  useHardwareBack(canGoBack ? () => view.current?.goBack() : undefined);

  return (
    <>
      <ProgressBar progress={progress} visible={progress < 1} />
      <WebView
        ref={view}
        testID="page"
        source={{ uri: url }}
        // What this list leaves out is handed to other apps unasked, so the choice is made below.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={(request) => LOADABLE.test(request.url) && !handOverPdf(request.url)}
        allowsBackForwardNavigationGestures
        onLoadProgress={({ nativeEvent }) => setProgress(nativeEvent.progress)}
        onNavigationStateChange={(page) => {
          setCanGoBack(page.canGoBack);
          onNavigate(page.url);
        }}
        renderError={() => (
          <View style={[StyleSheet.absoluteFill, styles.cover]}>
            <LoadFailure error={failure} onRetry={() => view.current?.reload()} />
          </View>
        )}
      />
    </>
  );
}

const useStyles = themedStyles((palette) => ({ cover: { backgroundColor: palette.page } }));
