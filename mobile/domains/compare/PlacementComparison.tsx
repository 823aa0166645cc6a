import { type ReactNode, useState } from 'react';
import { Text, optionsOf } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { shareAxis } from '../history/chart/axis';
import { ChartSection } from '../history/chart/ChartSection';
import { Lines } from '../history/chart/Lines';
import { categoriesOf, cohortsOf, figuresOf } from '../history/placements';
import { chartYears } from '../history/series';
import { useCategoryName } from '../history/texts';
import { useUnits } from '../history/units';
import type { Entrant } from './entrants';

/** Schools differ in size, so their passes are compared as a share of their graduates. */
export function PlacementComparison({ entrants }: { entrants: readonly Entrant[] }): ReactNode {
  const t = useText();
  const categoryName = useCategoryName();
  const unit = useUnits().share;
  const [picked, setPicked] = useState<string>();

  const sized = entrants.flatMap(({ school }) => school.placementHistory).filter(({ graduates }) => graduates);
  const years = chartYears(sized);
  const categories = categoriesOf(sized.filter(({ year }) => years.includes(year)));
  const category = categories.find((one) => one === picked) ?? categories[0];
  if (category === undefined) return null;

  const lines = entrants.map((entrant) => ({
    ...entrant,
    figures: figuresOf(cohortsOf(entrant.school.placementHistory, years), [category], 'share'),
  }));

  return (
    <ChartSection
      title={t('title')}
      choice={{
        label: t('category'),
        options: optionsOf(categories, categoryName),
        value: category,
        onChange: setPicked,
      }}
    >
      {(view) => (
        <>
          <Lines view={view} years={years} lines={lines} unit={unit} axisFor={shareAxis} mayTangle />
          <Text variant="caption" tone="muted">
            {t('sum')}
          </Text>
        </>
      )}
    </ChartSection>
  );
}

const useText = defineTexts({
  title: { ja: '大学合格率の推移', en: 'University pass rates' },
  category: { ja: '大学の区分', en: 'Category' },
  sum: {
    ja: '合格件数 ÷ 卒業生数。延べ数のため100%を超えることがあります。',
    en: 'Passes ÷ graduates. One pupil can pass several times, so it can exceed 100%.',
  },
});
