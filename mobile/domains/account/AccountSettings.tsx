import AtSign from 'lucide-react-native/icons/at-sign';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { ListRow, RowGroup } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { useProfile } from '../profile/hooks';
import { ConfirmDeletion } from './ConfirmDeletion';
import { ConfirmSignOut } from './ConfirmSignOut';

export function AccountSettings(): ReactNode {
  const t = useText();
  const { email, role } = useProfile();
  const [asking, setAsking] = useState<'signOut' | 'delete'>();
  const cancel = (): void => setAsking(undefined);
  return (
    <>
      <RowGroup>
        <ListRow icon={AtSign} title={email} detail={t(role)} />
        <ListRow icon={LogOut} tint="grey" title={t('signOut')} onPress={() => setAsking('signOut')} />
        <ListRow icon={Trash} tint="rose" tone="danger" title={t('delete')} onPress={() => setAsking('delete')} />
      </RowGroup>
      {asking === 'signOut' && <ConfirmSignOut onCancel={cancel} />}
      {asking === 'delete' && <ConfirmDeletion onCancel={cancel} />}
    </>
  );
}

const useText = defineTexts({
  parent: { ja: '保護者としてログイン中', en: 'Signed in as a parent' },
  teacher: { ja: '先生としてログイン中', en: 'Signed in as a teacher' },
  signOut: { ja: 'ログアウト', en: 'Sign out' },
  delete: { ja: 'アカウントを削除', en: 'Delete account' },
});
