import { metresBetween } from '@kayoeru/contract/geography';
import { sortBy, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { SAME_PLATFORM_MINUTES, changeMinutes } from '../network/pace';
import type { Archive } from './archive';
import type { FeedLink } from './feed';
import { Count, Text } from './fields';
import type { Stop } from './stops';
import type { ListedTrip } from './trips';

/** One side of a rule: a stop or a parent station, and perhaps only one route or trip there. */
interface Side {
  stopId: string | undefined;
  routeId: string | undefined;
  tripId: string | undefined;
}

export interface TransferRule {
  from: Side;
  to: Side;
  kind: (typeof KINDS)[number];
  seconds: number | undefined;
}

/** A stop, or the share of it that a route or trip with rules of its own has to itself. */
interface Berth extends Omit<Side, 'stopId'> {
  stop: Stop;
  platform: number;
}

/** By `transfer_type`. */
const KINDS = ['link', 'link', 'link', 'impossible', 'through', 'notThrough'] as const;

const Id = Text.optional();
const RuleRow = z.object({
  from_stop_id: Id,
  to_stop_id: Id,
  from_route_id: Id,
  to_route_id: Id,
  from_trip_id: Id,
  to_trip_id: Id,
  transfer_type: Count.refine((type) => type < KINDS.length, 'is not from 0 to 5').default(0),
  min_transfer_time: Count.optional(),
});

export function readTransferRules(archive: Archive): TransferRule[] {
  return archive('transfers', RuleRow).map((row) => ({
    from: { stopId: row.from_stop_id, routeId: row.from_route_id, tripId: row.from_trip_id },
    to: { stopId: row.to_stop_id, routeId: row.to_route_id, tripId: row.to_trip_id },
    kind: KINDS[row.transfer_type]!,
    seconds: row.min_transfer_time,
  }));
}

export interface Platforms {
  /** The platform at which a trip calls at a stop. It is made when it is first asked for. */
  at(stop: Stop, trip: ListedTrip): number;
  /** The stop of each platform made so far. */
  stops: Stop[];
  links(): FeedLink[];
}

/**
 * The search knows changes only between platforms. So a route or trip that a rule singles out gets a
 * platform of its own at that stop, and each rule becomes links between the platforms that it covers.
 */
export function platformsUnder(rules: readonly TransferRule[]): Platforms {
  const singledOut = new Set(
    rules
      .flatMap(({ from, to }) => [from, to])
      .map(({ stopId, routeId, tripId }) => keyOf(stopId, tripId ? { tripId } : { routeId })),
  );
  const hasNarrowRules = rules.some(({ from, to }) => narrowness(from) + narrowness(to) > 0);
  const stops: Stop[] = [];
  const berthsAt = new Map<string | undefined, Berth[]>();

  function isSingledOut({ id, parentId }: Stop, by: Partial<Side>): boolean {
    return hasNarrowRules && (singledOut.has(keyOf(id, by)) || singledOut.has(keyOf(parentId, by)));
  }

  function at(stop: Stop, trip: ListedTrip): number {
    const tripId = isSingledOut(stop, { tripId: trip.id }) ? trip.id : undefined;
    const routeId = tripId || isSingledOut(stop, { routeId: trip.routeId }) ? trip.routeId : undefined;
    const known = berthsAt
      .get(stop.id)
      ?.find((berth) => berth.stop === stop && berth.tripId === tripId && berth.routeId === routeId);
    if (known) return known.platform;
    const berth = { stop, routeId, tripId, platform: stops.push(stop) - 1 };
    for (const id of [stop.id, stop.parentId]) if (id) berthsAt.set(id, [...(berthsAt.get(id) ?? []), berth]);
    return berth.platform;
  }

  function berthsOf({ stopId, routeId, tripId }: Side): Berth[] {
    const berths = berthsAt.get(stopId) ?? [];
    return berths.filter((berth) => (tripId ? berth.tripId === tripId : !routeId || berth.routeId === routeId));
  }

  function links(): FeedLink[] {
    const candidates = rules.flatMap((rule) =>
      berthsOf(rule.from).flatMap((from) => berthsOf(rule.to).map((to) => linkUnder(rule, from, to))),
    );
    // Of the rules for one pair of platforms, the narrowest comes last and stays.
    const byPair = new Map(sortBy(candidates, ['rank']).map(({ link }) => [`${link.from} ${link.to}`, link]));
    return [...byPair.values()];
  }

  return { at, stops, links };
}

function keyOf(stopId: string | undefined, { routeId, tripId }: Partial<Side>): string {
  return JSON.stringify([stopId, routeId, tripId]);
}

/** As the standard ranks them: one trip is narrower than two routes. */
function narrowness({ routeId, tripId }: Side): number {
  return tripId ? 9 : Number(routeId !== undefined) * 3;
}

function linkUnder(rule: TransferRule, from: Berth, to: Berth): { rank: number; link: FeedLink } {
  const namesPlatforms = sumBy([rule.from.stopId === from.stop.id, rule.to.stopId === to.stop.id], Number);
  return {
    rank: narrowness(rule.from) + narrowness(rule.to) + namesPlatforms,
    link: { from: from.platform, to: to.platform, minutes: minutesUnder(rule, from.stop, to.stop) },
  };
}

function minutesUnder({ kind, seconds }: TransferRule, from: Stop, to: Stop): number | null {
  if (kind === 'impossible') return null;
  if (from === to) return SAME_PLATFORM_MINUTES;
  return seconds === undefined ? changeMinutes(metresBetween(from, to)) : Math.max(1, Math.ceil(seconds / 60));
}
