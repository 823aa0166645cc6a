import type { SchoolSummary } from '@kayoeru/contract/school';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gutter, space } from '@/tokens';
import { SchoolRow } from '../school/SchoolRow';
import type { AnsweredSearch } from './repository';
import { NoMatches, UnknownNotice } from './SearchHelp';

interface Props {
  results: AnsweredSearch;
  header: ReactElement;
  /** The schools that are ticked for comparing, or null when none are being picked. */
  picked: readonly string[] | null;
  onPress: (schoolId: string) => void;
}

type Item = SchoolSummary | 'noMatches' | 'unknownNotice';

export function ResultList({ results, header, picked, onPress }: Props): ReactNode {
  // Each search has a list of its own, which starts at the top and has its rows in reading order.
  const search = JSON.stringify({ ...results.query, includeUnknown: undefined });

  function contentOf(item: Item): ReactNode {
    if (item === 'noMatches') return <NoMatches results={results} />;
    if (item === 'unknownNotice') {
      return <UnknownNotice count={results.unknownCount} areShown={results.query.includeUnknown ?? false} />;
    }
    return <SchoolRow school={item} picked={picked?.includes(item.id)} onPress={onPress} />;
  }

  return (
    <FlashList
      key={search}
      data={itemsOf(results)}
      keyExtractor={(item) => (typeof item === 'string' ? item : `school ${item.id}`)}
      getItemType={(item) => (typeof item === 'string' ? item : 'school')}
      renderItem={({ item }) => <View style={styles.item}>{contentOf(item)}</View>}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

function itemsOf({ schools, unknownCount, query }: AnsweredSearch): Item[] {
  const matches = schools.length - (query.includeUnknown ? unknownCount : 0);
  return [
    ...(schools.length === 0 ? (['noMatches'] as const) : schools.slice(0, matches)),
    ...(unknownCount > 0 ? (['unknownNotice'] as const) : []),
    ...schools.slice(matches),
  ];
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: gutter, paddingBottom: space.xxl },
  item: { paddingBottom: space.sm },
});
