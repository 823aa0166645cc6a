import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { Column, Glyph } from '@/components';
import { usePalette } from '@/core/theme/theme';

const SIDE = 64;
const RING = { cx: SIDE / 2, cy: SIDE / 2, r: 29 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** A ring that closes as `progress` goes from 0 to 1. */
export function WaitDial({ progress }: { progress: number }): ReactNode {
  const { onSolid } = usePalette();
  return (
    <Column aria-hidden align="center" justify="center" style={styles.dial}>
      <Svg width={SIDE} height={SIDE} style={styles.fromTop}>
        <G fill="none" stroke={onSolid} strokeWidth={5} strokeLinecap="round">
          <Circle {...RING} opacity={0.25} />
          <Circle {...RING} strokeDasharray={`${progress * CIRCUMFERENCE} ${CIRCUMFERENCE}`} />
        </G>
      </Svg>
      <Glyph icon={AlarmClock} size="lg" tone="onSolid" />
    </Column>
  );
}

const styles = StyleSheet.create({
  dial: { width: SIDE, height: SIDE },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
