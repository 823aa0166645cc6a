import { z } from 'zod';
import type { Archive } from './archive';
import type { Feed } from './feed';
import { Text } from './fields';

/** Buses, trolleybuses and coaches, in the basic and the extended route types. */
const BUS_TYPES = /^(3|11|[278]\d\d)$/;

const RouteRow = z.object({
  route_id: Text,
  route_short_name: Text.optional(),
  route_long_name: Text.optional(),
  route_type: Text,
  route_color: Text.regex(/^[0-9a-f]{6}$/i, 'is not a colour such as DA0442').optional(),
});

/** By route id. */
export function readLines(archive: Archive): Map<string, Feed['lines'][number]> {
  return new Map(
    archive('routes', RouteRow).map((row) => [
      row.route_id,
      {
        name: row.route_short_name ?? row.route_long_name ?? row.route_id,
        color: row.route_color ? `#${row.route_color}` : null,
        mode: BUS_TYPES.test(row.route_type) ? 'bus' : 'train',
      },
    ]),
  );
}
