import { MINUTES_TO_STATION } from '@kayoeru/contract/commute';
import type { SchoolSummary } from '@kayoeru/contract/school';
import type { ReactNode } from 'react';
import { type Figure, FigureStrip } from '@/components';
import { useCommonText } from '@/core/text/common';
import { NO_FIGURE } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { useProfile } from '../profile/hooks';
import { useScaleName, useSchoolWord, useScoreSourceText, useTransfersText } from './vocabulary';

/** Score, minutes and time to leave home. A school with no score shows its transfers as a figure instead. */
export function KeyFigures({ school }: { school: SchoolSummary | undefined }): ReactNode {
  const t = useText();
  const word = useSchoolWord();
  const common = useCommonText();
  const scaleName = useScaleName();
  const sourceText = useScoreSourceText();
  const transfersText = useTransfersText();
  const { scoreScale, homeStation } = useProfile();
  const { score, scoreSource, commute } = school ?? {};

  const rating: Figure = {
    label: scaleName(scoreScale),
    value: String(score ?? NO_FIGURE),
    note: scoreSource ? sourceText(scoreSource) : undefined,
  };
  const remarks = commute && [scoreSource && transfersText(commute.transfers), commute.estimated && common('estimate')];
  const minutes: Figure = {
    label: word('commute'),
    value: String(commute?.minutes ?? NO_FIGURE),
    unit: commute ? word('minutesUnit') : undefined,
    note: remarks?.filter(Boolean).join(t('and')) || word('fromStation', { station: homeStation?.name ?? '' }),
  };
  const departure: Figure = {
    label: word('leaveHome'),
    value: commute?.latestDeparture ?? NO_FIGURE,
    note: commute ? t('allowance', { count: MINUTES_TO_STATION }) : undefined,
  };
  if (scoreSource || !commute) return <FigureStrip figures={[rating, minutes, departure]} />;

  const transfers: Figure = {
    label: t('transfers'),
    value: String(commute.transfers),
    unit: t('times'),
    note: t(commute.endsByBus ? 'thenBus' : 'thenWalk'),
  };
  return <FigureStrip figures={[minutes, transfers, departure]} />;
}

const useText = defineTexts({
  and: { ja: '・', en: '\n' },
  allowance: { ja: '駅まで{{count}}分込み', en: '{{count}} min to station' },
  transfers: { ja: '乗換', en: 'Transfers' },
  times: { ja: '回', en: '' },
  thenBus: { ja: '駅からバス', en: 'then a bus' },
  thenWalk: { ja: '駅から徒歩', en: 'then a walk' },
});
