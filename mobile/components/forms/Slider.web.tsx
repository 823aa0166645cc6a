import type { ReactNode } from 'react';
import { usePalette } from '@/core/theme/theme';
import { size } from '@/tokens';
import type { SliderProps } from './slider-props';

/** The browser's own slider, which works by keyboard as the library's web version does not. */
export function Slider({ label, valueText, onChange, ...range }: SliderProps): ReactNode {
  const palette = usePalette();
  return (
    <input
      {...range}
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ width: '100%', height: size.target, margin: 0, accentColor: palette.solid }}
    />
  );
}
