import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import type { Remote } from '@/core/network/api';
import { asFailure, useFailureText } from '@/core/network/failure';
import { useCommonText } from '@/core/text/common';
import { FailureNotice } from './Notice';
import { Prompt } from './Prompt';
import { Waiting } from './Waiting';

interface Props<Data> {
  remote: Remote<Data>;
  /** How many rows to outline while it loads. */
  rows?: number;
  /** For one section among others, where a failure takes a line and not the page. */
  brief?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows what a query has, even if refreshing it failed. With nothing to show, it waits or says why. */
export function Loaded<Data>({ remote, rows, brief, children }: Props<Data>): ReactNode {
  if (remote.data !== undefined) return children(remote.data);
  if (!remote.error || remote.isFetching) return <Waiting rows={rows} />;
  const Failure = brief ? FailureNotice : LoadFailure;
  return <Failure error={remote.error} onRetry={remote.refetch} />;
}

export function LoadFailure({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const common = useCommonText();
  const describe = useFailureText();
  const isOffline = asFailure(error).kind === 'offline';
  return (
    <Prompt
      icon={isOffline ? WifiOff : CircleAlert}
      tint={isOffline ? 'grey' : 'rose'}
      title={common(isOffline ? 'noConnection' : 'loadFailed')}
      message={describe(error)}
      action={{ label: common('retry'), onPress: () => void onRetry() }}
    />
  );
}
