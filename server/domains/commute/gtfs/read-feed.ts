import { partition, pick, range } from 'es-toolkit';
import { MORNING, type Schedule } from '../network/network';
import { openArchive } from './archive';
import { type ServiceMorning, readCalendar } from './calendar';
import type { Feed, FeedTrip } from './feed';
import { readLines } from './lines';
import { readStops } from './stops';
import { type Platforms, platformsUnder, readTransferRules } from './transfers';
import { type ListedTrip, readTrips } from './trips';

const DAY_MINUTES = 24 * 60;

/** Reads a zipped GTFS feed. One that cannot be used throws, naming the file, the line and the cause. */
export function readFeed(zip: Uint8Array): Feed {
  const archive = openArchive(zip);
  const lines = readLines(archive);
  const lineOf = new Map([...lines.keys()].map((id, line) => [id, line]));
  const [linkRules, seatRules] = partition(
    readTransferRules(archive),
    ({ kind }) => kind === 'link' || kind === 'impossible',
  );
  const platforms = platformsUnder(linkRules);

  const services = new Map<string, ServiceMorning>();
  const trips = new Map<string | undefined, FeedTrip>();
  for (const trip of readTrips(archive, readStops(archive), [...lineOf.keys()]).values()) {
    const runs = morningRuns(trip).map(({ shift, daysLater }) => {
      const service = `${trip.serviceId}+${daysLater}`;
      services.set(service, { serviceId: trip.serviceId, daysLater });
      return { service, shift };
    });
    if (runs.length === 0) continue;
    // Which of a frequency's vehicles goes on as the block's next trip is not known.
    const block = trip.starts.length > 0 ? null : trip.blockId;
    const schedule = scheduleOf(trip, platforms);
    trips.set(trip.id, {
      id: trip.id,
      line: lineOf.get(trip.routeId)!,
      schedule,
      runs,
      block,
      through: [],
      notThrough: [],
    });
  }
  for (const { from, to, kind } of seatRules) {
    if (to.tripId) trips.get(from.tripId)?.[kind === 'through' ? 'through' : 'notThrough'].push(to.tripId);
  }

  const links = platforms.links();
  return {
    platforms: platforms.stops.map((stop) => pick(stop, ['id', 'name', 'lat', 'lng'])),
    lines: [...lines.values()],
    trips: [...trips.values()],
    links,
    givesLinks: links.some(
      ({ from, to, minutes }) => minutes !== null && platforms.stops[from] !== platforms.stops[to],
    ),
    ...readCalendar(archive, services),
  };
}

/** Seconds are dropped, as in a printed timetable. */
function minuteOf(seconds: number): number {
  return Math.floor(seconds / 60);
}

function morningRuns({ calls, starts }: ListedTrip): { shift: number; daysLater: number }[] {
  if (calls.length < 2) return [];
  const [first, last] = [minuteOf(calls[0]!.departure), minuteOf(calls.at(-1)!.arrival)];
  const delays = starts.length > 0 ? starts.map((start) => minuteOf(start) - first) : [0];
  return delays
    .flatMap((delay) =>
      range(Math.floor((last + delay) / DAY_MINUTES) + 1).map((daysLater) => ({
        shift: delay - daysLater * DAY_MINUTES,
        daysLater,
      })),
    )
    .filter(({ shift }) => first + shift <= MORNING.last && last + shift >= MORNING.first)
    .sort((a, b) => a.shift - b.shift);
}

function scheduleOf(trip: ListedTrip, platforms: Platforms): Schedule {
  const { calls } = trip;
  return {
    platforms: calls.map(({ stop }) => platforms.at(stop, trip)),
    arrivals: calls.map(({ arrival }) => minuteOf(arrival)),
    departures: calls.map(({ departure }) => minuteOf(departure)),
    noBoarding: [...calls.keys()].filter((call) => !calls[call]!.canBoard),
    noAlighting: [...calls.keys()].filter((call) => !calls[call]!.canAlight),
  };
}
