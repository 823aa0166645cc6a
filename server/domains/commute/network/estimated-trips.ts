import { metresBetween } from '@kayoeru/contract/geography';
import { minBy, range } from 'es-toolkit';
import { type Line, MORNING, type NamedPlace, type Platform, type Trip, platformsByStation } from './network';
import { busMinutes } from './pace';
import { vicinityOf } from './vicinity';

/** A line as the operator lists it. A gap in `position` is a stretch outside the area. */
export interface ListedLine {
  id: string;
  name: string;
  color: string | null;
  stops: { position: number; station: NamedPlace }[];
}

interface Call {
  station: NamedPlace;
  platform: number;
}

const HEADWAY_MINUTES = 5;
const MINUTES_A_STOP = 1;
const TRAIN_METRES_A_MINUTE = 1000;
const BUS: Line = { name: '', color: null, mode: 'bus', estimated: true, expiredOn: null };

/**
 * Trains for the stretches of line that no feed serves, and buses for the stations on no line.
 * The platforms that they need are numbered after the timetabled ones.
 */
export function estimateTrips(
  stations: readonly NamedPlace[],
  lines: readonly ListedLine[],
  timetabled: readonly Platform[],
): { platforms: Platform[]; trips: Trip[] } {
  const timetabledAt = platformsByStation(timetabled);
  const platforms = [...timetabled];

  function callAt(station: NamedPlace, existing: readonly number[] = []): Call {
    const { id, name, lat, lng } = station;
    const nearest = minBy(existing, (platform) => metresBetween(station, platforms[platform]!));
    return { station, platform: nearest ?? platforms.push({ name, lat, lng, stationId: id }) - 1 };
  }

  const trains = lines.flatMap(({ name, color, stops }) => {
    const line: Line = { name, color, mode: 'train', estimated: true, expiredOn: null };
    const stretches = stretchesOf(stops, (from, to) => !timetabledAt.has(from.id) || !timetabledAt.has(to.id));
    return stretches.flatMap((stretch) => {
      const isLoop = stretch[0]!.id === stretch.at(-1)!.id;
      const calls = stretch.slice(isLoop ? 1 : 0).map((station) => callAt(station, timetabledAt.get(station.id)));
      // Twice round, so that nobody has to change where the list of a loop's stations happens to end.
      return shuttle(line, isLoop ? [...calls, ...calls] : calls, trainMinutes);
    });
  });

  const servedAt = platformsByStation(platforms);
  const served = vicinityOf(stations.filter(({ id }) => servedAt.has(id)));
  const buses = stations.flatMap((station) => {
    const terminus = servedAt.has(station.id) ? undefined : served.nearest(station)?.item;
    return terminus ? shuttle(BUS, [callAt(station), callAt(terminus, servedAt.get(terminus.id))], busMinutes) : [];
  });

  return { platforms: platforms.slice(timetabled.length), trips: [...trains, ...buses] };
}

/** The unbroken runs of a line's stations whose every hop is wanted. */
export function stretchesOf(
  stops: ListedLine['stops'],
  isWanted: (from: NamedPlace, to: NamedPlace) => boolean = () => true,
): NamedPlace[][] {
  const stretches: NamedPlace[][] = [];
  stops.forEach(({ position, station }, index) => {
    const previous = stops[index - 1];
    if (previous?.position === position - 1 && isWanted(previous.station, station)) stretches.at(-1)!.push(station);
    else stretches.push([station]);
  });
  return stretches.filter((stretch) => stretch.length > 1);
}

function trainMinutes(metres: number): number {
  return MINUTES_A_STOP + metres / TRAIN_METRES_A_MINUTE;
}

/** Trips in both directions, all morning. */
function shuttle(line: Line, outward: readonly Call[], hopMinutes: (metres: number) => number): Trip[] {
  return [outward, outward.toReversed()].flatMap((calls) => {
    let elapsed = 0;
    const times = calls.map(({ station }, index) => {
      if (index > 0) elapsed += hopMinutes(metresBetween(calls[index - 1]!.station, station));
      return Math.round(elapsed);
    });
    const platforms = calls.map(({ platform }) => platform);
    const schedule = { platforms, arrivals: times, departures: times, noBoarding: [], noAlighting: [] };
    const first = Math.floor((MORNING.first - elapsed) / HEADWAY_MINUTES) * HEADWAY_MINUTES;
    return range(first, MORNING.last, HEADWAY_MINUTES).map((shift) => ({ line, schedule, shift, continuesAs: [] }));
  });
}
