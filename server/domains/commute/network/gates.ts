import type { StationAccess } from '@kayoeru/contract/commute';
import type { ClockTime } from '@kayoeru/contract/time';
import type { NamedPlace, Platform } from './network';
import { busMinutes, walkMinutes } from './pace';
import type { Vicinity } from './vicinity';

export interface Gate extends NamedPlace {
  isApproximate: boolean;
  classStart: ClockTime | null;
  /** The operator's own ways to it. */
  access: Pick<StationAccess, 'stationId' | 'mode' | 'minutes'>[];
}

/** The last part of a commute: to the gate from any of some platforms, or from their station if it is home. */
export interface WayToGate extends Pick<StationAccess, 'mode' | 'minutes' | 'estimated'> {
  stationId: string | null;
  platforms: readonly number[];
}

export interface WaysToGate {
  /** Quickest first. */
  all: readonly WayToGate[];
  /** The quickest from each platform, and from each station, that has one. */
  fromPlatform: ReadonlyMap<number, WayToGate>;
  fromStation: ReadonlyMap<string | null, WayToGate>;
  /** They are all on foot, or all by bus. */
  areAlike: boolean;
}

const LONGEST_WALK_METRES = 1600;
const EASY_WALK_METRES = 960;
const BUS_CHOICE_METRES = 1500;

export function waysTo(
  gate: Gate,
  platforms: Vicinity<Platform>,
  platformsAt: ReadonlyMap<string, number[]>,
): WaysToGate {
  const given = gate.access.map((way) => ({
    ...way,
    estimated: false,
    platforms: platformsAt.get(way.stationId) ?? [],
  }));
  return indexWays(given.length > 0 ? given : measuredWays(gate, platforms));
}

export function indexWays(ways: readonly WayToGate[]): WaysToGate {
  const all = ways.toSorted((a, b) => a.minutes - b.minutes);
  const quickestLast = all.toReversed();
  return {
    all,
    fromPlatform: new Map(quickestLast.flatMap((way) => way.platforms.map((platform) => [platform, way]))),
    fromStation: new Map(quickestLast.map((way) => [way.stationId, way])),
    areAlike: all.every(({ mode }) => mode === all[0]!.mode),
  };
}

function measuredWays(gate: Gate, platforms: Vicinity<Platform>): WayToGate[] {
  const nearest = platforms.nearest(gate)?.metres ?? 0;
  // Beyond an easy walk the bus is always the quicker, so the walks need no listing beside it.
  const isByBus = nearest > EASY_WALK_METRES;
  const reach = isByBus ? nearest + BUS_CHOICE_METRES : LONGEST_WALK_METRES;
  return platforms.within(gate, reach).map(({ item, index, metres }) => ({
    stationId: item.stationId,
    mode: isByBus ? 'bus' : 'walk',
    minutes: isByBus ? busMinutes(metres) : walkMinutes(metres),
    estimated: isByBus || gate.isApproximate,
    platforms: [index],
  }));
}
