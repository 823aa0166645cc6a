import type { SearchResults } from '@kayoeru/contract/search';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LoadFailure, Spinner } from '@/components';
import type { Remote } from '@/core/network/api';
import { gutter, space } from '@/tokens';
import { useFavorites } from '../favorite/hooks';
import { useProfile } from '../profile/hooks';
import { useMapColors } from './colors';
import type { Size } from './geometry/camera';
import { LimitCard } from './LimitCard';
import { MapExplorer } from './MapExplorer';
import { pinsOf } from './scene';

interface Props {
  /** The search with every filter but the commute limit, which the map applies itself. */
  results: Remote<SearchResults>;
  maxMinutes: number | undefined;
  maxTransfers: number | undefined;
  onMaxMinutesChange: (minutes: number) => void;
  /** Left out while schools that lack a value are already shown. */
  onShowUnknown?: () => void;
  /** The switch back to the list. */
  viewSwitch: ReactNode;
  /** The chips of the other filters. */
  filters: ReactNode;
}

const USUAL_LIMIT = 60;

/** The schools within a commute limit of home, and those that ten more minutes would add. It fills the screen. */
export function CommuteMap(props: Props): ReactNode {
  const { results, maxMinutes = USUAL_LIMIT, maxTransfers, onMaxMinutesChange, viewSwitch, filters } = props;
  const { land } = useMapColors();
  const insets = useSafeAreaInsets();
  const { homeStation } = useProfile();
  const favorites = useFavorites().data;
  const [view, setView] = useState<Size>();
  const [top, setTop] = useState(0);
  // The slider's thumb never waits for the map.
  const limit = useDeferredValue(maxMinutes);
  if (!homeStation) return null;

  const pins = results.data && pinsOf(results.data.schools, limit, favorites?.map(({ schoolId }) => schoolId) ?? []);
  return (
    <View style={[styles.page, { backgroundColor: land }]} onLayout={({ nativeEvent: { layout } }) => setView(layout)}>
      <View
        style={[styles.controls, { paddingTop: insets.top + space.md }]}
        onLayout={({ nativeEvent: { layout } }) => setTop(layout.height)}
      >
        <LimitCard
          station={homeStation.name}
          limit={maxMinutes}
          pins={pins}
          onLimitChange={onMaxMinutesChange}
          viewSwitch={viewSwitch}
        />
        {filters}
      </View>
      {results.data && pins && view && top > 0 ? (
        <MapExplorer
          key={homeStation.id}
          station={homeStation}
          results={results.data}
          pins={pins}
          limit={limit}
          maxTransfers={maxTransfers}
          width={view.width}
          height={view.height}
          top={top}
          onShowUnknown={props.onShowUnknown}
        />
      ) : (
        <View style={[styles.waiting, { paddingTop: top }]}>
          {results.error && !results.isFetching ? (
            <LoadFailure error={results.error} onRetry={results.refetch} />
          ) : (
            <Spinner />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  controls: { position: 'absolute', left: 0, right: 0, zIndex: 1, gap: space.xs, pointerEvents: 'box-none' },
  waiting: { flex: 1, justifyContent: 'center', paddingHorizontal: gutter },
});
