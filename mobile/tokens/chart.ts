export const chartSize = {
  /** The height between the lowest and the highest rule. */
  plot: 112,
  /** The same, where more than two lines share it. */
  tallPlot: 180,
  bars: 132,
  axisLabels: 28,
  line: 2.5,
  marker: 12,
  valueLabel: 15,
  widestBar: 44,
  swatch: 12,
  gapLabel: 40,
} as const;

/** Lines differ in their marker and dashes as well as in colour. */
export const lineLooks = [
  { marker: 'circle', dashes: undefined },
  { marker: 'square', dashes: [6, 4] },
  { marker: 'triangle', dashes: [2, 3] },
  { marker: 'diamond', dashes: [14, 4] },
] as const;
export type LineLook = (typeof lineLooks)[number];

export interface BarFill {
  light: string;
  dark: string;
  hatched: boolean;
}

/** Parts of a bar differ in lightness or hatching, so that they can be told apart in grey. */
export const barFills = [
  { light: '#1A4FC4', dark: '#BBD5FF', hatched: false },
  { light: '#5B9DF9', dark: '#5B93F0', hatched: false },
  { light: '#BFD8FD', dark: '#2A4C8C', hatched: false },
  { light: '#C9CED6', dark: '#52525B', hatched: true },
  { light: '#0E7490', dark: '#8CE3F2', hatched: true },
  { light: '#8B5CF6', dark: '#A78BFA', hatched: true },
  { light: '#374151', dark: '#F4F4F5', hatched: false },
  { light: '#DDD3FD', dark: '#433473', hatched: false },
] as const satisfies readonly BarFill[];
