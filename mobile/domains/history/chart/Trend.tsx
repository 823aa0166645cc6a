import { uniq } from 'es-toolkit/array';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { Badge, Row, Text } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { type Series, changeOf } from '../series';
import { type Direction, type Unit, directionOf, useChangeText } from '../units';

const LOOKS = {
  rising: { tint: 'green', icon: TrendingUp },
  falling: { tint: 'amber', icon: TrendingDown },
  level: { tint: 'grey', icon: MoveRight },
} as const;

export function ChangeBadge({ series, unit }: { series: Series; unit: Unit }): ReactNode {
  const changeText = useChangeText();
  const change = changeOf(series);
  return change && <Badge label={changeText(change, unit)} {...LOOKS[directionOf(change, unit)]} />;
}

interface Props {
  series: readonly Series[];
  unit: Unit;
  wordFor: (direction: Direction) => string;
}

/** What a chart comes to, in a few words. */
export function Trend({ series, unit, wordFor }: Props): ReactNode {
  const t = useText();
  const changes = series.flatMap((one) => changeOf(one) ?? []);
  const [direction, dissent] = uniq(changes.map((change) => directionOf(change, unit)));
  const verdict = direction && (dissent ? t('mixed') : wordFor(direction));
  const [only, second] = series;
  return (
    <Row wrap justify="space-between" testID="trend">
      <Text bold>{verdict ?? t('tooShort')}</Text>
      {only && !second && <ChangeBadge series={only} unit={unit} />}
    </Row>
  );
}

const useText = defineTexts({
  mixed: { ja: '傾向が分かれています', en: 'The trends differ' },
  tooShort: { ja: '傾向はまだわかりません', en: 'Too few years for a trend' },
});
