import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { usePalette } from '@/core/theme/theme';
import type { Line } from './line';

// Each outline is drawn from the marker's centre.
const OUTLINES: Record<Line['look']['marker'], string> = {
  circle: 'm-4 0a4 4 0 1 0 8 0a4 4 0 1 0-8 0z',
  square: 'm-3.5-3.5h7v7h-7z',
  triangle: 'm0-4l4.5 8h-9z',
  diamond: 'm0-5l5 5l-5 5l-5-5z',
};

interface Props {
  line: Line;
  x: number;
  y: number;
  solid?: boolean;
}

export function Marker({ line, x, y, solid }: Props): ReactNode {
  const { tints, page } = usePalette();
  const { ink } = tints[line.tint];
  return (
    <Path
      testID="marker"
      d={`M${x} ${y}${OUTLINES[line.look.marker]}`}
      fill={solid ? ink : page}
      stroke={ink}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  );
}
