import { defineTexts } from '@/core/text/texts';

export const useSearchText = defineTexts({
  title: { ja: 'さがす', en: 'Search' },
  name: { ja: '学校名・よみがな', en: 'School name' },
  view: { ja: '表示', en: 'View' },
  list: { ja: 'リスト', en: 'List' },
  map: { ja: '地図', en: 'Map' },
  filters: { ja: '絞り込み', en: 'Filters' },
  show: { ja: '{{count}}校を表示', en: 'Show {{count}} schools', enOne: 'Show 1 school' },
  showNone: { ja: '該当 0校', en: 'No matches' },

  band: { ja: 'あと{{minutes}}分で +{{count}}校', en: '+{{count}} in {{minutes}} more min' },
  score: { ja: '偏差値順', en: 'By score' },
  commute: { ja: '通学時間順', en: 'By commute' },

  compare: { ja: '比べる', en: 'Compare' },

  noMatch: { ja: '条件に合う学校がありません', en: 'No school matches' },
  relaxation: {
    ja: '「{{filter}}」の条件を外すと、{{count}}校が見つかります。',
    en: 'Without “{{filter}}” there are {{count}} schools.',
    enOne: 'Without “{{filter}}” there is 1 school.',
  },
  relax: { ja: 'この条件を外す', en: 'Remove that filter' },
  loosen: { ja: '条件をいくつか外してみてください。', en: 'Try again with fewer filters.' },
  clearAll: { ja: 'すべての条件を外す', en: 'Remove all filters' },
  noSchools: { ja: '学校はまだ登録されていません', en: 'No schools are listed yet' },

  unknownHidden: {
    ja: '情報が未登録で、条件に合うかわからない学校が{{count}}校あります。',
    en: '{{count}} schools are left out because a value that you filter by is not known.',
    enOne: '1 school is left out because a value that you filter by is not known.',
  },
  unknownShown: {
    ja: 'ここから下の{{count}}校は、情報が未登録で条件に合うかわかりません。',
    en: 'The {{count}} schools below may or may not match: a value is not known.',
    enOne: 'The school below may or may not match: a value is not known.',
  },
  showUnknown: { ja: '表示する', en: 'Show anyway' },
  hideUnknown: { ja: '表示しない', en: 'Hide again' },
});
