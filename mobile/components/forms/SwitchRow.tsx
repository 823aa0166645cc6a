import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { tick } from '@/core/haptics';
import { themedStyles } from '@/core/theme/theme';
import { corner, shadow, space, timing } from '@/tokens';
import { ListRow, type ListRowContent } from '../cards/ListRow';

interface Props extends ListRowContent {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** A row that is a switch from edge to edge. */
export function SwitchRow({ checked, onChange, ...content }: Props): ReactNode {
  const styles = useStyles();
  const slide = {
    transform: [{ translateX: checked ? TRAVEL : 0 }],
    transitionProperty: 'transform',
    transitionDuration: timing.quick,
  } as const;
  return (
    <ListRow
      {...content}
      role="switch"
      checked={checked}
      onPress={() => {
        tick();
        onChange(!checked);
      }}
      trailing={
        <View style={[styles.track, checked && styles.on, content.disabled && styles.disabled]}>
          <Animated.View style={[styles.thumb, slide]} />
        </View>
      }
    />
  );
}

const THUMB = 22;
const TRAVEL = 18;

const useStyles = themedStyles((palette) => ({
  track: {
    width: THUMB + TRAVEL + 2 * space.xxs,
    padding: space.xxs,
    borderRadius: corner.pill,
    backgroundColor: palette.outline,
  },
  on: { backgroundColor: palette.solid },
  disabled: { opacity: 0.4 },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: corner.pill,
    backgroundColor: palette.onSolid,
    boxShadow: shadow.low,
  },
}));
