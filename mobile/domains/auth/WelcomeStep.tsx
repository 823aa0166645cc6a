import { MailRequest } from '@kayoeru/contract/auth';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, Column, FailureNotice, LinkButton, Notice, Row, Screen, Text, TextField } from '@/components';
import { useSchemaForm } from '@/core/form';
import { selectWaitingEdits } from '@/core/offline/outbox';
import { languageChosen } from '@/core/store/device';
import { useAppDispatch, useAppSelector } from '@/core/store/hooks';
import { selectHasExpired } from '@/core/store/session';
import { useCommonText } from '@/core/text/common';
import { defineTexts, useLanguage } from '@/core/text/texts';
import { gutter, space } from '@/tokens';
import { LANGUAGE_NAMES } from '../profile/language';
import { EMAIL_KEYBOARD } from './email-keyboard';
import { GoogleButton } from './GoogleButton';
import type { SignInMail } from './mail';
import { Mark } from './Mark';
import { ReachPicture } from './ReachPicture';

export function WelcomeStep({ mail }: { mail: SignInMail }): ReactNode {
  const t = useText();
  const hasExpired = useAppSelector(selectHasExpired);
  const hasWaitingEdits = useAppSelector(selectWaitingEdits).length > 0;
  return (
    <Screen header={<Masthead />} footer={<SignInForm mail={mail} />}>
      {hasExpired && <Notice tint="amber" message={t(hasWaitingEdits ? 'expiredWithEdits' : 'expired')} />}
      <Column gap="sm">
        <Text variant="display" role="heading" aria-level={1}>
          {t('headline')}
        </Text>
        <Text tone="muted">{t('promise')}</Text>
      </Column>
      <ReachPicture />
    </Screen>
  );
}

function Masthead(): ReactNode {
  const common = useCommonText();
  const dispatch = useAppDispatch();
  const other = useLanguage() === 'ja' ? 'en' : 'ja';
  return (
    <Row style={styles.masthead}>
      <Mark scale="small" />
      <Text variant="title" grow>
        {common('appName')}
      </Text>
      <LinkButton
        icon={Languages}
        tone="muted"
        label={LANGUAGE_NAMES[other]}
        onPress={() => dispatch(languageChosen(other))}
      />
    </Row>
  );
}

function SignInForm({ mail }: { mail: SignInMail }): ReactNode {
  const t = useText();
  const { control, handleSubmit } = useSchemaForm(MailRequest, { email: mail.email });
  const submit = (): void => void handleSubmit(({ email }) => mail.send(email))();
  return (
    <>
      <TextField
        {...EMAIL_KEYBOARD}
        control={control}
        name="email"
        label={t('email')}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <FailureNotice error={mail.error} />
      <ActionButton label={t('send')} busy={mail.isSending} onPress={submit} />
      <GoogleButton />
      <Text variant="caption" tone="muted" align="center">
        {t('newcomers')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ masthead: { paddingHorizontal: gutter, paddingVertical: space.md } });

const useText = defineTexts({
  headline: { ja: '毎日かよえる学校が、\nひと目でわかる。', en: 'Find the schools\nwithin daily reach.' },
  promise: {
    ja: '通学時間でさがす、首都圏の中学受験。\n説明会の予約も逃しません。',
    en: 'Compare junior high schools around Tokyo by the real commute, and never miss a booking.',
  },
  email: { ja: 'メールアドレス', en: 'E-mail address' },
  send: { ja: 'メールで続ける', en: 'Continue with e-mail' },
  newcomers: { ja: 'はじめての方もこちらから。パスワードは不要です', en: 'New or returning, you need no password.' },
  expired: {
    ja: 'ログインの有効期限が切れました。もう一度ログインしてください。',
    en: 'Your sign-in has expired. Please sign in again.',
  },
  expiredWithEdits: {
    ja: 'ログインの有効期限が切れました。同じメールアドレスでログインすると、未送信の変更が保存されます。',
    en: 'Your sign-in has expired. Sign in with the same address, and your waiting changes will be saved.',
  },
});
