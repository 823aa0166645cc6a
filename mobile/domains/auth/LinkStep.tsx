import { SIGN_IN_PATH } from '@kayoeru/contract/auth';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ActionButton, BackHeader, Column, FailureNotice, Notice, Screen, Text } from '@/components';
import { asFailure } from '@/core/network/failure';
import { selectWaitingEdits } from '@/core/offline/outbox';
import { useAppSelector } from '@/core/store/hooks';
import { defineTexts } from '@/core/text/texts';
import { profileApi } from '../profile/repository';
import { useSignIn } from './hooks';
import { Mark } from './Mark';

/** Mail scanners open links too, so the code is used up only by a tap. */
export function LinkStep({ code, onLeave }: { code: string; onLeave: () => void }): ReactNode {
  const t = useText();
  const { signIn, isBusy, error } = useSignIn();
  const failure = asFailure(error);
  const isSpent = failure.kind === 'refused' && failure.status === 400;
  const isWeb = Platform.OS === 'web';
  const openInApp = (): void => void openURL(`kayoeru:/${SIGN_IN_PATH}?code=${encodeURIComponent(code)}`);

  const actions = isSpent ? (
    <ActionButton label={t('startOver')} onPress={onLeave} />
  ) : (
    <>
      <AccountNotice />
      <ActionButton label={t('signIn')} busy={isBusy} onPress={() => void signIn({ code })} />
      {isWeb && <ActionButton kind="soft" label={t('openInApp')} onPress={openInApp} />}
    </>
  );
  return (
    <Screen
      header={<BackHeader onBack={onLeave} />}
      footer={
        <>
          <FailureNotice error={error} />
          {actions}
        </>
      }
    >
      <Column grow gap="lg" align="center" justify="center">
        <Mark scale="large" />
        <Text variant="display" role="heading" aria-level={1} align="center">
          {t('title')}
        </Text>
        {isWeb && !isSpent && (
          <Text tone="muted" align="center">
            {t('choose')}
          </Text>
        )}
      </Column>
    </Screen>
  );
}

function AccountNotice(): ReactNode {
  const t = useText();
  const { data: profile } = profileApi.endpoints.profile.useQueryState();
  const hasWaitingEdits = useAppSelector(selectWaitingEdits).length > 0;
  if (!profile) return null;
  return <Notice tint="amber" message={t(hasWaitingEdits ? 'switchLoses' : 'switch', { email: profile.email })} />;
}

const useText = defineTexts({
  title: { ja: 'かよえるにログイン', en: 'Sign in to Kayoeru' },
  choose: {
    ja: 'このままブラウザでログインできます。\nアプリで開くこともできます。',
    en: 'Sign in here in the browser,\nor open the app if you have it.',
  },
  signIn: { ja: 'ログイン', en: 'Sign in' },
  openInApp: { ja: 'アプリで開く', en: 'Open in the app' },
  startOver: { ja: '最初の画面に戻る', en: 'Start again' },
  switch: {
    ja: 'この端末は {{email}} で使用中です。別のアドレスのリンクなら、アカウントが切り替わります。',
    en: 'This device is used by {{email}}. A link for another address switches accounts.',
  },
  switchLoses: {
    ja: '{{email}} の未送信の変更があります。別のアドレスのリンクでログインすると、その変更は失われます。',
    en: 'Changes by {{email}} have not been sent yet. A link for another address discards them.',
  },
});
