import type { Commute, CommuteSummary, StationAccess } from '@kayoeru/contract/commute';
import type { StationReach } from '@kayoeru/contract/map';
import { type ClockTime, type Day, toMinutes } from '@kayoeru/contract/time';
import { memoize, uniqBy } from 'es-toolkit';
import { describeJourney, summarise } from './describe';
import { type Railways, buildNetwork } from './network/build';
import type { Gate } from './network/gates';
import { createPlanner } from './planner';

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
  /** The commute to each station in reach, as if a school with the usual start time stood on its platform. */
  reachFrom(origin: CommuteOrigin, maxTransfers: number): Promise<StationReach[]>;
}

/** The commutes between these stations and schools, on an ordinary weekday near today. */
export function commutesOf(railways: Railways, gates: readonly Gate[], today: Day): CommuteService {
  const network = buildNetwork(railways, today);
  const planner = createPlanner(network);
  const stations = new Map(railways.stations.map((station) => [station.id, station]));
  const schools = new Map(gates.map((gate, index) => [gate.id, { gate, index, ways: planner.waysTo(gate) }]));
  // A profile has 31 start times to choose from, and the search for one holds under 5 MB for the Tokyo area.
  const searchFor = memoize((usualStart: ClockTime) =>
    planner.searchTo(
      [...schools.values()].map(({ gate, ways }) => ({ ways, deadline: toMinutes(gate.classStart ?? usualStart) })),
    ),
  );

  return {
    async from({ stationId, usualStart }) {
      const destinations = await searchFor(usualStart);
      const home = planner.homeAt(stationId);
      const station = stations.get(stationId);
      return {
        summaryTo(schoolId, maxTransfers) {
          const school = schools.get(schoolId);
          const destination = school && destinations[school.index];
          const gist = destination && planner.gist(home, destination, maxTransfers);
          return gist ? summarise(gist, destination.deadline) : null;
        },
        routeTo(schoolId, maxTransfers) {
          const school = schools.get(schoolId);
          const journey = school && planner.journey(home, destinations[school.index]!, maxTransfers);
          return journey && station ? describeJourney(journey, station, school.gate, network.platforms) : null;
        },
      };
    },

    async stationsOf(schoolId) {
      const ways = uniqBy(schools.get(schoolId)?.ways.all ?? [], ({ stationId, mode }) => `${mode} ${stationId}`);
      return ways.flatMap(({ stationId, mode, minutes, estimated }) => {
        const station = stations.get(stationId ?? '');
        return station ? { stationId: station.id, name: station.name, mode, minutes, estimated } : [];
      });
    },

    async reachFrom({ stationId, usualStart }, maxTransfers) {
      const reach = await planner.minutesToStations(planner.homeAt(stationId), toMinutes(usualStart), maxTransfers);
      return railways.stations.flatMap(({ id, lat, lng }) => {
        const minutes = reach.get(id);
        return minutes === undefined ? [] : { lat, lng, minutes };
      });
    },
  };
}
