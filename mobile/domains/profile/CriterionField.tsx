import { SCORE_SCALES, SEXES } from '@kayoeru/contract/exam';
import { type Profile, START_TIMES } from '@kayoeru/contract/profile';
import type { ReactNode } from 'react';
import { Column, type OneOf, Segmented, Select, Text, optionsOf } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { useScaleName } from '../school/vocabulary';
import { useChildSexName, useFieldName } from './vocabulary';

/** What scores and commutes depend on, besides the home station. */
export const CRITERIA = ['scoreScale', 'schoolStartTime', 'childSex'] as const;
export type Criterion = (typeof CRITERIA)[number];
export type Criteria = Pick<Profile, Criterion>;

interface Props {
  name: Criterion;
  criteria: Criteria;
  onChange: (criteria: Criteria) => void;
}

/** The control for one criterion, over a line that says what it does. */
export function CriterionField({ name, criteria, onChange }: Props): ReactNode {
  const fieldName = useFieldName();
  const scaleName = useScaleName();
  const sexName = useChildSexName();
  const hint = useHint();

  function bind<Name extends Criterion>(key: Name): Omit<OneOf<Criteria[Name]>, 'options'> {
    return {
      label: fieldName(key),
      value: criteria[key],
      onChange: (value) => onChange({ ...criteria, [key]: value }),
    };
  }

  return (
    <Column gap="sm">
      {name === 'scoreScale' && <Select {...bind(name)} options={optionsOf(SCORE_SCALES, scaleName)} />}
      {name === 'schoolStartTime' && <Select {...bind(name)} options={optionsOf(START_TIMES, String)} />}
      {name === 'childSex' && (
        <Segmented {...bind(name)} options={optionsOf([...SEXES, null], (sex) => sexName(sex ?? 'unset'))} />
      )}
      <Text variant="small" tone="muted">
        {hint(name)}
      </Text>
    </Column>
  );
}

const useHint = defineTexts({
  scoreScale: {
    ja: 'お通いの塾や、よく受ける模試に合わせて選びます。',
    en: 'Choose the one that your cram school or mock exams use.',
  },
  schoolStartTime: {
    ja: '始業時刻がわからない学校は、この時刻に間に合う電車で通学時間を計算します。',
    en: "Where a school's own start time is unknown, the commute is timed to arrive by this.",
  },
  childSex: {
    ja: '任意です。男女別の偏差値の表示と、男子校・女子校の絞り込みに使います。',
    en: "Optional. It picks the boys' or girls' scores, and presets the filter for single-sex schools.",
  },
});
