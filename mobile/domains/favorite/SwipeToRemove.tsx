import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Column, Glyph } from '@/components';
import { themedStyles } from '@/core/theme/theme';

const SWIPE_DISTANCE = 88;

interface Props {
  onRemove: () => void;
  /** A browser ends a swipe of the mouse with a click, which the row must not take for a tap. */
  children: (isSwiping: boolean) => ReactNode;
}

export function SwipeToRemove({ onRemove, children }: Props): ReactNode {
  const styles = useStyles();
  const [isSwiping, setSwiping] = useState(false);
  return (
    <Swipeable
      rightThreshold={SWIPE_DISTANCE}
      renderRightActions={() => (
        <Column align="center" justify="center" style={styles.bin}>
          <Glyph icon={Trash} tone="onSolid" />
        </Column>
      )}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableWillOpen={onRemove}
      containerStyle={isSwiping && styles.uncovered}
      childrenContainerStyle={styles.cover}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}

const useStyles = themedStyles((palette) => ({
  bin: { width: SWIPE_DISTANCE },
  uncovered: { backgroundColor: palette.dangerSolid },
  cover: { backgroundColor: palette.page },
}));
