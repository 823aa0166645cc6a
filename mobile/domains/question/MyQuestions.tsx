import type { Question } from '@kayoeru/contract/question';
import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { Column, Prompt } from '@/components';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { QuestionCard } from './QuestionCard';

export function MyQuestions({ questions, onAsk }: { questions: Question[]; onAsk: () => void }): ReactNode {
  const t = useText();
  const { day, facts } = useFormats();
  if (questions.length === 0) {
    const action = { label: t('ask'), onPress: onAsk };
    return <Prompt icon={MessagesSquare} title={t('none')} message={t('private')} action={action} />;
  }
  return (
    <Column gap="sm">
      {questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          note={facts(question.teacher.alias, day(question.createdAt))}
          onPress={() => router.push({ pathname: '/questions/[id]', params: { id: question.id } })}
        />
      ))}
    </Column>
  );
}

const useText = defineTexts({
  none: { ja: 'まだ質問はありません', en: 'No questions yet' },
  private: {
    ja: '質問と回答は、ほかの利用者には表示されません。',
    en: 'Other parents never see your questions or their answers.',
  },
  ask: { ja: '先生を選ぶ', en: 'Pick a teacher' },
});
