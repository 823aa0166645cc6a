import type { Teacher } from '@kayoeru/contract/question';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Notice, Prompt, Text, Touchable } from '@/components';
import { useRemembered } from '@/core/store/remembered';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { space } from '@/tokens';
import { AskSheet } from './AskSheet';
import { questionDraft } from './repository';
import { TeacherByline } from './TeacherByline';

export function TeacherList({ teachers, onAsked }: { teachers: Teacher[]; onAsked: () => void }): ReactNode {
  const t = useText();
  const [chosen, setChosen] = useState<Teacher>();
  const [draft] = useRemembered(questionDraft);
  const hasDraft = !chosen && Boolean(draft?.title || draft?.body);

  if (teachers.length === 0) return <Prompt icon={GraduationCap} title={t('none')} message={t('later')} />;
  return (
    <Column gap="md">
      <Text variant="small" tone="muted">
        {t('lead')}
      </Text>
      {hasDraft && <Notice tint="blue" icon={PenLine} message={t('draft')} />}
      <Column gap="sm">
        {teachers.map((teacher) => (
          <TeacherCard key={teacher.id} teacher={teacher} onPress={() => setChosen(teacher)} />
        ))}
      </Column>
      {chosen && <AskSheet teacher={chosen} onAsked={onAsked} onClose={() => setChosen(undefined)} />}
    </Column>
  );
}

function TeacherCard({ teacher, onPress }: { teacher: Teacher; onPress: () => void }): ReactNode {
  const t = useText();
  const { facts } = useFormats();
  const { alias, subjects, remaining: count } = teacher;
  const isFull = count === 0;
  return (
    <Card padding="none" quiet={isFull}>
      <Touchable
        aria-label={facts(alias, ...subjects, t('accepts', { count }))}
        disabled={isFull}
        onPress={onPress}
        style={styles.card}
      >
        <TeacherByline teacher={teacher} dimmed={isFull}>
          <Column align="flex-end">
            <Text variant="figure" tone={isFull ? 'muted' : 'accent'}>
              {count}
            </Text>
            <Text variant="caption" tone="muted">
              {t(isFull ? 'full' : 'places', { count })}
            </Text>
          </Column>
        </TeacherByline>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md } });

const useText = defineTexts({
  lead: {
    ja: '勉強や志望校選びの悩みを、先生に匿名で相談できます。',
    en: 'Ask about studying or choosing a school. The teacher does not see who you are.',
  },
  draft: {
    ja: '書きかけの質問があります。先生を選ぶと続きを書けます。',
    en: 'You have a draft. Pick a teacher to go on with it.',
  },
  accepts: { ja: '残り{{count}}枠', en: '{{count}} places left', enOne: '1 place left' },
  places: { ja: '残り枠', en: 'places left', enOne: 'place left' },
  full: { ja: '受付停止中', en: 'not accepting' },
  none: { ja: '質問できる先生がまだいません', en: 'No teachers yet' },
  later: { ja: '先生が加わると、ここに表示されます。', en: 'Teachers appear here as they join.' },
});
