import type { ReactNode } from 'react';
import { useCommonText } from '@/core/text/common';
import { ActionButton } from '../buttons/ActionButton';
import type { Action } from '../buttons/Touchable';
import { Sheet } from '../layout/Sheet';
import { Text } from '../text/Text';
import { FailureNotice } from './Notice';

interface Props {
  title: string;
  message: string;
  action: Action;
  busy?: boolean;
  error?: unknown;
  onCancel: () => void;
  children?: ReactNode;
}

/** Asks before something that cannot be undone. It is open while it is rendered. */
export function Confirm({ title, message, action, busy, error, onCancel, children }: Props): ReactNode {
  const common = useCommonText();
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <ActionButton kind="danger" busy={busy} {...action} />
          <ActionButton kind="plain" label={common('cancel')} onPress={onCancel} />
        </>
      }
    >
      <Text>{message}</Text>
      {children}
      <FailureNotice error={error} />
    </Sheet>
  );
}
