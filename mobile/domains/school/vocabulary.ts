import type { ScoreSource, SchoolSummary } from '@kayoeru/contract/school';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';

export const usePrefectureName = defineTexts({
  tokyo: { ja: '東京都', en: 'Tokyo' },
  kanagawa: { ja: '神奈川県', en: 'Kanagawa' },
  chiba: { ja: '千葉県', en: 'Chiba' },
  saitama: { ja: '埼玉県', en: 'Saitama' },
  ibaraki: { ja: '茨城県', en: 'Ibaraki' },
  tochigi: { ja: '栃木県', en: 'Tochigi' },
});

export const useSchoolTypeName = defineTexts({
  private: { ja: '私立', en: 'Private' },
  national: { ja: '国立', en: 'National' },
  public: { ja: '公立', en: 'Public' },
});

export const useGenderName = defineTexts({
  boys: { ja: '男子', en: 'Boys' },
  girls: { ja: '女子', en: 'Girls' },
  coed: { ja: '共学', en: 'Co-ed' },
});

export const useScaleName = defineTexts({
  yotsuya: { ja: '四谷大塚', en: 'Yotsuya Otsuka' },
  nichinoken: { ja: '日能研', en: 'Nichinoken' },
  shutoken: { ja: '首都圏模試', en: 'Shutoken' },
  sapix: { ja: 'SAPIX', en: 'SAPIX' },
});

export const useSubjectsName = defineTexts({
  two: { ja: '2科', en: '2 subjects' },
  four: { ja: '4科', en: '4 subjects' },
  aptitude: { ja: '適性検査型', en: 'Aptitude' },
  other: { ja: 'その他', en: 'Other' },
});

export const useSlotName = defineTexts({ am: { ja: '午前', en: 'am' }, pm: { ja: '午後', en: 'pm' } });

export const useSchoolWord = defineTexts({
  score: { ja: '偏差値', en: 'Score' },
  commute: { ja: '通学', en: 'Commute' },
  leaveHome: { ja: '家を出る', en: 'Leave home' },
  minutes: { ja: '{{count}}分', en: '{{count}} min' },
  minutesUnit: { ja: '分', en: ' min' },
  noRoute: { ja: '{{count}}分以内の経路はありません', en: 'No route within {{count}} minutes' },
  noTransfers: { ja: '乗換なし', en: 'No transfers' },
  transfers: { ja: '乗換{{count}}回', en: '{{count}} transfers', enOne: '1 transfer' },
  schools: { ja: '{{count}}校', en: '{{count}} schools', enOne: '1 school' },
  fromStation: { ja: '{{station}}から', en: 'From {{station}}' },
  year: { ja: '{{year}}年', en: '{{year}}' },
  returnee: { ja: '帰国生', en: 'Returnee' },
  returneeExam: { ja: '帰国生入試', en: 'Returnee exam' },
  yes: { ja: 'あり', en: 'Yes' },
  no: { ja: 'なし', en: 'No' },
  passRate: { ja: '難関大合格率', en: 'Top-university pass rate' },
  officialSite: { ja: '公式サイトを開く', en: 'Open the official site' },
  fictional: { ja: '架空', en: 'Fictional' },
});

/** 私立・女子・東京都 */
export function useSchoolKind(): (school: Pick<SchoolSummary, 'type' | 'gender' | 'prefecture'>) => string {
  const { facts } = useFormats();
  const typeName = useSchoolTypeName();
  const genderName = useGenderName();
  const prefectureName = usePrefectureName();
  return ({ type, gender, prefecture }) =>
    facts(typeName(type), gender && genderName(gender), prefectureName(prefecture));
}

export function useTransfersText(): (transfers: number) => string {
  const word = useSchoolWord();
  return (count) => word(count === 0 ? 'noTransfers' : 'transfers', { count });
}

/** 2/1 午前, or the year of a score that no sitting gives. */
export function useScoreSourceText(): (source: ScoreSource) => string {
  const { shortDay } = useFormats();
  const word = useSchoolWord();
  const slotName = useSlotName();
  const sexName = useGenderName();
  return (source) => {
    const when =
      source.kind === 'history'
        ? [word('year', { year: source.year })]
        : [shortDay(source.date), source.slot && slotName(source.slot), source.returnee && word('returnee')];
    return [...when, source.sex && sexName(source.sex)].filter(Boolean).join(' ');
  };
}
