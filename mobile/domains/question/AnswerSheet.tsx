import { ANSWER_LENGTH, AnswerForm, type Question } from '@kayoeru/contract/question';
import { omit } from 'es-toolkit/object';
import type { ReactNode } from 'react';
import { ActionButton, Card, FailureNotice, Sheet, Text, TextField } from '@/components';
import { useDraftForm } from '@/core/draft';
import { useRemembered } from '@/core/store/remembered';
import { defineTexts } from '@/core/text/texts';
import { showToast } from '@/core/toast';
import { answerDrafts, questionApi } from './repository';

export function AnswerSheet({ question, onClose }: { question: Question; onClose: () => void }): ReactNode {
  const t = useText();
  const { id } = question;
  const [drafts, setDrafts] = useRemembered(answerDrafts);
  const { control, handleSubmit } = useDraftForm(AnswerForm, { answer: drafts[id] ?? '' }, ({ answer }) =>
    setDrafts({ ...drafts, [id]: answer }),
  );
  const [answerQuestion, { isLoading, error }] = questionApi.useAnswerQuestionMutation();

  async function send({ answer }: AnswerForm): Promise<void> {
    if (!(await answerQuestion({ id, answer })).data) return;
    setDrafts(omit(drafts, [id]));
    showToast({ message: t('sent') });
    onClose();
  }

  return (
    <Sheet
      title={t('title')}
      onClose={onClose}
      footer={
        <>
          <FailureNotice error={error} />
          <ActionButton label={t('send')} busy={isLoading} onPress={() => void handleSubmit(send)()} />
        </>
      }
    >
      <Card quiet gap="xs">
        <Text bold selectable>
          {question.title}
        </Text>
        <Text selectable>{question.body}</Text>
      </Card>
      <TextField
        control={control}
        name="answer"
        label={t('answer', { min: ANSWER_LENGTH.min })}
        placeholder={t('advice')}
        limit={ANSWER_LENGTH}
        lines={9}
      />
    </Sheet>
  );
}

const useText = defineTexts({
  title: { ja: '回答する', en: 'Answer' },
  answer: { ja: '回答（{{min}}文字以上）', en: 'Your answer ({{min}} characters or more)' },
  advice: {
    ja: 'URLはリンクになります。送ったあとは変更できません。',
    en: 'Web addresses become links. An answer cannot be changed once it is sent.',
  },
  send: { ja: '回答を送る', en: 'Send answer' },
  sent: { ja: '回答を送りました', en: 'Your answer has been sent' },
});
