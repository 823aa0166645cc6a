import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { gutter, space } from '@/tokens';

interface Props<Group> {
  groups: readonly Group[];
  above?: ReactElement;
  below?: ReactElement;
  children: (group: Group) => ReactElement;
}

const ROWS_A_SCREEN = 8;

/** A page of groups, which are drawn only as they come near the screen. */
export function GroupList<Group extends { key: string; rows: readonly unknown[] }>({
  groups,
  above,
  below,
  children,
}: Props<Group>): ReactNode {
  let screenful = 0;
  for (let rows = 0; rows < ROWS_A_SCREEN; screenful++) rows += groups[screenful]?.rows.length ?? ROWS_A_SCREEN;
  return (
    <FlatList
      data={groups}
      renderItem={({ item }) => children(item)}
      initialNumToRender={screenful}
      maxToRenderPerBatch={screenful}
      windowSize={5}
      ListHeaderComponent={above}
      ListFooterComponent={below}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: space.xl, paddingHorizontal: gutter, paddingTop: space.xs, paddingBottom: space.huge },
});
