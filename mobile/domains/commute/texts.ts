import type { CommuteLeg } from '@kayoeru/contract/commute';
import { useCommonText } from '@/core/text/common';
import { defineTexts } from '@/core/text/texts';
import { useSchoolWord } from '../school/vocabulary';

export const useModeName = defineTexts({
  train: { ja: '電車', en: 'Train' },
  walk: { ja: '徒歩', en: 'Walk' },
  bus: { ja: 'バス', en: 'Bus' },
});

const useText = defineTexts({ through: { ja: '{{line}}（直通）', en: '{{line}} (stay aboard)' } });

interface LegWords {
  /** 東横線, or 徒歩 */
  nameOf: (leg: CommuteLeg) => string;
  /** 15分, or 15分 目安 */
  durationOf: (leg: Pick<CommuteLeg, 'minutes' | 'estimated'>) => string;
}

export function useLegWords(): LegWords {
  const t = useText();
  const modeName = useModeName();
  const word = useSchoolWord();
  const common = useCommonText();
  return {
    nameOf: ({ line, mode, staysAboard }) => (staysAboard ? t('through', { line }) : line || modeName(mode)),
    durationOf: ({ minutes, estimated }) =>
      [word('minutes', { count: minutes }), estimated && common('estimate')].filter(Boolean).join(' '),
  };
}
