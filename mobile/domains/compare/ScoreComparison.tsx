import type { ScoreScale, Sex } from '@kayoeru/contract/exam';
import { type ReactNode, useState } from 'react';
import { optionsOf } from '@/components';
import { useFormats } from '@/core/text/format';
import { scoreAxis } from '../history/chart/axis';
import { ChartSection } from '../history/chart/ChartSection';
import { Lines } from '../history/chart/Lines';
import { narrowTo, ratedScales, scoreLines } from '../history/scores';
import { chartYears } from '../history/series';
import { SexSwitch } from '../history/SexSwitch';
import { useHistoryText, useScaleChoiceText } from '../history/texts';
import { useUnits } from '../history/units';
import { useProfile } from '../profile/hooks';
import { useGenderName } from '../school/vocabulary';
import type { Entrant } from './entrants';

export function ScoreComparison({ entrants }: { entrants: readonly Entrant[] }): ReactNode {
  const history = useHistoryText();
  const choiceText = useScaleChoiceText();
  const sexName = useGenderName();
  const { facts } = useFormats();
  const unit = useUnits().score;
  const { scoreScale, childSex } = useProfile();
  const [picked, setPicked] = useState<ScoreScale>();
  const [pickedSex, setSex] = useState<Sex>();

  const schools = entrants.map(({ school }) => school);
  const scales = ratedScales(schools, scoreScale);
  const scale = scales.find((one) => one === picked) ?? scales[0];
  if (!scale) return null;

  const sex = childSex ?? pickedSex ?? (schools.some(({ gender }) => gender === 'girls') ? 'girls' : 'boys');
  const years = chartYears(
    schools.flatMap(({ scoreHistory }) => scoreHistory.filter((record) => record.scale === scale)),
  );
  const picksSex = !childSex && schools.some((school) => scoreLines(school, scale, years).length > 1);
  const lines = entrants.map((entrant) => {
    const [line] = narrowTo(sex, scoreLines(entrant.school, scale, years));
    return {
      ...entrant,
      name: facts(entrant.name, line?.sex && sexName(line.sex)),
      figures: line?.figures ?? years.map(() => null),
    };
  });

  return (
    <ChartSection
      title={history('scores')}
      choice={{ label: choiceText('label'), options: optionsOf(scales, choiceText), value: scale, onChange: setPicked }}
    >
      {(view) => (
        <>
          <Lines view={view} years={years} lines={lines} unit={unit} axisFor={scoreAxis} mayTangle />
          {picksSex && <SexSwitch value={sex} onChange={setSex} />}
        </>
      )}
    </ChartSection>
  );
}
