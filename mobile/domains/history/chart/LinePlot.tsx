import { uniqBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type DataSet, LineChart } from 'react-native-gifted-charts';
import Svg from 'react-native-svg';
import { usePalette } from '@/core/theme/theme';
import { space, typeScale } from '@/tokens';
import { chartSize } from '@/tokens/chart';
import { knownFigures, stretchesWhere } from '../series';
import type { Unit } from '../units';
import { type Axis, sectionsOf } from './axis';
import type { Line } from './line';
import { Marker } from './Marker';
import { HEADROOM, Plot, chartLayer } from './Plot';
import { useSummary } from './summary';
import { placeLabels } from './value-labels';
import { ValueLabel } from './ValueLabel';

export interface LinePlotProps {
  years: readonly number[];
  lines: readonly Line[];
  unit: Unit;
  axisFor: (figures: number[]) => Axis;
  /** The lines may tangle, so where there are more than two, only the newest figure of each is written. */
  mayTangle?: boolean;
}

export function LinePlot({ years, lines, unit, axisFor, mayTangle }: LinePlotProps): ReactNode {
  const summary = useSummary(years, lines, unit);
  const axis = axisFor(lines.flatMap(({ figures }) => knownFigures(figures)));
  const height = lines.length > 2 ? chartSize.tallPlot : chartSize.plot;

  const columns = years.map((_, column) =>
    lines.flatMap((line) => {
      const figure = line.figures[column] ?? null;
      return figure === null ? [] : { line, column, figure, y: (height * (axis.max - figure)) / (axis.max - axis.min) };
    }),
  );
  const isCrowded = mayTangle && columns.some(({ length }) => length > 2);
  const isWritten = ({ line, column }: { line: Line; column: number }): boolean =>
    !isCrowded || knownFigures(line.figures.slice(column + 1)).length === 0;
  // Lines that meet share one label, which then takes neither's colour.
  const labels = columns.flatMap((points) =>
    placeLabels(uniqBy(points, ({ figure }) => figure)).flatMap((label) => {
      const sharing = points.filter(({ figure }) => figure === label.figure);
      const tone = lines.length > 1 && sharing.length === 1 ? label.line.tint : undefined;
      return sharing.some(isWritten) ? { ...label, tone } : [];
    }),
  );
  const tops = labels.map(({ labelTop }) => labelTop);
  const margin = {
    top: Math.max(space.md, -Math.min(...tops)),
    bottom: Math.max(space.sm, Math.max(...tops) + chartSize.valueLabel + space.xs - height),
    left: chartSize.axisLabels,
  };

  return (
    <Plot
      summary={summary}
      years={years}
      missing={columns.map(({ length }) => length === 0)}
      height={height}
      margin={margin}
    >
      {(width) => (
        <>
          <RulesAndLines lines={lines} axis={axis} height={height} columnWidth={width} columns={years.length} />
          {labels.map(({ column, figure, labelTop, tone }) => (
            <ValueLabel
              key={`${column} ${figure}`}
              tone={tone}
              top={labelTop}
              left={margin.left + column * width}
              width={width}
              masks
            >
              {unit.brief(figure)}
            </ValueLabel>
          ))}
          <Svg width={width * years.length} height={height + 2 * chartSize.marker} style={styles.markers}>
            {columns
              .flat()
              .reverse()
              .map(({ line, column, y }, index) => (
                <Marker
                  key={index}
                  line={line}
                  x={(column + 0.5) * width}
                  y={y + chartSize.marker}
                  solid={column === years.length - 1}
                />
              ))}
          </Svg>
        </>
      )}
    </Plot>
  );
}

interface Drawing {
  lines: readonly Line[];
  axis: Axis;
  height: number;
  columns: number;
  columnWidth: number;
}

function RulesAndLines({ lines, axis, height, columns, columnWidth }: Drawing): ReactNode {
  const { tints, hairline, muted } = usePalette();
  // Each unbroken stretch is a line of its own, so that nothing can bridge a gap.
  const stretches = lines.flatMap(({ figures, tint, look }) =>
    stretchesWhere(figures.map((figure) => figure !== null)).map(({ first, last }): DataSet => ({
      data: figures.map((figure) => ({ value: (figure ?? axis.min) - axis.min })),
      startIndex: first,
      endIndex: last,
      color: tints[tint].ink,
      strokeDashArray: look.dashes?.slice(),
    })),
  );
  return (
    <View testID="lines" style={chartLayer}>
      <LineChart
        // Given a new `dataSet` alone, the library goes on showing the old lines.
        key={JSON.stringify(stretches)}
        dataSet={stretches}
        thickness={chartSize.line}
        // Even a chart that is not animated runs its animation, unseen, for four seconds.
        animationDuration={0}
        hideDataPoints
        disableScroll
        height={height}
        width={columnWidth * columns}
        spacing={columnWidth}
        initialSpacing={columnWidth / 2}
        endSpacing={0}
        maxValue={axis.max - axis.min}
        noOfSections={sectionsOf(axis)}
        yAxisLabelTexts={range(axis.min, axis.max + 1, axis.step).map(String)}
        yAxisLabelWidth={chartSize.axisLabels}
        yAxisTextStyle={[typeScale.micro, { color: muted }]}
        yAxisExtraHeight={HEADROOM}
        yAxisThickness={0}
        xAxisColor={hairline}
        rulesColor={hairline}
        rulesType="solid"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  markers: { position: 'absolute', top: -chartSize.marker, left: chartSize.axisLabels },
});
