import { CODE_LIFETIME_MINUTES, SHORT_CODE_LENGTH, TypedCode } from '@kayoeru/contract/auth';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import {
  ActionButton,
  BackHeader,
  Column,
  FailureNotice,
  LinkButton,
  Row,
  Screen,
  Spinner,
  Text,
  TextField,
  Tile,
} from '@/components';
import { useSchemaForm } from '@/core/form';
import { defineTexts } from '@/core/text/texts';
import { showToast } from '@/core/toast';
import { useSignIn } from './hooks';
import type { SignInMail } from './mail';

export function CodeStep({ mail }: { mail: SignInMail }): ReactNode {
  const t = useText();
  const { signIn, isBusy, error } = useSignIn();
  const { control, handleSubmit } = useSchemaForm(TypedCode, { email: mail.email, code: '' });
  const submit = (): void => void handleSubmit(signIn)();

  async function resend(): Promise<void> {
    if (await mail.send(mail.email)) showToast({ message: t('resent') });
  }

  return (
    <Screen
      header={<BackHeader onBack={mail.startOver} />}
      footer={
        <>
          <FailureNotice error={error} />
          <ActionButton label={t('signIn')} busy={isBusy} onPress={submit} />
        </>
      }
    >
      <Tile face={MailCheck} scale="large" />
      <Column gap="sm">
        <Text variant="display" role="heading" aria-level={1}>
          {t('title')}
        </Text>
        <Text bold>{mail.email}</Text>
        <Text tone="muted">{t('instruction', { minutes: CODE_LIFETIME_MINUTES })}</Text>
      </Column>
      <TextField
        control={control}
        name="code"
        label={t('code', { length: SHORT_CODE_LENGTH })}
        // The keyboard for addresses is the Latin one, on a Japanese phone too.
        inputMode="email"
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Column>
        <Text variant="small" tone="muted">
          {t('missing')}
        </Text>
        <Row gap="md">
          <LinkButton label={t('resend')} onPress={() => void resend()} />
          {mail.isSending && <Spinner />}
        </Row>
        <FailureNotice error={mail.error} />
      </Column>
    </Screen>
  );
}

const useText = defineTexts({
  title: { ja: 'メールを送りました', en: 'Check your mail' },
  instruction: {
    ja: '{{minutes}}分以内にメールのリンクを開くか、届いたコードを入力してください。',
    en: 'Open the link in the mail, or type its code here, within {{minutes}} minutes.',
  },
  code: { ja: 'コード（{{length}}文字）', en: 'Code ({{length}} characters)' },
  signIn: { ja: 'ログイン', en: 'Sign in' },
  missing: { ja: '届かないときは、迷惑メールフォルダもご確認ください。', en: 'No mail? Look in your spam folder too.' },
  resend: { ja: 'メールを再送する', en: 'Send another mail' },
  resent: { ja: 'メールを再送しました', en: 'Another mail is on its way' },
});
