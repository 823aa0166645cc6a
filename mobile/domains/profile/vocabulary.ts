import { defineTexts } from '@/core/text/texts';

export const useFieldName = defineTexts({
  homeStation: { ja: '自宅の最寄り駅', en: 'Home station' },
  scoreScale: { ja: '偏差値の基準', en: 'Score scale' },
  schoolStartTime: { ja: '標準の始業時刻', en: 'Usual start time' },
  childSex: { ja: 'お子さまの性別', en: "Child's sex" },
});

export const useChildSexName = defineTexts({
  boys: { ja: '男子', en: 'Boy' },
  girls: { ja: '女子', en: 'Girl' },
  unset: { ja: '指定しない', en: 'Not set' },
});
