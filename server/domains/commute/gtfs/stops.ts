import { z } from 'zod';
import type { NamedPlace } from '../network/network';
import type { Archive } from './archive';
import { Text, degrees } from './fields';

export interface Stop extends NamedPlace {
  parentId: string | undefined;
}

const StopRow = z.object({
  stop_id: Text,
  stop_name: Text.optional(),
  stop_lat: degrees(90).optional(),
  stop_lon: degrees(180).optional(),
  parent_station: Text.optional(),
});
type StopRow = z.infer<typeof StopRow>;

/** A stop takes what it lacks from its parent station. Nodes inside a station, which may have no position, are left out. */
export function readStops(archive: Archive): Map<string, Stop> {
  const rows = new Map<string | undefined, StopRow>(archive('stops', StopRow).map((row) => [row.stop_id, row]));
  const stops = new Map<string, Stop>();
  for (const { stop_id: id, parent_station: parentId, ...own } of rows.values()) {
    const parent = rows.get(parentId);
    const {
      stop_name: name = parent?.stop_name ?? id,
      stop_lat: lat = parent?.stop_lat,
      stop_lon: lng = parent?.stop_lon,
    } = own;
    if (lat !== undefined && lng !== undefined) stops.set(id, { id, name, lat, lng, parentId });
    else if (!parent) throw new Error(`stops.txt: stop "${id}" has no position.`);
  }
  return stops;
}
