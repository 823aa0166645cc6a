import Bell from 'lucide-react-native/icons/bell';
import Heart from 'lucide-react-native/icons/heart';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Card, Confirm, Fact, Notice } from '@/components';
import { useAppDispatch } from '@/core/store/hooks';
import { signedOut } from '@/core/store/session';
import { defineTexts } from '@/core/text/texts';
import { showToast } from '@/core/toast';
import { useProfile } from '../profile/hooks';
import { accountApi } from './repository';

export function ConfirmDeletion({ onCancel }: { onCancel: () => void }): ReactNode {
  const t = useText();
  const dispatch = useAppDispatch();
  const { role } = useProfile();
  const [deleteAccount, { isLoading, error }] = accountApi.useDeleteAccountMutation();

  async function confirm(): Promise<void> {
    if (!(await deleteAccount()).data) return;
    dispatch(signedOut());
    showToast({ message: t('deleted') });
  }

  return (
    <Confirm
      title={t('title')}
      message={t('message')}
      action={{ label: t('delete'), onPress: () => void confirm() }}
      busy={isLoading}
      error={error}
      onCancel={onCancel}
    >
      <Card quiet gap="sm">
        <Fact icon={UserRound}>{t('profile')}</Fact>
        <Fact icon={Heart}>{t('favorites')}</Fact>
        <Fact icon={Bell}>{t('events')}</Fact>
        <Fact icon={MessagesSquare}>{t('messages')}</Fact>
        <Fact icon={Smartphone}>{t('devices')}</Fact>
      </Card>
      {role === 'teacher' && <Notice tint="amber" message={t('teacher')} />}
    </Confirm>
  );
}

const useText = defineTexts({
  title: { ja: 'アカウントの削除', en: 'Delete your account?' },
  message: {
    ja: '次の内容をすべて削除します。元には戻せません。',
    en: 'All of this is deleted, and cannot be brought back.',
  },
  profile: { ja: 'メールアドレス、最寄り駅などの設定', en: 'Your address, home station and settings' },
  favorites: { ja: 'お気に入りとメモ', en: 'Favourites and memos' },
  events: { ja: '保存したイベントと通知', en: 'Saved events and notifications' },
  messages: { ja: '質問とその回答、お問い合わせ', en: 'Your questions and contact messages' },
  devices: { ja: 'すべての端末のログイン', en: 'Sign-ins on all your devices' },
  teacher: {
    ja: '回答待ちの質問は取り下げになります。これまでの回答は、質問した方の手元に残ります。',
    en: 'Questions that await your answer are withdrawn. Those who asked keep the answers that you gave.',
  },
  delete: { ja: '完全に削除する', en: 'Delete for good' },
  deleted: { ja: 'アカウントを削除しました', en: 'Your account has been deleted' },
});
