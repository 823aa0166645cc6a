import type { SchoolDetail } from '@kayoeru/contract/school';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { type ReactNode, useState } from 'react';
import { Text, optionsOf } from '@/components';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { useCategories } from './categories';
import { CategoryLegend } from './CategoryLegend';
import { BarPlot } from './chart/BarPlot';
import { ChartSection, EmptyChartSection } from './chart/ChartSection';
import { Trend } from './chart/Trend';
import { YearTable } from './chart/YearTable';
import { CohortBreakdown } from './CohortBreakdown';
import { PassRate } from './PassRate';
import { MEASURES, type Measure, cohortsOf, figureOf, figuresOf, isPartial } from './placements';
import { chartYears } from './series';
import { useHistoryText } from './texts';
import { useUnits } from './units';
import { YearButtons } from './YearButtons';

export function PlacementSection({ school }: { school: SchoolDetail }): ReactNode {
  const t = useText();
  const history = useHistoryText();
  const units = useUnits();
  const { number } = useFormats();
  const categories = useCategories(school.placementHistory);
  const [measure, setMeasure] = useState<Measure>('passes');
  const [aloneId, setAloneId] = useState<string | null>(null);
  const [year, setYear] = useState<number | null>(null);

  if (categories.length === 0) {
    return (
      <EmptyChartSection title={history('placements')} icon={GraduationCap} message={history('noPlacements')}>
        <PassRate school={school} />
      </EmptyChartSection>
    );
  }

  const unit = units[measure];
  const years = chartYears(school.placementHistory);
  const cohorts = cohortsOf(school.placementHistory, years);
  const measures = MEASURES.filter((one) => one === 'passes' || cohorts.some(({ graduates }) => graduates));
  const alone = categories.find(({ id }) => id === aloneId);
  const layers = (alone ? [alone] : categories).map((one) => ({
    ...one,
    figures: figuresOf(cohorts, [one.id], measure),
  }));
  const ids = layers.map(({ id }) => id);
  const total = {
    name: alone?.name ?? history('total'),
    figures: figuresOf(cohorts, ids, measure),
    comparable: cohorts.map((cohort) => (isPartial(cohort, ids) ? null : figureOf(cohort, ids, measure))),
  };
  const rows = [
    ...(layers.length > 1 ? [...layers, total] : layers).map((series) => ({ ...series, write: unit.brief })),
    { name: history('graduates'), figures: cohorts.map(({ graduates }) => graduates), write: number },
  ];
  const opened = cohorts.find((cohort) => cohort.year === year);

  return (
    <ChartSection
      title={history('placements')}
      choice={{ label: t('measure'), options: optionsOf(measures, t), value: measure, onChange: setMeasure }}
    >
      {(view) => (
        <>
          <Trend series={[total]} unit={unit} wordFor={t} />
          <CategoryLegend categories={categories} aloneId={alone?.id ?? null} onChange={setAloneId} />
          {view === 'table' ? (
            <YearTable years={years} rows={rows} />
          ) : (
            <>
              <YearButtons cohorts={cohorts} chosen={year} onChange={setYear}>
                <BarPlot years={years} chosenYear={year} layers={layers} total={total} unit={unit} />
              </YearButtons>
              {opened && <CohortBreakdown cohort={opened} categories={categories} />}
            </>
          )}
          <PassRate school={school} />
          <Text variant="caption" tone="muted">
            {view === 'chart' && t('hint')}
            {history('passesNotPupils')}
            {cohorts.some((cohort) => isPartial(cohort, ids)) && t('partial')}
          </Text>
        </>
      )}
    </ChartSection>
  );
}

const useText = defineTexts({
  measure: { ja: '表示する値', en: 'Measure' },
  passes: { ja: '合格件数', en: 'Passes' },
  share: { ja: '卒業生比', en: 'Share of graduates' },
  rising: { ja: '伸びています', en: 'Improving' },
  falling: { ja: '減っています', en: 'Declining' },
  level: { ja: 'ほぼ横ばいです', en: 'Holding steady' },
  hint: { ja: 'グラフをタップすると内訳が開きます。', en: 'Tap a year for its breakdown. ' },
  partial: { ja: '\n* 一部の区分のデータがない年です。', en: '\n* Some categories have no data for this year.' },
});
