import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { Column, Row, Text } from '@/components';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { usePalette } from '@/core/theme/theme';
import { chartSize } from '@/tokens/chart';
import { knownFigures } from '../series';
import { useHistoryText } from '../texts';
import type { ChartView } from './ChartSection';
import type { Line } from './line';
import { LinePlot, type LinePlotProps } from './LinePlot';
import { Marker } from './Marker';
import { ChangeBadge } from './Trend';
import { YearTable } from './YearTable';

/** Some lines with their legend, or the table of their figures. */
export function Lines({ view, ...plot }: LinePlotProps & { view: ChartView }): ReactNode {
  const { years, lines, unit } = plot;
  const gapsText = useGapsText(years, lines);
  if (view === 'table') return <YearTable years={years} rows={lines.map((line) => ({ ...line, write: unit.brief }))} />;
  return (
    <>
      <LinePlot {...plot} />
      {lines.length > 1 && (
        <Column role="list" gap="sm">
          {lines.map((line, index) => (
            <Row key={index} role="listitem">
              <LineSample line={line} />
              <Column grow>
                <Text variant="small">{line.name}</Text>
                {gapsText(line) !== null && (
                  <Text variant="micro" tone="muted">
                    {gapsText(line)}
                  </Text>
                )}
              </Column>
              <ChangeBadge series={line} unit={unit} />
            </Row>
          ))}
        </Column>
      )}
    </>
  );
}

const SAMPLE = { width: 32, height: chartSize.marker + 2 };

function LineSample({ line }: { line: Line }): ReactNode {
  const { ink } = usePalette().tints[line.tint];
  return (
    <Svg aria-hidden {...SAMPLE}>
      <Path
        d={`M0 ${SAMPLE.height / 2}h${SAMPLE.width}`}
        stroke={ink}
        strokeWidth={chartSize.line}
        strokeDasharray={line.look.dashes}
      />
      <Marker line={line} x={SAMPLE.width / 2} y={SAMPLE.height / 2} />
    </Svg>
  );
}

/** The plot labels only the years that every line lacks, so the legend names each line's own. */
function useGapsText(years: readonly number[], lines: readonly Line[]): (line: Line) => string | null {
  const t = useText();
  const history = useHistoryText();
  const { facts } = useFormats();
  const isDrawn = (column: number): boolean => lines.some(({ figures }) => figures[column] !== null);
  return ({ figures }) => {
    if (knownFigures(figures).length === 0) return history('noData');
    const own = years.filter((_, column) => figures[column] === null && isDrawn(column));
    return own.length > 0 ? t('gaps', { years: facts(...own.map(String)) }) : null;
  };
}

const useText = defineTexts({ gaps: { ja: '{{years}}年はデータなし', en: 'No data for {{years}}' } });
