import type { Interview } from '@kayoeru/contract/interview';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { readingMinutes } from './article';

export const useInterviewText = defineTexts({
  title: { ja: '卒業生インタビュー', en: 'Interviews' },
  subtitle: { ja: '大学生になった卒業生が、匿名で語ります', en: 'Graduates look back, anonymously' },
  classOf: { ja: '{{year}}年卒', en: 'Class of {{year}}' },
  readingTime: { ja: '約{{count}}分で読めます', en: '{{count}} min read' },
  published: { ja: '{{date}} 公開', en: 'Published {{date}}' },
  none: { ja: 'インタビューはまだありません', en: 'No interviews yet' },
  willAppear: {
    ja: 'お気に入り校の卒業生の記事が公開されると、ここに並びます。',
    en: 'Articles by graduates of your favourites will appear here.',
  },
  seeSchool: { ja: '学校の情報を見る', en: 'See the school' },
});

export function useByline(): (interview: Interview) => string {
  const t = useInterviewText();
  const { facts } = useFormats();
  return ({ gradYear, body }) =>
    facts(t('classOf', { year: gradYear }), t('readingTime', { count: readingMinutes(body) }));
}
