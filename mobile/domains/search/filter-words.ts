import { type ExamDateChoice, type Filter, type SchoolQuery, isExamPeriod } from '@kayoeru/contract/search';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { useProfile } from '../profile/hooks';
import {
  useGenderName,
  usePrefectureName,
  useScaleName,
  useSchoolTypeName,
  useSubjectsName,
} from '../school/vocabulary';

export const useFilterName = defineTexts<Filter>({
  name: { ja: '学校名', en: 'Name' },
  minutes: { ja: '通学時間', en: 'Commute' },
  score: { ja: '偏差値', en: 'Score' },
  transfers: { ja: '乗換', en: 'Transfers' },
  departure: { ja: '出発時刻', en: 'Departure' },
  examDates: { ja: '入試日', en: 'Exam dates' },
  subjects: { ja: '入試科目', en: 'Subjects' },
  genders: { ja: '男女・共学', en: 'Gender' },
  types: { ja: '私立・国公立', en: 'Type' },
  prefectures: { ja: '都県', en: 'Prefecture' },
  passRate: { ja: '難関大合格率', en: 'Pass rate' },
  returnee: { ja: '帰国生入試', en: 'Returnee exam' },
});

export const useLimitText = defineTexts({
  none: { ja: '指定なし', en: 'Any' },
  minutes: { ja: '{{count}}分以内', en: 'Within {{count}} min' },
  atLeast: { ja: '{{min}}以上', en: '{{min}} or more' },
  atMost: { ja: '{{max}}以下', en: '{{max}} or less' },
  between: { ja: '{{min}}–{{max}}', en: '{{min}}–{{max}}' },
  direct: { ja: '乗換なし', en: 'No transfers' },
  transfers: { ja: '乗換{{count}}回まで', en: 'Up to {{count}} transfers', enOne: 'Up to 1 transfer' },
  departure: { ja: '{{time}} 以降に出発', en: 'Leave {{time}} or later' },
  percent: { ja: '{{min}}%以上', en: '{{min}}% or more' },
  passRate: { ja: '難関大 {{min}}%以上', en: 'Pass rate {{min}}% or more' },
  returnee: { ja: '帰国生入試あり', en: 'Has a returnee exam' },
  andMore: { ja: '{{named}} ほか{{count}}', en: '{{named}} +{{count}}' },
});

const usePeriodName = defineTexts({
  earlier: { ja: '12月以前', en: 'Before January' },
  later: { ja: '2/6以降', en: '6 Feb or later' },
});

export function useExamDateName(): (choice: ExamDateChoice) => string {
  const periodName = usePeriodName();
  const { shortDay } = useFormats();
  return (choice) => (isExamPeriod(choice) ? periodName(choice) : shortDay(choice));
}

const MOST_NAMED = 3;

/** What each filter that is set asks for, as its chip says it: 40分以内, SAPIX 45–60. */
export function useFilterSummaries(query: SchoolQuery): Record<Filter, () => string> {
  const limit = useLimitText();
  const { facts } = useFormats();
  const { scoreScale } = useProfile();
  const scaleName = useScaleName();
  const dateName = useExamDateName();
  const subjectsName = useSubjectsName();
  const genderName = useGenderName();
  const typeName = useSchoolTypeName();
  const prefectureName = usePrefectureName();

  function list<Value>(values: readonly Value[] | undefined, nameOf: (value: Value) => string): string {
    const names = (values ?? []).map((value) => nameOf(value));
    const named = facts(...names.slice(0, MOST_NAMED));
    return names.length > MOST_NAMED ? limit('andMore', { named, count: names.length - MOST_NAMED }) : named;
  }

  function range({ minScore: min, maxScore: max }: SchoolQuery): string {
    if (max === undefined) return limit('atLeast', { min: min ?? 0 });
    return min === undefined ? limit('atMost', { max }) : limit('between', { min, max });
  }

  return {
    name: () => query.q ?? '',
    minutes: () => limit('minutes', { count: query.maxMinutes ?? 0 }),
    score: () => `${scaleName(query.scale ?? scoreScale)} ${range(query)}`,
    transfers: () => (query.maxTransfers ? limit('transfers', { count: query.maxTransfers }) : limit('direct')),
    departure: () => limit('departure', { time: query.departAfter ?? '' }),
    examDates: () => list(query.examDates, dateName),
    subjects: () => list(query.subjects, subjectsName),
    genders: () => list(query.genders, genderName),
    types: () => list(query.types, typeName),
    prefectures: () => list(query.prefectures, prefectureName),
    passRate: () => limit('passRate', { min: query.minPassRate ?? 0 }),
    returnee: () => limit('returnee'),
  };
}
