import { OTHER_CATEGORY } from '@kayoeru/contract/history';
import { defineTexts } from '@/core/text/texts';

export const useHistoryText = defineTexts({
  scores: { ja: '偏差値の推移', en: 'Score history' },
  placements: { ja: '大学合格実績', en: 'University results' },
  noData: { ja: 'データなし', en: 'No data' },
  noDataStacked: { ja: 'データ\nなし', en: 'No\ndata' },
  year: { ja: '年', en: 'Year' },
  other: { ja: OTHER_CATEGORY, en: 'Other' },
  total: { ja: '合計', en: 'Total' },
  breakdown: { ja: '{{year}}年の内訳', en: '{{year}} in detail' },
  graduates: { ja: '卒業生', en: 'Graduates' },
  graduateCount: { ja: '卒業生 {{figure}}人', en: '{{figure}} graduates' },
  noScores: { ja: '偏差値の推移はまだ登録されていません', en: 'No score history is listed yet' },
  noPlacements: { ja: '大学合格実績はまだ登録されていません', en: 'No university results are listed yet' },
  passesNotPupils: {
    ja: '合格件数は延べ数のため、卒業生の人数を上回ることがあります。',
    en: 'These are passes, not pupils, so they can outnumber the graduates.',
  },
});

/** Groups of universities go by their Japanese names, and an operator's own as they were written. */
export function useCategoryName(): (category: string) => string {
  const t = useHistoryText();
  return (category) => (category === OTHER_CATEGORY ? t('other') : category);
}

/** Short enough for all five to share a line. */
export const useScaleChoiceText = defineTexts({
  label: { ja: '偏差値の基準', en: 'Scale' },
  yotsuya: { ja: '四谷大塚', en: 'Yotsuya' },
  nichinoken: { ja: '日能研', en: 'Nichinoken' },
  shutoken: { ja: '首都圏', en: 'Shutoken' },
  sapix: { ja: 'SAPIX', en: 'SAPIX' },
  all: { ja: 'すべて', en: 'All' },
});
