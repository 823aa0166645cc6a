import type { Commute, CommuteSummary, StationAccess } from '@kayoeru/contract/commute';
import type { ClockTime } from '@kayoeru/contract/time';
import type { Context } from '../../core/context';

export interface CommuteOrigin {
  stationId: string;
  /** Stands in for a school's start time where that is not known. */
  usualStart: ClockTime;
}

/** The commutes from one station. Null means no route within the longest commute. */
export interface CommutesFrom {
  summaryTo(schoolId: string, maxTransfers: number): CommuteSummary | null;
  routeTo(schoolId: string, maxTransfers: number): Commute | null;
}

export interface CommuteService {
  from(origin: CommuteOrigin): Promise<CommutesFrom>;
  /** Nearest first. */
  stationsOf(schoolId: string): Promise<StationAccess[]>;
}

export async function openCommuteService(_context: Context): Promise<CommuteService> {
  return { from: async () => ({ summaryTo: () => null, routeTo: () => null }), stationsOf: async () => [] }; // UNBUILT
}
