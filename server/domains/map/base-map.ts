import type { BaseMap, MapPath } from '@kayoeru/contract/map';
import { groupBy, round } from 'es-toolkit';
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
  const lines = await readListedLines(db);

  const surveyed = featuresOf('tracks').map(({ properties, geometry }) => ({
    line: lines.find(({ id }) => id === String(properties?.line_id)),
    paths: pathsOf(geometry),
  }));
  const sketched = lines
    .filter((line) => !surveyed.some((track) => track.line === line))
    .map((line) => ({
      line,
      paths: stretchesOf(line.stops).map((stretch) => stretch.map(({ lng, lat }): Position => [lng, lat])),
    }));
  const byColor = groupBy([...surveyed, ...sketched], ({ line }) => line?.color ?? '');
  const stations = (await readStations(db)).sort((a, b) => b.lines.length - a.lines.length);

  return {
    land: featuresOf('land')
      .flatMap(({ geometry }) => pathsOf(geometry).map(thinned))
      .filter((ring) => ring.length > 3),
    tracks: Object.entries(byColor).map(([color, tracks]) => ({
      color: color || null,
      paths: tracks.flatMap(({ paths }) => paths.map(thinned)).filter((path) => path.length > 1),
    })),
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
