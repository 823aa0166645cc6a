import type { BaseMap, MapPath } from '@kayoeru/contract/map';
import { round } from 'es-toolkit';
import simplify from 'simplify-js';
import type { Db } from '../../core/database';
import { stretchesOf } from '../commute/network/estimated-trips';
import { readListedLines } from '../commute/repository';
import { readStations } from '../station/repository';
import { type Layer, type LayerKind, type Position, pathsOf } from './layer';
import { mapLayers } from './model';

/** About 30 m. */
const TOLERANCE_DEGREES = 0.0003;
const DECIMALS = 4;

export async function readBaseMap(db: Db): Promise<BaseMap> {
  const layers = await db.select().from(mapLayers);
  const featuresOf = (wanted: LayerKind): Layer['features'] =>
    layers.find(({ kind }) => kind === wanted)?.features.features ?? [];
  const pathsIn = (kind: LayerKind): MapPath[] =>
    featuresOf(kind).flatMap(({ geometry }) => pathsOf(geometry).map(thinned));

  const surveyed = new Set(featuresOf('tracks').map(({ properties }) => String(properties?.line_id)));
  const sketched = (await readListedLines(db))
    .filter(({ id }) => !surveyed.has(id))
    .flatMap(({ stops }) => stretchesOf(stops))
    .map((stretch) => thinned(stretch.map(({ lng, lat }) => [lng, lat])));

  const stations = (await readStations(db)).sort((a, b) => b.lines.length - a.lines.length);

  return {
    land: pathsIn('land').filter((ring) => ring.length > 3),
    tracks: [...pathsIn('tracks'), ...sketched].filter((path) => path.length > 1),
    stations: stations.map(({ name, romaji, lat, lng }) => ({ name, romaji, lat, lng })),
  };
}

function thinned(path: readonly Position[]): MapPath {
  const points = simplify(
    path.map(([x, y]) => ({ x, y })),
    TOLERANCE_DEGREES,
  );
  return points.map(({ x, y }) => [round(x, DECIMALS), round(y, DECIMALS)]);
}
