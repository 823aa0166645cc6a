import type { LucideProps } from 'lucide-react-native';
import { forwardRef } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import type { Icon } from '@/components';
import { googleColors } from '@/tokens/google';

export const GoogleLogo: Icon = forwardRef<Svg, LucideProps>(({ size }, ref) => (
  <Svg ref={ref} width={size} height={size} viewBox="0 0 48 48">
    <G fill="none" strokeWidth={9.4}>
      <Path stroke={googleColors.red} d="M36.8 9.6A19.3 19.3 0 0 0 6.6 15.6" />
      <Path stroke={googleColors.yellow} d="M6.6 15.6A19.3 19.3 0 0 0 6.6 32.4" />
      <Path stroke={googleColors.green} d="M6.6 32.4A19.3 19.3 0 0 0 36.2 39" />
      <Path stroke={googleColors.blue} d="M36.2 39A19.3 19.3 0 0 0 42.6 24.4H24" />
    </G>
  </Svg>
));
