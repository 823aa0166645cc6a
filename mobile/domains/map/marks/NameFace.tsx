import type { ReactNode } from 'react';
import Svg, { Text } from 'react-native-svg';
import { typeface } from '@/tokens';
import { mapSize } from '@/tokens/map';
import { useMapColors } from '../colors';
import type { NameMark } from './mark';

/** How far a Japanese character's baseline lies below its middle, in ems. */
const BASELINE = 0.38;

/** A name with a halo, which keeps it readable over lines. */
export function NameFace({ text, of, width, height }: Pick<NameMark, 'text' | 'of' | 'width' | 'height'>): ReactNode {
  const colors = useMapColors();
  const { fontFamily, fontWeight } = typeface.bold;
  const setting = {
    x: width / 2,
    y: height / 2 + BASELINE * mapSize.name,
    fontSize: mapSize.name,
    fontFamily,
    fontWeight,
  };
  return (
    <Svg width={width} height={height}>
      <Text
        {...setting}
        textAnchor="middle"
        fill="none"
        stroke={colors.halo}
        strokeWidth={mapSize.halo}
        strokeLinejoin="round"
      >
        {text}
      </Text>
      <Text {...setting} textAnchor="middle" fill={of === 'school' ? colors.schoolName : colors.stationName}>
        {text}
      </Text>
    </Svg>
  );
}
