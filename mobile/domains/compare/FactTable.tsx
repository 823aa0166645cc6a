import { type Commute, LONGEST_COMMUTE, MINUTES_TO_STATION } from '@kayoeru/contract/commute';
import { EXAM_SUBJECTS } from '@kayoeru/contract/exam';
import { type SchoolDetail, appliesToChild } from '@kayoeru/contract/school';
import { toMinutes } from '@kayoeru/contract/time';
import type { ReactNode } from 'react';
import { RowGroup, Section, Text } from '@/components';
import { useCommonText } from '@/core/text/common';
import { NO_FIGURE, useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { useUnits } from '../history/units';
import { useProfile } from '../profile/hooks';
import { useScaleName, useSchoolWord, useScoreSourceText, useSubjectsName } from '../school/vocabulary';
import { leaders } from './best';
import { type Cell, FactRow } from './FactRow';

type Ranked = (NonNullable<Cell> & { figure: number | null }) | null;

function markLeaders(cells: readonly Ranked[], best: typeof Math.min, mark: string): Cell[] {
  const leads = leaders(
    cells.map((cell) => cell?.figure ?? null),
    best,
  );
  return cells.map((cell, column) => (cell && leads[column] ? { ...cell, mark, tint: 'blue' } : cell));
}

export function FactTable({ schools }: { schools: readonly SchoolDetail[] }): ReactNode {
  const t = useText();
  const word = useSchoolWord();
  const scaleName = useScaleName();
  const { facts } = useFormats();
  const { scoreScale, schoolStartTime } = useProfile();
  const common = useCommonText();
  // Where every commute is an estimate, the row's name says so once.
  const estimates = schools.every(({ commute }) => commute?.estimated) && common('estimate');
  const cellOf = useCells(({ estimated }) => estimated && !estimates && common('estimate'));
  return (
    <Section title={t('facts')}>
      <RowGroup role="table" aria-label={t('facts')}>
        <FactRow
          title={facts(word('score'), scaleName(scoreScale))}
          cells={markLeaders(schools.map(cellOf.score), Math.max, t('highest'))}
        />
        <FactRow
          title={facts(word('commute'), estimates)}
          cells={markLeaders(schools.map(cellOf.minutes), Math.min, t('shortest'))}
        />
        <FactRow
          title={facts(t('transfers'), estimates)}
          cells={markLeaders(schools.map(cellOf.transfers), Math.min, t('fewest'))}
        />
        <FactRow
          title={facts(word('leaveHome'), estimates)}
          cells={markLeaders(schools.map(cellOf.departure), Math.max, t('latest'))}
        />
        <FactRow title={word('passRate')} cells={markLeaders(schools.map(cellOf.passRate), Math.max, t('highest'))} />
        <FactRow words title={t('subjects')} cells={schools.map(cellOf.subjects)} />
        <FactRow words title={word('returneeExam')} cells={schools.map(cellOf.returnee)} />
      </RowGroup>
      <Text variant="caption" tone="muted">
        {t('allowance', { count: MINUTES_TO_STATION })}
        {schools.some(({ classStart }) => !classStart) && t('usualStart', { time: schoolStartTime })}
      </Text>
    </Section>
  );
}

type CellMakers = Record<
  'score' | 'minutes' | 'transfers' | 'departure' | 'passRate',
  (school: SchoolDetail) => Ranked
> &
  Record<'subjects' | 'returnee', (school: SchoolDetail) => Cell>;

function useCells(estimate: (commute: Commute) => string | false): CellMakers {
  const t = useText();
  const word = useSchoolWord();
  const sourceText = useScoreSourceText();
  const subjectsName = useSubjectsName();
  const units = useUnits();
  const { childSex } = useProfile();
  const notes = (...all: (string | false)[]): string => all.filter(Boolean).join('\n');

  return {
    score: ({ score, scoreSource }) =>
      scoreSource && { figure: score, value: String(score), note: sourceText(scoreSource) },
    minutes: ({ commute }) =>
      commute
        ? {
            figure: commute.minutes,
            value: word('minutes', { count: commute.minutes }),
            note: notes(estimate(commute)),
          }
        : { figure: null, value: NO_FIGURE, note: word('noRoute', { count: LONGEST_COMMUTE }) },
    transfers: ({ commute }) =>
      commute && {
        figure: commute.transfers,
        value: t('times', { count: commute.transfers }),
        note: notes(commute.endsByBus && t('thenBus'), estimate(commute)),
      },
    departure: ({ commute, classStart }) =>
      commute && {
        figure: toMinutes(commute.latestDeparture),
        value: commute.latestDeparture,
        note: notes(t('start', { time: commute.startTime + (classStart ? '' : '*') }), estimate(commute)),
      },
    passRate: ({ topUniPassRate: rate, passRateSum: sum }) =>
      rate === null ? null : { figure: rate, value: units.share.full(rate), note: sum ? t('sum', sum) : t('entered') },
    subjects: ({ examSessions, gender }) => {
      const general = examSessions.filter(appliesToChild(childSex, gender)).filter(({ returnee }) => !returnee);
      const offered = EXAM_SUBJECTS.filter((subject) => general.some(({ subjects }) => subjects.includes(subject)));
      return offered.length > 0 ? { value: notes(...offered.map((subject) => subjectsName(subject))) } : null;
    },
    returnee: ({ hasReturneeExam }) => (hasReturneeExam === null ? null : { value: t(hasReturneeExam ? 'yes' : 'no') }),
  };
}

const useText = defineTexts({
  facts: { ja: '項目ごとの比較', en: 'Facts' },
  transfers: { ja: '乗換', en: 'Transfers' },
  subjects: { ja: '入試科目', en: 'Subjects' },
  times: { ja: '{{count}}回', en: '{{count}}' },
  thenBus: { ja: '＋バス', en: '+ bus' },
  start: { ja: '始業 {{time}}', en: 'for {{time}}' },
  sum: { ja: '{{passes}}件÷{{graduates}}人', en: '{{passes}} ÷ {{graduates}}' },
  entered: { ja: '登録値', en: 'as entered' },
  yes: { ja: 'あり', en: 'Yes' },
  no: { ja: 'なし', en: 'No' },
  highest: { ja: '最高', en: 'Highest' },
  shortest: { ja: '最短', en: 'Shortest' },
  fewest: { ja: '最少', en: 'Fewest' },
  latest: { ja: '最も遅い', en: 'Latest' },
  allowance: {
    ja: '家を出る時刻は、駅までの{{count}}分を含みます。',
    en: 'The time to leave home allows {{count}} minutes to the station.',
  },
  usualStart: {
    ja: '\n* 始業時刻が不明なため、設定の{{time}}で計算しています。',
    en: '\n* Its start time is not known, so your usual {{time}} stands in.',
  },
});
