import { z } from 'zod';

const NOT_DEGREES = 'Positions must be longitude, then latitude, in degrees';
const Position = z.tuple(
  [z.number().min(-180, NOT_DEGREES).max(180, NOT_DEGREES), z.number().min(-85, NOT_DEGREES).max(85, NOT_DEGREES)],
  z.number(),
);
export type Position = z.infer<typeof Position>;

const Path = z.array(Position);

const Area = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: z.array(Path) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(Path)) }),
]);

const Track = z.discriminatedUnion('type', [
  z.object({ type: z.literal('LineString'), coordinates: Path }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(Path) }),
]);

type Geometry = z.infer<typeof Area | typeof Track>;

/** As much of a GeoJSON file as the map draws. */
export interface Layer {
  type: 'FeatureCollection';
  features: { type: 'Feature'; properties?: { line_id?: string | number | null } | null; geometry: Geometry | null }[];
}

function layerOf(geometry: z.ZodType<Geometry>): z.ZodType<Layer> {
  const properties = z.object({ line_id: z.union([z.string(), z.number()]).nullish() }).nullish();
  return z.object({
    type: z.literal('FeatureCollection'),
    features: z.array(z.object({ type: z.literal('Feature'), properties, geometry: geometry.nullable() })),
  });
}

export const LAYERS = { land: layerOf(Area), tracks: layerOf(Track) };
export type LayerKind = keyof typeof LAYERS;

/** Every line or ring of a geometry. */
export function pathsOf(geometry: Geometry | null): Position[][] {
  if (!geometry) return [];
  if (geometry.type === 'LineString') return [geometry.coordinates];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : geometry.coordinates;
}
