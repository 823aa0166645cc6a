import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { usePalette } from '@/core/theme/theme';
import { size } from '@/tokens';
import type { SliderProps } from './slider-props';

export function Slider({ label, valueText, min, max, step, value, onChange }: SliderProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumValue={min}
      maximumValue={max}
      step={step}
      value={value}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={palette.solid}
      maximumTrackTintColor={palette.hairline}
      thumbTintColor={palette.solid}
      style={{ height: size.target }}
    />
  );
}
