import { CONTACT_CATEGORIES, CONTACT_LENGTH, ContactMessage } from '@kayoeru/contract/contact';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import {
  ActionButton,
  BackHeader,
  FailureNotice,
  Prompt,
  Screen,
  Segmented,
  TextField,
  goBack,
  optionsOf,
} from '@/components';
import { useDraftForm } from '@/core/draft';
import { useRemembered } from '@/core/store/remembered';
import { useCommonText } from '@/core/text/common';
import { defineTexts } from '@/core/text/texts';
import { EMAIL_KEYBOARD } from '../auth/email-keyboard';
import { useProfile } from '../profile/hooks';
import { contactApi, contactDraft } from './repository';

export function ContactScreen(): ReactNode {
  const t = useText();
  const common = useCommonText();
  const { email } = useProfile();
  const [draft, setDraft] = useRemembered(contactDraft);
  const blank: ContactMessage = { category: 'opinion', body: '', replyEmail: email };
  const { control, handleSubmit } = useDraftForm(ContactMessage, draft ?? blank, setDraft);
  const { value: category, onChange: setCategory } = useController({ control, name: 'category' }).field;
  const [sendMessage, { isLoading, isSuccess, error }] = contactApi.useSendContactMessageMutation();

  async function send(message: ContactMessage): Promise<void> {
    if ((await sendMessage(message)).data) setDraft(null);
  }

  const header = <BackHeader title={t('title')} />;
  if (isSuccess) {
    const action = { label: common('done'), onPress: goBack };
    return (
      <Screen header={header}>
        <Prompt icon={MailCheck} tint="green" title={t('sent')} message={t('thanks')} action={action} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          <FailureNotice error={error} />
          <ActionButton label={t('send')} busy={isLoading} onPress={() => void handleSubmit(send)()} />
        </>
      }
    >
      <Segmented
        label={t('category')}
        options={optionsOf(CONTACT_CATEGORIES, t)}
        value={category}
        onChange={setCategory}
      />
      <TextField
        control={control}
        name="body"
        label={t('message')}
        placeholder={t(`${category}Hint`)}
        limit={CONTACT_LENGTH}
        lines={8}
      />
      <TextField {...EMAIL_KEYBOARD} control={control} name="replyEmail" label={t('replyEmail')} />
    </Screen>
  );
}

const useText = defineTexts({
  title: { ja: 'お問い合わせ', en: 'Contact us' },
  category: { ja: '種類', en: 'Category' },
  opinion: { ja: 'ご意見', en: 'Opinion' },
  request: { ja: 'ご要望', en: 'Request' },
  bug: { ja: '不具合', en: 'Bug report' },
  opinionHint: { ja: '使ってみて感じたことをお聞かせください', en: 'Tell us what you think' },
  requestHint: { ja: 'ほしい機能や、載せてほしい学校など', en: 'A feature or a school that you miss' },
  bugHint: {
    ja: 'どの画面で、何をしたら、どうなりましたか',
    en: 'Where were you, what did you do, and what happened?',
  },
  message: { ja: '内容', en: 'Message' },
  replyEmail: { ja: '返信先のメールアドレス', en: 'Reply address' },
  send: { ja: '送信する', en: 'Send' },
  sent: { ja: '送信しました', en: 'Message sent' },
  thanks: {
    ja: 'ありがとうございます。必要に応じて、メールでお返事します。',
    en: 'Thank you. If it needs a reply, we will write by e-mail.',
  },
});
