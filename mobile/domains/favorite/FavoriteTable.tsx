import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { type ScrollView, View } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Card, Column, Glyph, Row, Text } from '@/components';
import { tick } from '@/core/haptics';
import { themedStyles } from '@/core/theme/theme';
import { size, space } from '@/tokens';
import { useSchoolWord } from '../school/vocabulary';
import { useArranging } from './arranging';
import { FavoriteColumns } from './FavoriteColumns';
import { FavoriteRow } from './FavoriteRow';
import type { FavoriteEntry } from './repository';
import { SwipeToRemove } from './SwipeToRemove';
import { useTableText } from './table-texts';

interface Props {
  favorites: FavoriteEntry[];
  /** Scrolls when a row is dragged to its edge. */
  scroller: AnimatedRef<ScrollView>;
}

export function FavoriteTable({ favorites, scroller }: Props): ReactNode {
  const styles = useStyles();
  const { move, remove } = useArranging(favorites);
  return (
    <Card padding="none">
      <TableHead />
      <Sortable.Grid
        data={favorites}
        keyExtractor={({ schoolId }) => schoolId}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1}
        enableActiveItemSnap={false}
        overDrag="none"
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scroller}
        onDragStart={tick}
        onDragEnd={({ key, toIndex }) => move(key, toIndex)}
        renderItem={({ item: favorite }) => (
          <Row testID="favorite" gap="none" style={styles.row}>
            <Sortable.Handle>
              <View testID="drag-handle" style={styles.handle}>
                <Glyph icon={GripVertical} size="sm" tone="outline" />
              </View>
            </Sortable.Handle>
            <Column grow>
              <SwipeToRemove onRemove={() => remove(favorite)}>
                {(isSwiping) => <FavoriteRow favorite={favorite} disabled={isSwiping} />}
              </SwipeToRemove>
            </Column>
          </Row>
        )}
      />
    </Card>
  );
}

function TableHead(): ReactNode {
  const styles = useStyles();
  const t = useTableText();
  const word = useSchoolWord();
  const title = (text: string): ReactNode => (
    <Text variant="caption" tone="muted">
      {text}
    </Text>
  );
  return (
    <View style={styles.head}>
      <FavoriteColumns
        name={title(t('school'))}
        score={title(word('score'))}
        commute={title(t('commute'))}
        firstExam={title(t('firstExam'))}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  head: {
    paddingVertical: space.sm,
    paddingLeft: size.target,
    paddingRight: space.md,
    backgroundColor: palette.surface,
  },
  row: { borderTopWidth: 1, borderColor: palette.hairline, backgroundColor: palette.page },
  handle: { width: size.target, height: 2 * size.target, alignItems: 'center', justifyContent: 'center' },
}));
