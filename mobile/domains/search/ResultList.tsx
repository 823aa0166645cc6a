import type { SchoolSummary } from '@kayoeru/contract/school';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useDeferredValue, useState } from 'react';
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

/** In points. The web's default is twice as far, and every row that is drawn costs each search its time. */
const DRAWN_BEYOND = 250;

type Item = SchoolSummary | 'noMatches' | 'unknownNotice';

export function ResultList({ picked, onPress, ...newest }: Props): ReactNode {
  // A slider's thumb and the count of matches never wait for the rows.
  const results = useDeferredValue(newest.results);
  const header = useDeferredValue(newest.header);
  const { edition, noteScroll } = useEdition(JSON.stringify({ ...results.query, includeUnknown: undefined }));

  function contentOf(item: Item): ReactNode {
    if (item === 'noMatches') return <NoMatches results={results} />;
    if (item === 'unknownNotice') {
      return <UnknownNotice count={results.unknownCount} areShown={results.query.includeUnknown ?? false} />;
    }
    return <SchoolRow school={item} picked={picked?.includes(item.id)} onPress={onPress} />;
  }

  return (
    <FlashList
      key={edition}
      data={itemsOf(results)}
      getItemType={(item) => (typeof item === 'string' ? item : 'school')}
      renderItem={({ item }) => <View style={styles.item}>{contentOf(item)}</View>}
      drawDistance={DRAWN_BEYOND}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      onScroll={noteScroll}
    />
  );
}

/**
 * A new search fills the rows that are there, which is much faster than making them. Once scrolled, those are out of
 * reading order, so the next search gets a new edition of the list, which starts at the top.
 */
function useEdition(search: string): { edition: number; noteScroll: () => void } {
  const [edition, setEdition] = useState(0);
  const [scrolledSearch, setScrolledSearch] = useState<string | null>(null);
  if (scrolledSearch !== null && scrolledSearch !== search) {
    setEdition(edition + 1);
    setScrolledSearch(null);
  }
  return { edition, noteScroll: () => setScrolledSearch(search) };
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
