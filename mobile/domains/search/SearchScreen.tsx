import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactNode, useState } from 'react';
import { Segmented } from '@/components';
import { CommuteMap } from '../map/CommuteMap';
import { FilterChips } from './FilterChips';
import { useSearchFilters, useSearchResults } from './hooks';
import { ListView } from './ListView';
import { useSearchText } from './texts';

/** One search, as a list or as a map. */
export function SearchScreen(): ReactNode {
  const t = useSearchText();
  const [view, setView] = useState<'list' | 'map'>('list');
  const views = [
    { value: 'list', label: t('list'), icon: List },
    { value: 'map', label: t('map'), icon: MapIcon },
  ] as const;
  const viewSwitch = <Segmented label={t('view')} options={views} value={view} onChange={setView} />;
  return view === 'map' ? (
    <MapView viewSwitch={viewSwitch} />
  ) : (
    <ListView viewSwitch={viewSwitch} onShowMap={() => setView('map')} />
  );
}

function MapView({ viewSwitch }: { viewSwitch: ReactNode }): ReactNode {
  const { query, change } = useSearchFilters();
  // The map applies the limit itself, so that its slider needs no request.
  const results = useSearchResults({ ...query, maxMinutes: undefined });
  return (
    <CommuteMap
      results={results}
      maxMinutes={query.maxMinutes}
      maxTransfers={query.maxTransfers}
      onMaxMinutesChange={(maxMinutes) => change({ maxMinutes })}
      onShowUnknown={query.includeUnknown ? undefined : () => change({ includeUnknown: true })}
      viewSwitch={viewSwitch}
      filters={<FilterChips except="minutes" floats />}
    />
  );
}
