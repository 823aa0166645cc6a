import { fireEvent, renderHook, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { renderPart } from '@/test/render';
import { barFills, chartSize } from '@/tokens/chart';
import { useUnits } from '../units';
import { scoreAxis } from './axis';
import { BarPlot } from './BarPlot';
import { Hatching } from './Fill';
import { nthLook } from './line';
import { LinePlot } from './LinePlot';

const years = [2021, 2022, 2023, 2024, 2025, 2026];
const series = { name: 'SAPIX', figures: [54, 55, null, 56, 57, 58] };
const unit = renderHook(useUnits).result.current.score;

async function draw(plot: ReactNode) {
  await renderPart(plot);
  fireEvent(await screen.findByRole('img'), 'layout', { nativeEvent: { layout: { width: 328 } } });
  return screen.getAllByTestId('value', { includeHiddenElements: true }).map(({ props }) => props.children);
}

test('on a phone, a line is drawn in two pieces around its gap', async () => {
  const lines = [{ ...series, tint: 'blue' as const, look: nthLook(0) }];
  expect(await draw(<LinePlot years={years} lines={lines} unit={unit} axisFor={scoreAxis} />)).toEqual([
    '54',
    '55',
    '56',
    '57',
    '58',
  ]);
  const pieces = screen.UNSAFE_getAllByType(Path).filter(({ props }) => props.strokeWidth === chartSize.line);
  expect(pieces.map(({ props }) => props.d.match(/[ML]/g).join(''))).toEqual(['ML', 'MLL']);
});

test('on a phone, bars are drawn with their totals and hatching', async () => {
  const layers = [{ ...series, fill: barFills[3] }];
  expect(
    await draw(<BarPlot years={years} chosenYear={null} layers={layers} total={series} unit={unit} />),
  ).toHaveLength(5);
  expect(screen.UNSAFE_getAllByType(Hatching)).toHaveLength(years.length);
});
