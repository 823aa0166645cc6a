import type { Inbox, Question } from '@kayoeru/contract/question';
import { MINUTE_MS } from '@kayoeru/contract/time';
import InboxIcon from 'lucide-react-native/icons/inbox';
import { type ReactNode, useState } from 'react';
import { BackHeader, FailureNotice, FigureStrip, Loaded, Prompt, Screen, Section } from '@/components';
import { useNow } from '@/core/now';
import { useRemembered } from '@/core/store/remembered';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { AnswerSheet } from './AnswerSheet';
import { CapacitySheet } from './CapacitySheet';
import { QuestionCard } from './QuestionCard';
import { answerDrafts, questionApi } from './repository';

export function InboxScreen(): ReactNode {
  const t = useText();
  const inbox = questionApi.useInboxQuery(undefined, { pollingInterval: MINUTE_MS, skipPollingIfUnfocused: true });
  const [answering, setAnswering] = useState<Question>();
  return (
    <Screen header={<BackHeader title={t('title')} subtitle={inbox.data?.teacher.alias} />} onRefresh={inbox.refetch}>
      <Loaded remote={inbox}>
        {({ teacher, questions }) => (
          <>
            <FailureNotice error={inbox.error} />
            <Places teacher={teacher} />
            <OpenQuestions questions={questions} onPick={setAnswering} />
          </>
        )}
      </Loaded>
      {answering && <AnswerSheet question={answering} onClose={() => setAnswering(undefined)} />}
    </Screen>
  );
}

function Places({ teacher }: Pick<Inbox, 'teacher'>): ReactNode {
  const t = useText();
  const [isEditing, setEditing] = useState(false);
  const counts = ['openCount', 'remaining', 'capacity'] as const;
  return (
    <Section title={t('places')} action={{ label: t('change'), onPress: () => setEditing(true) }}>
      <FigureStrip figures={counts.map((count) => ({ label: t(count), value: String(teacher[count]) }))} />
      {isEditing && <CapacitySheet current={teacher.capacity} onClose={() => setEditing(false)} />}
    </Section>
  );
}

function OpenQuestions({
  questions,
  onPick,
}: {
  questions: Question[];
  onPick: (question: Question) => void;
}): ReactNode {
  const t = useText();
  const now = useNow();
  const { ago, facts } = useFormats();
  const [drafts] = useRemembered(answerDrafts);
  if (questions.length === 0) return <Prompt icon={InboxIcon} tint="green" title={t('none')} message={t('later')} />;
  return (
    <Section title={t('open')}>
      {questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          note={facts(ago(question.createdAt, now), drafts[question.id] && t('draft'))}
          onPress={() => onPick(question)}
        />
      ))}
    </Section>
  );
}

const useText = defineTexts({
  title: { ja: '先生の受信箱', en: 'Teacher inbox' },
  places: { ja: '受付状況', en: 'Your places' },
  change: { ja: '上限を変更', en: 'Change capacity' },
  openCount: { ja: '回答待ち', en: 'Open' },
  remaining: { ja: '残り枠', en: 'Left' },
  capacity: { ja: '受付の上限', en: 'Capacity' },
  open: { ja: '届いている質問', en: 'Waiting for you' },
  draft: { ja: '下書きあり', en: 'draft kept' },
  none: { ja: '回答待ちの質問はありません', en: 'No open questions' },
  later: { ja: '新しい質問が届くと、ここに表示されます。', en: 'New questions appear here.' },
});
