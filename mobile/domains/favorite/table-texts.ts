import { defineTexts } from '@/core/text/texts';

export const useTableText = defineTexts({
  school: { ja: '学校', en: 'School' },
  commute: { ja: '通学', en: 'Travel' },
  firstExam: { ja: '初回', en: 'Exam' },
  writeMemo: { ja: 'メモを書く', en: 'Write a memo' },
  moveUp: { ja: '{{school}}を上へ', en: 'Move {{school}} up' },
  moveDown: { ja: '{{school}}を下へ', en: 'Move {{school}} down' },
  remove: { ja: '{{school}}をお気に入りから外す', en: 'Remove {{school}}' },
});
