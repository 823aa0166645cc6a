import { strToU8, zipSync } from 'fflate';
import type { Commute } from '@kayoeru/contract/commute';
import { commutesOf } from '@kayoeru/server/domains/commute/commutes';
import { readFeed } from '@kayoeru/server/domains/commute/gtfs/read-feed';
import type { Gate } from '@kayoeru/server/domains/commute/network/gates';

/** So many metres north of station A. */
export function placeAt(metres: number) {
  return { lat: 35.5 + metres / 111_195, lng: 139.6 };
}

/** A, B, C and so on to H, 4 km apart on one meridian. */
export const STATIONS = 'ABCDEFGH'.split('').map((id, index) => ({ id, name: id, ...placeAt(index * 4000) }));

export const CALENDAR = 'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date';
export const STOPS = [
  'stop_id,stop_name,stop_lat,stop_lon,parent_station',
  ...STATIONS.map((station) => stopRow(station.id, station)),
];

export function stopRow(id: string, { lat, lng }: { lat: number; lng: number }, name = id, parent = '') {
  return [id, name, lat, lng, parent].join(',');
}

/**
 * The tables of a feed. A trip is written `'id service block': 'A 7:00, B 7:10 7:11, C, D 7:30 off'`, and is its
 * own route. `on` and `off` mark a call that is only for boarding, or only for alighting.
 */
export function feedTables(trips: Record<string, string>, tables: Record<string, string[]> = {}) {
  const listed = Object.entries(trips).map(([key, calls]) => {
    const [id, service = 'weekday', block = ''] = key.split(' ');
    return { id, service, block, calls: calls.split(', ') };
  });
  const callRow = (trip: string | undefined, call: string, index: number) => {
    const [arrival = '', departure = arrival] = call.match(/\d+:[\d:]+/g) ?? [];
    const flags = [call.endsWith(' off'), call.endsWith(' on')].map(Number);
    return [trip, call.split(' ')[0], index + 1, arrival, departure, ...flags].join(',');
  };
  return {
    stops: STOPS,
    routes: ['route_id,route_short_name,route_type', ...listed.map(({ id }) => `${id},${id},2`)],
    trips: [
      'trip_id,route_id,service_id,block_id',
      ...listed.map(({ id, service, block }) => `${id},${id},${service},${block}`),
    ],
    stop_times: [
      'trip_id,stop_id,stop_sequence,arrival_time,departure_time,pickup_type,drop_off_type',
      ...listed.flatMap(({ id, calls }) => calls.map((call, index) => callRow(id, call, index))),
    ],
    calendar: [CALENDAR, 'weekday,1,1,1,1,1,0,0,20270401,20280331'],
    ...tables,
  };
}

export function zipOf(tables: Record<string, string[]>, folder = '', write = (rows: string[]) => rows.join('\n')) {
  const present = Object.entries(tables).filter(([, rows]) => rows.length > 0);
  return zipSync(Object.fromEntries(present.map(([table, rows]) => [`${folder}${table}.txt`, strToU8(write(rows))])));
}

export function feedZip(trips: Record<string, string>, tables?: Record<string, string[]>) {
  return zipOf(feedTables(trips, tables));
}

interface Railway {
  feeds?: Uint8Array[];
  /** Each line's stations in order, such as `ABC`. A blank is a gap. */
  lines?: Record<string, string>;
  stations?: typeof STATIONS;
  school?: Partial<Gate>;
  today?: string;
}

/** The commutes to one school, which starts at 08:00 and is five minutes' walk from D unless it says otherwise. */
export function railway({ feeds = [], lines = {}, stations = STATIONS, school, today = '2027-05-10' }: Railway) {
  const listed = Object.entries(lines).map(([id, ids]) => ({
    id,
    name: id,
    color: null,
    stops: ids
      .split('')
      .flatMap((stationId, position) =>
        stations.filter((station) => station.id === stationId).map((station) => ({ position, station })),
      ),
  }));
  const gate: Gate = {
    id: 'school',
    name: 'School',
    ...placeAt(12_300),
    isApproximate: false,
    classStart: null,
    access: [{ stationId: 'D', mode: 'walk', minutes: 5 }],
    ...school,
  };
  const commutes = commutesOf({ stations, lines: listed, feeds: feeds.map(readFeed) }, [gate], today);
  return {
    commutes,
    route: async (stationId = 'A', maxTransfers = 3) =>
      (await commutes.from({ stationId, usualStart: '08:00' })).routeTo(gate.id, maxTransfers),
  };
}

/** `07:30 A red D 07:50`, with `+` before a line that one stays aboard for. */
export function itinerary(commute: Commute | null) {
  return commute?.legs.map(
    (leg) =>
      `${leg.departure} ${leg.from} ${leg.staysAboard ? '+' : ''}${leg.line || leg.mode} ${leg.to} ${leg.arrival}`,
  );
}
