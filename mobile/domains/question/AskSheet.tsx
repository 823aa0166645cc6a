import { BODY_LENGTH, QuestionForm, TITLE_LENGTH, type Teacher } from '@kayoeru/contract/question';
import type { ReactNode } from 'react';
import { ActionButton, Column, FailureNotice, Sheet, TextField } from '@/components';
import { useDraftForm } from '@/core/draft';
import { useRemembered } from '@/core/store/remembered';
import { defineTexts } from '@/core/text/texts';
import { showToast } from '@/core/toast';
import { questionApi, questionDraft } from './repository';
import { TeacherByline } from './TeacherByline';

interface Props {
  teacher: Teacher;
  onAsked: () => void;
  onClose: () => void;
}

export function AskSheet({ teacher, onAsked, onClose }: Props): ReactNode {
  const t = useText();
  const [draft, setDraft] = useRemembered(questionDraft);
  const { control, handleSubmit } = useDraftForm(QuestionForm, draft ?? { title: '', body: '' }, setDraft);
  const [ask, { isLoading, error }] = questionApi.useAskQuestionMutation();

  async function send(question: QuestionForm): Promise<void> {
    if (!(await ask({ ...question, teacherId: teacher.id })).data) return;
    setDraft(null);
    showToast({ message: t('sent') });
    onAsked();
  }

  return (
    <Sheet
      title={t('heading')}
      onClose={onClose}
      footer={
        <>
          <FailureNotice error={error} />
          <ActionButton label={t('send')} busy={isLoading} onPress={() => void handleSubmit(send)()} />
        </>
      }
    >
      <TeacherByline teacher={teacher} />
      <Column gap="sm">
        <TextField control={control} name="title" label={t('title')} placeholder={t('example')} limit={TITLE_LENGTH} />
        <TextField
          control={control}
          name="body"
          label={t('body', { min: BODY_LENGTH.min })}
          placeholder={t('advice')}
          limit={BODY_LENGTH}
          lines={7}
        />
      </Column>
    </Sheet>
  );
}

const useText = defineTexts({
  heading: { ja: '質問する', en: 'Ask a question' },
  title: { ja: 'タイトル', en: 'Title' },
  example: { ja: '例：過去問はいつから始める？', en: 'When to start past papers?' },
  body: { ja: '質問の内容（{{min}}文字以上）', en: 'Your question ({{min}} characters or more)' },
  advice: {
    ja: '学年やいまの状況も添えてください。お名前や連絡先は書かないでください。',
    en: "It helps to give your child's year and how things stand. Leave out names and contact details.",
  },
  send: { ja: '質問を送る', en: 'Send question' },
  sent: { ja: '質問を送りました', en: 'Your question has been sent' },
});
