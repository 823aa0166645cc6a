import type { ReactNode } from 'react';
import { usePalette } from '@/core/theme/theme';
import { corner, lightPalette, shadow, size, space } from '@/tokens';
import type { SliderProps } from './slider-props';

const THUMB = `{
  appearance: none;
  box-sizing: border-box;
  width: ${space.xl}px;
  height: ${space.xl}px;
  border: ${space.xs}px solid ${lightPalette.onSolid};
  border-radius: ${corner.pill}px;
  background: currentColor;
  box-shadow: ${shadow.low}, ${shadow.low};
}`;

/** The browser's own slider, which works by keyboard as the library's web version does not. */
export function Slider({ label, valueText, onChange, ...range }: SliderProps): ReactNode {
  const { solid, hairline } = usePalette();
  const filled = `calc(${space.md}px + (100% - ${space.xl}px) * ${(range.value - range.min) / (range.max - range.min)})`;
  const track = `linear-gradient(to right, ${solid} ${filled}, ${hairline} 0) center / 100% ${space.xs}px no-repeat`;
  return (
    <>
      <style
        href="slider"
        precedence="default"
      >{`input::-webkit-slider-thumb ${THUMB} input::-moz-range-thumb ${THUMB}`}</style>
      <input
        {...range}
        type="range"
        aria-label={label}
        aria-valuetext={valueText}
        onChange={(event) => onChange(event.target.valueAsNumber)}
        style={{ appearance: 'none', width: '100%', height: size.target, margin: 0, color: solid, background: track }}
      />
    </>
  );
}
