import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type stackDataItem } from 'react-native-gifted-charts';
import { usePalette, useScheme } from '@/core/theme/theme';
import { corner, space } from '@/tokens';
import { type BarFill, chartSize } from '@/tokens/chart';
import { type Series, footnoteMark, knownFigures } from '../series';
import type { Unit } from '../units';
import { Hatching } from './Fill';
import { HEADROOM, Plot, chartLayer } from './Plot';
import { useSummary } from './summary';
import { ValueLabel } from './ValueLabel';

interface Props {
  years: readonly number[];
  chosenYear: number | null;
  /** From the foot of the bar upwards. */
  layers: readonly (Series & { fill: BarFill })[];
  total: Series;
  unit: Unit;
}

const HEIGHT = chartSize.bars;
const LABEL_RISE = chartSize.valueLabel + space.xs;
const MARGIN = { top: LABEL_RISE + space.xs, bottom: space.sm, left: 0 };
const BAR_SHARE_OF_COLUMN = 0.58;
const SEAM = 1.5;

export function BarPlot({ years, chosenYear, layers, total, unit }: Props): ReactNode {
  const scheme = useScheme();
  const { hairline } = usePalette();
  const summary = useSummary(years, [total], unit);
  // A handful of passes must not fill the chart.
  const highest = Math.max(3 * unit.leastTrend(0), ...knownFigures(total.figures));
  const heightOf = (figure: number): number => (HEIGHT * figure) / highest;

  const bars = years.map((_, column): stackDataItem => ({
    stacks: layers.map(({ figures, fill }, level) => {
      const value = figures[column] ?? 0;
      return {
        value,
        color: fill[scheme],
        marginBottom: level > 0 && heightOf(value) > 2 * SEAM ? SEAM : 0,
        innerBarComponent: fill.hatched ? () => <Hatching /> : undefined,
      };
    }),
  }));

  return (
    <Plot
      summary={summary}
      years={years}
      chosenYear={chosenYear}
      missing={total.figures.map((figure) => figure === null)}
      height={HEIGHT}
      margin={MARGIN}
    >
      {(width) => {
        const barWidth = Math.min(chartSize.widestBar, width * BAR_SHARE_OF_COLUMN);
        return (
          <>
            <View style={[styles.baseline, { backgroundColor: hairline }]} />
            {/* The library's own initial spacing counts twice on the web. */}
            <View testID="bars" style={[chartLayer, { left: (width - barWidth) / 2 }]}>
              <BarChart
                stackData={bars}
                disablePress
                disableScroll
                height={HEIGHT}
                width={width * years.length}
                barWidth={barWidth}
                spacing={width - barWidth}
                initialSpacing={0}
                endSpacing={0}
                stackBorderTopLeftRadius={corner.mark}
                stackBorderTopRightRadius={corner.mark}
                maxValue={highest}
                noOfSections={1}
                hideAxesAndRules
                yAxisLabelWidth={0}
                yAxisExtraHeight={HEADROOM}
                yAxisThickness={0}
                xAxisThickness={0}
              />
            </View>
            {total.figures.map(
              (figure, column) =>
                figure !== null && (
                  <ValueLabel
                    key={column}
                    top={HEIGHT - heightOf(figure) - LABEL_RISE}
                    left={column * width}
                    width={width}
                  >
                    {unit.brief(figure) + footnoteMark(total, column)}
                  </ValueLabel>
                ),
            )}
          </>
        );
      }}
    </Plot>
  );
}

const styles = StyleSheet.create({ baseline: { position: 'absolute', top: HEIGHT, left: 0, right: 0, height: 1 } });
