import type { Question } from '@kayoeru/contract/question';
import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import {
  ActionButton,
  BackHeader,
  Card,
  Column,
  Confirm,
  Loaded,
  OfflineNotice,
  Prompt,
  Row,
  Screen,
  Section,
  Text,
  Waiting,
} from '@/components';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { LinkedText } from './LinkedText';
import { QuestionState } from './QuestionState';
import { questionApi } from './repository';
import { TeacherByline } from './TeacherByline';

export function QuestionScreen(): ReactNode {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const mine = questionApi.useQuestionsQuery();
  return (
    <Screen header={<BackHeader title={t('title')} />} onRefresh={mine.refetch}>
      <OfflineNotice />
      <Loaded remote={mine}>
        {({ questions }) => {
          const question = questions.find((each) => each.id === id);
          if (question) return <Thread question={question} />;
          const action = { label: t('toQuestions'), onPress: () => router.dismissTo('/questions') };
          return mine.isFetching ? (
            <Waiting />
          ) : (
            <Prompt icon={SearchX} tint="grey" title={t('missing')} action={action} />
          );
        }}
      </Loaded>
    </Screen>
  );
}

function Thread({ question }: { question: Question }): ReactNode {
  const t = useText();
  const formats = useFormats();
  const { status, answer, answeredAt } = question;
  return (
    <>
      <Column gap="sm">
        <Row>
          <QuestionState status={status} />
          <Text variant="caption" tone="muted" grow>
            {formats.moment(question.createdAt)}
          </Text>
        </Row>
        <Text variant="title" role="heading" aria-level={2} selectable>
          {question.title}
        </Text>
        <Text variant="reading" selectable>
          {question.body}
        </Text>
      </Column>
      <Section title={t('answer')}>
        <Card quiet gap="md">
          <TeacherByline teacher={question.teacher}>
            <Text variant="caption" tone="muted">
              {answeredAt && formats.day(answeredAt)}
            </Text>
          </TeacherByline>
          {status === 'answered' ? <LinkedText>{answer ?? ''}</LinkedText> : <Text tone="muted">{t(status)}</Text>}
        </Card>
      </Section>
      {status === 'open' && <Withdrawal id={question.id} />}
    </>
  );
}

function Withdrawal({ id }: { id: string }): ReactNode {
  const t = useText();
  const [isAsking, setAsking] = useState(false);
  const [withdraw, { isLoading, isSuccess, error }] = questionApi.useWithdrawQuestionMutation();
  if (isSuccess) return null;
  return (
    <>
      <ActionButton kind="plain" label={t('withdraw')} onPress={() => setAsking(true)} />
      {isAsking && (
        <Confirm
          title={t('confirmTitle')}
          message={t('confirmMessage')}
          action={{ label: t('confirm'), onPress: () => void withdraw(id) }}
          busy={isLoading}
          error={error}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

const useText = defineTexts({
  title: { ja: '質問', en: 'Question' },
  missing: { ja: '質問が見つかりません', en: 'That question was not found' },
  toQuestions: { ja: '受験Q&Aへ', en: 'Go to Q&A' },
  answer: { ja: '先生の回答', en: "The teacher's answer" },
  open: { ja: '回答が届くまで、しばらくお待ちください。', en: 'The answer will appear here.' },
  withdrawn: { ja: 'この質問は取り下げられました。', en: 'This question was withdrawn.' },
  withdraw: { ja: '質問を取り下げる', en: 'Withdraw this question' },
  confirmTitle: { ja: '取り下げますか？', en: 'Withdraw the question?' },
  confirmMessage: {
    ja: '先生の受信箱から外れ、回答は届かなくなります。',
    en: "It leaves the teacher's inbox, and will not be answered.",
  },
  confirm: { ja: '取り下げる', en: 'Withdraw' },
});
