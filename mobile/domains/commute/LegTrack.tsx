import type { CommuteLeg } from '@kayoeru/contract/commute';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/core/theme/theme';
import { corner, space } from '@/tokens';

const FOOTSTEPS = [1, 2, 3, 4];

/** The upright stroke beside a leg: solid in its line's colour, and dotted on foot. */
export function LegTrack({ mode, color }: Pick<CommuteLeg, 'mode' | 'color'>): ReactNode {
  const styles = useStyles();
  if (mode !== 'walk') return <View style={[styles.track, styles.ink, color !== null && { backgroundColor: color }]} />;
  return (
    <View style={styles.track}>
      {FOOTSTEPS.map((step) => (
        <View key={step} style={[styles.dot, styles.ink]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { width: space.xs, alignSelf: 'stretch', justifyContent: 'space-around' },
  dot: { height: space.xs },
  ink: { borderRadius: corner.pill, backgroundColor: palette.outline },
}));
