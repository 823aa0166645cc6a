import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { lightPalette, size } from '@/tokens';

const SIDES = { small: size.smallTile, large: 2 * size.tile };

/** The app's icon: a line from the home station to a school's pin. */
export function Mark({ scale }: { scale: keyof typeof SIDES }): ReactNode {
  const { solid, onSolid } = lightPalette;
  return (
    <Svg aria-hidden width={SIDES[scale]} height={SIDES[scale]} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={solid} />
      <G fill="none" stroke={onSolid} strokeWidth={6.5} strokeLinecap="round">
        <Circle cx={26} cy={72} r={7.5} />
        <Path d="M34 72h19a9 9 0 0 0 9-9v-6" />
      </G>
      <Path fill={onSolid} d="M62 16a18 18 0 0 1 18 18c0 11-11 20-18 27-7-7-18-16-18-27a18 18 0 0 1 18-18z" />
      <Circle cx={62} cy={34} r={7} fill={solid} />
    </Svg>
  );
}
