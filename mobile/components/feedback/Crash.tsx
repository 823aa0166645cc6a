import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useCommonText } from '@/core/text/common';
import { Screen } from '../layout/Screen';
import { Prompt } from './Prompt';

/** Stands in for a screen that threw. */
export function Crash({ retry }: ErrorBoundaryProps): ReactNode {
  const common = useCommonText();
  return (
    <Screen>
      <Prompt
        icon={CircleAlert}
        tint="rose"
        title={common('crashed')}
        message={common('failed')}
        action={{ label: common('retry'), onPress: () => void retry() }}
      />
    </Screen>
  );
}
