import { useScheme } from '@/core/theme/theme';
import { type MapColors, mapColors } from '@/tokens/map';

export function useMapColors(): MapColors {
  return mapColors[useScheme()];
}
