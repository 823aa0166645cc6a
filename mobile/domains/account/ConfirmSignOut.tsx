import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Confirm, Notice } from '@/components';
import { selectWaitingEdits } from '@/core/offline/outbox';
import { useAppSelector } from '@/core/store/hooks';
import { defineTexts } from '@/core/text/texts';
import { useSignOut } from '../auth/hooks';

export function ConfirmSignOut({ onCancel }: { onCancel: () => void }): ReactNode {
  const t = useText();
  const signOut = useSignOut();
  const count = useAppSelector(selectWaitingEdits).length;
  const action = { label: t(count > 0 ? 'discard' : 'signOut'), onPress: signOut };
  return (
    <Confirm title={t('title')} message={t('message')} action={action} onCancel={onCancel}>
      {count > 0 && <Notice tint="amber" icon={TriangleAlert} message={t('waiting', { count })} />}
    </Confirm>
  );
}

const useText = defineTexts({
  title: { ja: 'ログアウトしますか？', en: 'Sign out?' },
  message: {
    ja: 'この端末に保存した内容と下書きを消去します。お気に入りやメモは、もう一度ログインすると戻ります。',
    en: 'This clears the device, drafts included. Your favourites and memos come back when you sign in again.',
  },
  waiting: {
    ja: '未送信の変更が{{count}}件あり、いまログアウトすると失われます。接続すると自動で送信されます。',
    en: '{{count}} changes have not been sent, and will be lost. Connect first to keep them.',
    enOne: '1 change has not been sent, and will be lost. Connect first to keep it.',
  },
  signOut: { ja: 'ログアウト', en: 'Sign out' },
  discard: { ja: '変更を破棄してログアウト', en: 'Discard and sign out' },
});
