import { metresBetween } from '@kayoeru/contract/geography';
import { range } from 'es-toolkit';
import { z } from 'zod';
import type { Archive } from './archive';
import { Count, Seconds, Text, reference } from './fields';
import type { Stop } from './stops';

export interface Call {
  sequence: number;
  stop: Stop;
  /** In seconds. NaN until a call with no time has been given one. */
  arrival: number;
  departure: number;
  canBoard: boolean;
  canAlight: boolean;
}

export interface ListedTrip {
  id: string;
  routeId: string;
  serviceId: string;
  blockId: string | null;
  calls: Call[];
  /** When it leaves its first stop, in seconds, if it runs at a frequency. */
  starts: number[];
}

const NOT_AVAILABLE = '1';
const SHORTEST_HEADWAY_SECONDS = 60;

/** The trips, by id, each with its calls in order and timed. */
export function readTrips(
  archive: Archive,
  stops: ReadonlyMap<string, Stop>,
  routeIds: readonly string[],
): Map<string, ListedTrip> {
  const route_id = reference(new Map(routeIds.map((id) => [id, id])), 'routes.txt');
  const trips = new Map<string, ListedTrip>();
  for (const row of archive(
    'trips',
    z.object({ trip_id: Text, route_id, service_id: Text, block_id: Text.optional() }),
  )) {
    const { trip_id: id, route_id: routeId, service_id: serviceId, block_id: blockId = null } = row;
    trips.set(id, { id, routeId, serviceId, blockId, calls: [], starts: [] });
  }
  readCalls(archive, trips, stops);
  readFrequencies(archive, trips);
  for (const trip of trips.values()) if (trip.calls.length > 1) timeCalls(trip);
  return trips;
}

function readCalls(archive: Archive, trips: ReadonlyMap<string, ListedTrip>, stops: ReadonlyMap<string, Stop>): void {
  const CallRow = z.object({
    trip_id: reference(trips, 'trips.txt'),
    stop_id: reference(stops, 'stops.txt').optional(),
    stop_sequence: Count,
    arrival_time: Seconds.optional(),
    departure_time: Seconds.optional(),
    pickup_type: Text.optional(),
    drop_off_type: Text.optional(),
    start_pickup_drop_off_window: Text.optional(),
  });
  for (const row of archive('stop_times', CallRow)) {
    // A call on demand has no time that a commute could count on.
    if (row.start_pickup_drop_off_window) continue;
    if (!row.stop_id) throw new Error(`stop_times.txt: trip "${row.trip_id.id}" has a call with no stop_id.`);
    row.trip_id.calls.push({
      sequence: row.stop_sequence,
      stop: row.stop_id,
      arrival: row.arrival_time ?? row.departure_time ?? NaN,
      departure: row.departure_time ?? row.arrival_time ?? NaN,
      canBoard: row.pickup_type !== NOT_AVAILABLE,
      canAlight: row.drop_off_type !== NOT_AVAILABLE,
    });
  }
}

function readFrequencies(archive: Archive, trips: ReadonlyMap<string, ListedTrip>): void {
  const Frequency = z.object({
    trip_id: reference(trips, 'trips.txt'),
    start_time: Seconds,
    end_time: Seconds,
    headway_secs: Count.refine((seconds) => seconds > 0, 'is not above 0'),
  });
  for (const { trip_id: trip, start_time, end_time, headway_secs } of archive('frequencies', Frequency)) {
    trip.starts.push(...range(start_time, end_time, Math.max(headway_secs, SHORTEST_HEADWAY_SECONDS)));
  }
}

function timeCalls({ id, calls }: ListedTrip): void {
  calls.sort((a, b) => a.sequence - b.sequence);
  if (Number.isNaN(calls[0]!.departure + calls.at(-1)!.arrival)) {
    throw new Error(`stop_times.txt: trip "${id}" has no time at its first or last stop.`);
  }
  let lastTimed = 0;
  calls.forEach((call, index) => {
    if (Number.isNaN(call.arrival)) return;
    if (call.departure < call.arrival || (index > 0 && call.arrival < calls[lastTimed]!.departure)) {
      throw new Error(`stop_times.txt: trip "${id}" goes back in time at stop_sequence ${call.sequence}.`);
    }
    if (index > lastTimed + 1) interpolate(calls.slice(lastTimed, index + 1));
    lastTimed = index;
  });
}

/** Times the calls between the first and the last by their distance along the way. */
function interpolate(calls: readonly Call[]): void {
  let total = 0;
  const distances = calls.map((call, index) => (total += metresBetween((calls[index - 1] ?? call).stop, call.stop)));
  const start = calls[0]!.departure;
  const duration = calls.at(-1)!.arrival - start;
  calls.slice(1, -1).forEach((call, index) => {
    call.arrival = call.departure = start + Math.round((duration * distances[index + 1]!) / (total || 1));
  });
}
