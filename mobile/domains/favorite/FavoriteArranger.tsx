import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RoundButton, Row, RowGroup, Text } from '@/components';
import { space } from '@/tokens';
import { briefName } from '../school/identity';
import { SchoolTile } from '../school/SchoolTile';
import { useArranging } from './arranging';
import type { FavoriteEntry } from './repository';
import { useTableText } from './table-texts';

/** Does by buttons what the table does by dragging and swiping. */
export function FavoriteArranger({ favorites }: { favorites: FavoriteEntry[] }): ReactNode {
  const t = useTableText();
  const { move, remove } = useArranging(favorites);
  return (
    <RowGroup>
      {favorites.map((favorite, place) => {
        const { id, name: school } = favorite.school;
        return (
          <Row key={id} gap="none" style={styles.row}>
            <Row grow>
              <SchoolTile school={favorite.school} scale="small" />
              <Text bold grow>
                {briefName(favorite.school)}
              </Text>
            </Row>
            <RoundButton
              bare
              icon={ArrowUp}
              label={t('moveUp', { school })}
              disabled={place === 0}
              onPress={() => move(id, place - 1)}
            />
            <RoundButton
              bare
              icon={ArrowDown}
              label={t('moveDown', { school })}
              disabled={place === favorites.length - 1}
              onPress={() => move(id, place + 1)}
            />
            <RoundButton
              bare
              icon={Trash}
              tone="danger"
              label={t('remove', { school })}
              onPress={() => remove(favorite)}
            />
          </Row>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm, paddingLeft: space.md } });
