import { type Commute, LONGEST_COMMUTE } from '@kayoeru/contract/commute';
import { EXAM_SUBJECTS } from '@kayoeru/contract/exam';
import { type SchoolDetail, appliesToChild } from '@kayoeru/contract/school';
import { toMinutes } from '@kayoeru/contract/time';
import { useCommonText } from '@/core/text/common';
import { NO_FIGURE, useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { useUnits } from '../history/units';
import { useProfile } from '../profile/hooks';
import { useScaleName, useSchoolWord, useScoreSourceText, useSubjectsName } from '../school/vocabulary';
import { useFilterName } from '../search/filter-words';
import { leaders } from './best';
import type { Cell, Fact } from './FactRow';

type Ranked = (NonNullable<Cell> & { figure: number | null }) | null;

const BEST = { highest: Math.max, latest: Math.max, shortest: Math.min, fewest: Math.min };

const stacked = (...lines: (string | false)[]): string => lines.filter(Boolean).join('\n');

/** The rows of a comparison, with the best of each marked. */
export function useFacts(schools: readonly SchoolDetail[]): Fact[] {
  const t = useText();
  const word = useSchoolWord();
  const common = useCommonText();
  const filterName = useFilterName();
  const scaleName = useScaleName();
  const sourceText = useScoreSourceText();
  const subjectsName = useSubjectsName();
  const { share } = useUnits();
  const { facts } = useFormats();
  const { scoreScale, childSex } = useProfile();

  function ranked(title: string, best: keyof typeof BEST, cellOf: (school: SchoolDetail) => Ranked): Fact {
    const cells = schools.map(cellOf);
    const figures = cells.map((cell) => cell?.figure ?? null);
    const leads = leaders(figures, BEST[best]);
    return {
      title,
      cells: cells.map((cell, column) => (cell && leads[column] ? { ...cell, mark: t(best), tint: 'blue' } : cell)),
    };
  }

  function worded(title: string, textOf: (school: SchoolDetail) => string): Fact {
    return { title, words: true, cells: schools.map(textOf).map((value) => (value ? { value } : null)) };
  }

  // Where every commute is an estimate, the row's name says so once.
  const estimates = schools.every(({ commute }) => commute?.estimated) && common('estimate');
  const estimate = ({ estimated }: Commute): string | false => estimated && !estimates && common('estimate');

  return [
    ranked(
      facts(word('score'), scaleName(scoreScale)),
      'highest',
      ({ score, scoreSource }) => scoreSource && { figure: score, value: String(score), note: sourceText(scoreSource) },
    ),
    ranked(facts(word('commute'), estimates), 'shortest', ({ commute }) => {
      if (!commute) return { figure: null, value: NO_FIGURE, note: word('noRoute', { count: LONGEST_COMMUTE }) };
      const count = commute.minutes;
      return { figure: count, value: word('minutes', { count }), note: stacked(estimate(commute)) };
    }),
    ranked(facts(filterName('transfers'), estimates), 'fewest', ({ commute }) => {
      if (!commute) return null;
      const note = stacked(commute.endsByBus && t('thenBus'), estimate(commute));
      return { figure: commute.transfers, value: t('times', { count: commute.transfers }), note };
    }),
    ranked(facts(word('leaveHome'), estimates), 'latest', ({ commute, classStart }) => {
      if (!commute) return null;
      const note = stacked(t('start', { time: commute.startTime + (classStart ? '' : '*') }), estimate(commute));
      return { figure: toMinutes(commute.latestDeparture), value: commute.latestDeparture, note };
    }),
    ranked(word('passRate'), 'highest', ({ topUniPassRate: rate, passRateSum: sum }) =>
      rate === null ? null : { figure: rate, value: share.full(rate), note: sum ? t('sum', sum) : t('entered') },
    ),
    worded(filterName('subjects'), ({ examSessions, gender }) => {
      const general = examSessions.filter(appliesToChild(childSex, gender)).filter(({ returnee }) => !returnee);
      const offered = EXAM_SUBJECTS.filter((subject) => general.some(({ subjects }) => subjects.includes(subject)));
      return stacked(...offered.map((subject) => subjectsName(subject)));
    }),
    worded(word('returneeExam'), ({ hasReturneeExam: has }) => (has === null ? '' : word(has ? 'yes' : 'no'))),
  ];
}

const useText = defineTexts({
  times: { ja: '{{count}}回', en: '{{count}}' },
  thenBus: { ja: '＋バス', en: '+ bus' },
  start: { ja: '始業 {{time}}', en: 'for {{time}}' },
  sum: { ja: '{{passes}}件÷{{graduates}}人', en: '{{passes}} ÷ {{graduates}}' },
  entered: { ja: '登録値', en: 'as entered' },
  highest: { ja: '最高', en: 'Highest' },
  shortest: { ja: '最短', en: 'Shortest' },
  fewest: { ja: '最少', en: 'Fewest' },
  latest: { ja: '最も遅い', en: 'Latest' },
});
