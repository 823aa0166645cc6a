import { MINUTES_TO_STATION } from '@kayoeru/contract/commute';
import type { SchoolDetail } from '@kayoeru/contract/school';
import { partition } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { RowGroup, Section, Text } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { useProfile } from '../profile/hooks';
import { FactRow } from './FactRow';
import { useFacts } from './facts';

export function FactTable({ schools }: { schools: readonly SchoolDetail[] }): ReactNode {
  const t = useText();
  const { schoolStartTime } = useProfile();
  const [known, unknown] = partition(useFacts(schools), ({ cells }) => cells.some(Boolean));
  const notes = [
    schools.some(({ commute, classStart }) => commute && !classStart) && t('usualStart', { time: schoolStartTime }),
    t('allowance', { count: MINUTES_TO_STATION }),
    unknown.length > 0 && t('unknown', { facts: unknown.map(({ title }) => title).join(t('comma')) }),
  ];
  return (
    <Section title={t('facts')}>
      <RowGroup role="table" aria-label={t('facts')}>
        {known.map((fact) => (
          <FactRow key={fact.title} {...fact} />
        ))}
      </RowGroup>
      <Text variant="caption" tone="muted">
        {notes.filter(Boolean).join('\n')}
      </Text>
    </Section>
  );
}

const useText = defineTexts({
  facts: { ja: '項目ごとの比較', en: 'Facts' },
  usualStart: {
    ja: '* 始業時刻が未登録のため、設定の {{time}} で計算しています。',
    en: '* Its start time is not known, so your usual {{time}} stands in.',
  },
  allowance: {
    ja: '家を出る時刻は、駅までの{{count}}分を含みます。',
    en: 'The time to leave home allows {{count}} minutes to the station.',
  },
  unknown: { ja: 'どの学校も未登録の項目：{{facts}}', en: 'Not listed for any of these schools: {{facts}}.' },
  comma: { ja: '、', en: ', ' },
});
