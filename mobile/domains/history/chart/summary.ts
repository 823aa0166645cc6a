import { defineTexts } from '@/core/text/texts';
import { type Series, changeOf } from '../series';
import { useHistoryText } from '../texts';
import { type Unit, useChangeText } from '../units';

/** A chart in words: each series with its change, then year by year. */
export function useSummary(years: readonly number[], series: readonly Series[], unit: Unit): string {
  const t = useText();
  const history = useHistoryText();
  const changeText = useChangeText();
  return series
    .map((one) => {
      const { name, figures } = one;
      const change = changeOf(one);
      const yearly = years.map((year, column) => {
        const figure = figures[column] ?? null;
        return t('year', { year, figure: figure === null ? history('noData') : unit.full(figure) });
      });
      const parts = change ? [name, changeText(change, unit), ...yearly] : [name, ...yearly];
      return t('sentence', { parts: parts.join(t('comma')) });
    })
    .join(' ');
}

const useText = defineTexts({
  year: { ja: '{{year}}年 {{figure}}', en: '{{year}}: {{figure}}' },
  comma: { ja: '、', en: ', ' },
  sentence: { ja: '{{parts}}。', en: '{{parts}}.' },
});
