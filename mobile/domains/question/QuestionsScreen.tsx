import { type ReactNode, useState } from 'react';
import { BackHeader, FailureNotice, Loaded, Screen, Segmented, optionsOf } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { MyQuestions } from './MyQuestions';
import { questionApi } from './repository';
import { TeacherList } from './TeacherList';

const VIEWS = ['teachers', 'mine'] as const;

export function QuestionsScreen(): ReactNode {
  const t = useText();
  const [view, setView] = useState<(typeof VIEWS)[number]>('teachers');
  const teachers = questionApi.useTeachersQuery();
  const mine = questionApi.useQuestionsQuery();
  const shown = view === 'teachers' ? teachers : mine;
  return (
    <Screen header={<BackHeader title={t('title')} />} onRefresh={shown.refetch}>
      <Segmented label={t('title')} options={optionsOf(VIEWS, t)} value={view} onChange={setView} />
      {shown.data && <FailureNotice error={shown.error} />}
      {view === 'teachers' ? (
        <Loaded remote={teachers}>{(list) => <TeacherList {...list} onAsked={() => setView('mine')} />}</Loaded>
      ) : (
        <Loaded remote={mine}>{(list) => <MyQuestions {...list} onAsk={() => setView('teachers')} />}</Loaded>
      )}
    </Screen>
  );
}

const useText = defineTexts({
  title: { ja: '受験Q&A', en: 'Exam Q&A' },
  teachers: { ja: '先生に質問する', en: 'Ask a teacher' },
  mine: { ja: '自分の質問', en: 'My questions' },
});
