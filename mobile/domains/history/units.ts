import { round } from 'es-toolkit/math';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import type { Change } from './series';

export type Direction = 'rising' | 'falling' | 'level';

/** How one kind of figure is written, and how much of a change in it is more than the usual wobble. */
export interface Unit {
  /** Short enough for a column of a chart. */
  brief: (figure: number) => string;
  full: (figure: number) => string;
  difference: (by: number) => string;
  leastTrend: (from: number) => number;
}

export function useUnits(): Record<'score' | 'passes' | 'share', Unit> {
  const t = useText();
  const { number } = useFormats();
  const score = (figure: number): string => number(round(figure, 1));
  const passes = (count: number): string => t('passes', { count, figure: number(count) });
  const percent = (figure: number): string => `${figure.toFixed(1)}%`;
  return {
    score: { brief: score, full: score, difference: score, leastTrend: () => 2 },
    passes: { brief: number, full: passes, difference: passes, leastTrend: (from) => Math.max(3, from / 10) },
    share: {
      brief: (figure) => (figure < 100 ? percent(figure) : `${Math.round(figure)}%`),
      full: percent,
      difference: (by) => t('points', { figure: by.toFixed(1) }),
      leastTrend: (from) => Math.max(1, from / 10),
    },
  };
}

export function directionOf({ from, by }: Change, unit: Unit): Direction {
  if (Math.abs(by) < unit.leastTrend(from)) return 'level';
  return by > 0 ? 'rising' : 'falling';
}

/** 5年で +4 */
export function useChangeText(): (change: Change, unit: Unit) => string {
  const t = useText();
  return ({ by, years }, unit) => {
    const sign = '−±+'.charAt(Math.sign(by) + 1);
    return t('change', { count: years, by: sign + unit.difference(Math.abs(by)) });
  };
}

const useText = defineTexts({
  passes: { ja: '{{figure}}件', en: '{{figure}} passes', enOne: '1 pass' },
  points: { ja: '{{figure}}pt', en: '{{figure}} pts' },
  change: { ja: '{{count}}年で {{by}}', en: '{{by}} in {{count}} years', enOne: '{{by}} in a year' },
});
