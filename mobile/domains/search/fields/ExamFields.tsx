import { EXAM_SUBJECTS, SCORE_SCALES } from '@kayoeru/contract/exam';
import { difference, intersection, isSubset, union } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { type ReactNode, memo } from 'react';
import { ChooseAny, ChooseOne, LinkButton, Row, Select, Text, optionsOf } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { useProfile } from '../../profile/hooks';
import { useScaleName, useSubjectsName } from '../../school/vocabulary';
import { useExamDateName, useLimitText } from '../filter-words';
import { useSearchResults } from '../hooks';
import type { FieldProps } from './field-props';
import { LimitSlider } from './LimitSlider';

const SCORES = { min: 25, max: 80, step: 1 };

/** A bound that is moved past the other takes it along. */
export function ScoreField({ query: { scale, minScore, maxScore }, change }: FieldProps): ReactNode {
  const t = useText();
  const limit = useLimitText();
  const scaleName = useScaleName();
  const { scoreScale } = useProfile();
  return (
    <>
      <Select
        label={t('scale')}
        options={optionsOf(SCORE_SCALES, scaleName)}
        value={scale ?? scoreScale}
        onChange={(chosen) => change({ scale: chosen })}
      />
      <LimitSlider
        label={t('minimum')}
        range={SCORES}
        bound="lower"
        value={minScore}
        describe={(min) => limit('atLeast', { min })}
        onChange={(min) => change({ minScore: min, maxScore: maxScore && Math.max(maxScore, min ?? 0) })}
      />
      <LimitSlider
        label={t('maximum')}
        range={SCORES}
        bound="upper"
        value={maxScore}
        describe={(max) => limit('atMost', { max })}
        onChange={(max) => change({ maxScore: max, minScore: minScore && Math.min(minScore, max ?? Infinity) })}
      />
    </>
  );
}

export function ExamDatesField({ name, query, change }: FieldProps): ReactNode {
  const t = useText();
  const { data } = useSearchResults(query);
  const chosen = query.examDates ?? [];
  // A day of a past season stays on offer for as long as it is chosen, so that it can be taken off.
  const offered = union(data?.examDates ?? [], chosen);
  if (data && offered.length === 0) {
    return (
      <Text variant="small" tone="muted">
        {t('noDates')}
      </Text>
    );
  }
  return <ExamDates name={name} offered={offered} chosen={chosen} change={change} />;
}

type DatesProps = Omit<FieldProps, 'query'> & Record<'offered' | 'chosen', string[]>;

/** Every reply brings the same two dozen dates anew, so they are compared by value. */
const ExamDates = memo(function ExamDates({ name, offered, chosen, change }: DatesProps): ReactNode {
  const t = useText();
  const dateName = useExamDateName();
  const choose = (dates: string[]): void => change({ examDates: intersection(offered, dates) });
  const january = offered.filter((date) => date.includes('-01-'));
  const hasJanuary = isSubset(chosen, january);
  return (
    <>
      <ChooseAny label={name} options={optionsOf(offered, dateName)} values={chosen} onChange={choose} />
      {january.length > 1 && (
        <Row>
          <LinkButton
            label={t(hasJanuary ? 'dropJanuary' : 'addJanuary')}
            onPress={() => choose(hasJanuary ? difference(chosen, january) : union(chosen, january))}
          />
        </Row>
      )}
    </>
  );
}, isEqual);

export function SubjectsField({ name, query, change }: FieldProps): ReactNode {
  return (
    <ChooseAny
      label={name}
      options={optionsOf(EXAM_SUBJECTS, useSubjectsName())}
      values={query.subjects ?? []}
      onChange={(subjects) => change({ subjects })}
    />
  );
}

export function ReturneeField({ name, query, change }: FieldProps): ReactNode {
  const limit = useLimitText();
  return (
    <ChooseOne
      label={name}
      options={optionsOf([undefined, true], (isAsked) => limit(isAsked ? 'returnee' : 'none'))}
      value={query.returnee}
      onChange={(returnee) => change({ returnee })}
    />
  );
}

const useText = defineTexts({
  scale: { ja: '偏差値の基準', en: 'Score scale' },
  minimum: { ja: '偏差値の下限', en: 'Minimum score' },
  maximum: { ja: '偏差値の上限', en: 'Maximum score' },
  addJanuary: { ja: '1月をすべて選ぶ', en: 'Choose all of January' },
  dropJanuary: { ja: '1月をすべて外す', en: 'Remove all of January' },
  noDates: { ja: '入試日程はまだ登録されていません。', en: 'No exam dates are listed yet.' },
});
