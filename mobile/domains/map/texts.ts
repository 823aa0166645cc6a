import { useCommonText } from '@/core/text/common';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { useSchoolWord } from '../school/vocabulary';
import type { ReachedSchool } from './scene';

export const useMapText = defineTexts({
  map: { ja: '通学マップ', en: 'Commute map' },
  title: { ja: '{{station}}から {{minutes}}分以内', en: '{{minutes}} min from {{station}}' },
  limit: { ja: '通学時間の上限', en: 'Commute limit' },
  band: { ja: 'あと{{minutes}}分で +{{count}}校', en: '{{count}} at +{{minutes}} min' },
  inBand: { ja: 'あと10分で通える', en: 'within 10 more minutes' },
  pinMinutes: { ja: '分', en: 'min' },
  home: { ja: '最寄り駅', en: 'Home station' },
  zoomIn: { ja: '拡大', en: 'Zoom in' },
  zoomOut: { ja: '縮小', en: 'Zoom out' },
  showAll: { ja: 'すべての学校を表示', en: 'Show all schools' },
  scores: { ja: '{{scale}} 偏差値', en: '{{scale}} scores' },
  fictional: { ja: '架空の学校', en: 'Fictional schools' },
  noSchools: {
    ja: 'この時間で通える学校はありません。上限を延ばすか、条件を減らしてみてください。',
    en: 'No school is within this commute. Try a longer limit, or fewer filters.',
  },
  onlyUnknown: {
    ja: '情報が未登録で、条件に合うかわからない学校は表示していません。',
    en: 'Schools are left out where a value that you filter by is not known.',
  },
  partlyLoaded: { ja: '地図の一部を読み込めませんでした。', en: 'Part of the map could not be loaded.' },
});

/** What a screen reader says for a pin. */
export function usePinLabel(): (school: ReachedSchool, isInBand: boolean) => string {
  const t = useMapText();
  const word = useSchoolWord();
  const common = useCommonText();
  const { facts } = useFormats();
  return ({ name, score, commute }, isInBand) =>
    facts(
      name,
      score !== null && `${word('score')} ${score}`,
      word('minutes', { count: commute.minutes }),
      commute.estimated && common('estimate'),
      isInBand && t('inBand'),
    );
}
