import { typeface } from './typeface';

export const typeScale = {
  display: { ...typeface.bold, fontSize: 28, lineHeight: 38 },
  figure: { ...typeface.bold, fontSize: 24, lineHeight: 32 },
  title: { ...typeface.bold, fontSize: 20, lineHeight: 28 },
  heading: { ...typeface.bold, fontSize: 17, lineHeight: 25 },
  reading: { ...typeface.regular, fontSize: 16, lineHeight: 30 },
  /** At 16 points, Safari does not zoom in on a field. */
  field: { ...typeface.regular, fontSize: 16 },
  body: { ...typeface.regular, fontSize: 15, lineHeight: 22 },
  small: { ...typeface.regular, fontSize: 13, lineHeight: 19 },
  caption: { ...typeface.regular, fontSize: 12, lineHeight: 17 },
  micro: { ...typeface.regular, fontSize: 10, lineHeight: 14 },
} as const;

export type TypeStyle = keyof typeof typeScale;
