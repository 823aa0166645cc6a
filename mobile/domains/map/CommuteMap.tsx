import type { SearchResults } from '@kayoeru/contract/search';
import type { ReactNode } from 'react';
import type { Remote } from '@/core/network/api';

interface Props {
  /** The search with every filter but the commute limit, which the map applies itself. */
  results: Remote<SearchResults>;
  maxMinutes: number | undefined;
  maxTransfers: number | undefined;
  onMaxMinutesChange: (minutes: number) => void;
  /** The switch back to the list. */
  viewSwitch: ReactNode;
  /** The chips of the other filters. */
  filters: ReactNode;
}

export function CommuteMap({ viewSwitch }: Props): ReactNode {
  return viewSwitch; // UNBUILT
}
