import type { ScoreScale, Sex } from '@kayoeru/contract/exam';
import type { SchoolDetail } from '@kayoeru/contract/school';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { type ReactNode, useState } from 'react';
import { Text, optionsOf } from '@/components';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import type { TintName } from '@/tokens';
import { useProfile } from '../profile/hooks';
import { useGenderName, useScaleName } from '../school/vocabulary';
import { scoreAxis } from './chart/axis';
import { ChartSection, EmptyChartSection } from './chart/ChartSection';
import { nthLook } from './chart/line';
import { Lines } from './chart/Lines';
import { Trend } from './chart/Trend';
import { narrowTo, ratedScales, scoreLines } from './scores';
import { chartYears } from './series';
import { SexSwitch } from './SexSwitch';
import { useHistoryText, useScaleChoiceText } from './texts';
import { useUnits } from './units';

type ScaleChoice = ScoreScale | 'all';

const TINTS: readonly TintName[] = ['blue', 'rose', 'green', 'amber'];

export function ScoreSection({ school }: { school: SchoolDetail }): ReactNode {
  const t = useText();
  const history = useHistoryText();
  const choiceText = useScaleChoiceText();
  const scaleName = useScaleName();
  const sexName = useGenderName();
  const { facts } = useFormats();
  const unit = useUnits().score;
  const { scoreScale, childSex } = useProfile();
  const [picked, setPicked] = useState<ScaleChoice>();
  const [sex, setSex] = useState<Sex>(childSex ?? 'boys');

  const scales = ratedScales([school], scoreScale);
  const choices: ScaleChoice[] = scales.length > 1 ? [...scales, 'all'] : scales;
  const choice = choices.find((one) => one === picked) ?? choices[0];
  if (!choice) return <EmptyChartSection title={history('scores')} icon={ChartLine} message={history('noScores')} />;

  const years = chartYears(school.scoreHistory);
  const byScale = (choice === 'all' ? scales : [choice]).map((scale) => scoreLines(school, scale, years));
  const picksSex = choice === 'all' && byScale.some(({ length }) => length > 1);
  const lines = byScale
    .flatMap((ofScale) => (picksSex ? narrowTo(sex, ofScale) : ofScale))
    .map((line, index) => ({
      name: facts(scaleName(line.scale), line.sex && sexName(line.sex)),
      figures: line.figures,
      tint: TINTS[index] ?? 'grey',
      look: nthLook(index),
    }));
  const [lone] = lines.length === 1 ? byScale.flat() : [];
  const notes = [
    choice === 'all' && t('notComparable'),
    lone?.sex && t(lone.sex),
    !scales.includes(scoreScale) && t('ownScaleMissing', { scale: scaleName(scoreScale) }),
  ].filter(Boolean);

  return (
    <ChartSection
      title={history('scores')}
      choice={{
        label: choiceText('label'),
        options: optionsOf(choices, choiceText),
        value: choice,
        onChange: setPicked,
      }}
    >
      {(view) => (
        <>
          <Trend series={lines} unit={unit} wordFor={t} />
          <Lines view={view} years={years} lines={lines} unit={unit} axisFor={scoreAxis} />
          {picksSex && <SexSwitch value={sex} onChange={setSex} />}
          {notes.length > 0 && (
            <Text variant="caption" tone="muted">
              {notes.join('\n')}
            </Text>
          )}
        </>
      )}
    </ChartSection>
  );
}

const useText = defineTexts({
  rising: { ja: '難しくなっています', en: 'Getting harder' },
  falling: { ja: '入りやすくなっています', en: 'Getting easier' },
  level: { ja: 'ほぼ横ばいです', en: 'Holding steady' },
  boys: { ja: '男子の偏差値です。', en: 'These are the scores for boys.' },
  girls: { ja: '女子の偏差値です。', en: 'These are the scores for girls.' },
  notComparable: {
    ja: '模試ごとに受験者層が違うため、高さではなく傾きを比べてください。',
    en: 'Each scale ranks different pupils, so compare the slopes and not the heights.',
  },
  ownScaleMissing: { ja: '{{scale}}の推移は登録されていません。', en: 'No history is listed on the {{scale}} scale.' },
});
