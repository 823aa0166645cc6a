import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { gutter, space } from '@/tokens';

interface Props<Group> {
  groups: readonly Group[];
  above?: ReactElement;
  below?: ReactElement;
  children: (group: Group) => ReactElement;
}

/** A page of groups, which are drawn only as they come near the screen. */
export function GroupList<Group extends { key: string }>({ groups, above, below, children }: Props<Group>): ReactNode {
  return (
    <FlatList
      data={groups}
      renderItem={({ item }) => children(item)}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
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
