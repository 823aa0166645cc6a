import { createRequire } from 'node:module';
import type { Feature, FeatureCollection, MultiPolygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

type Atlas = Topology<{ countries: GeometryCollection }>;

const JAPAN = '392';

/** Honshu and the islands off Tokyo Bay, from Natural Earth (public domain). */
export function sampleLand(): FeatureCollection {
  const atlas = createRequire(import.meta.url)('world-atlas/countries-10m.json') as Atlas;
  const features = atlas.objects.countries.geometries
    .filter((country) => country.id === JAPAN)
    .flatMap((country) => (feature(atlas, country) as Feature<MultiPolygon>).geometry.coordinates)
    .filter((island) => island.flat().some(isNearTokyo))
    .map((coordinates): Feature => ({ type: 'Feature', properties: {}, geometry: { type: 'Polygon', coordinates } }));
  return { type: 'FeatureCollection', features };
}

function isNearTokyo([lng = 0, lat = 0]: Position): boolean {
  return Math.hypot(lng - 139.7, lat - 35.7) < 1.2;
}
