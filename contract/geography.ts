import { z } from 'zod';

export const PREFECTURES = ['tokyo', 'kanagawa', 'chiba', 'saitama', 'ibaraki', 'tochigi'] as const;
export const Prefecture = z.enum(PREFECTURES);
export type Prefecture = z.infer<typeof Prefecture>;

export const Place = z.object({ lat: z.number(), lng: z.number() });
export type Place = z.infer<typeof Place>;

const EARTH_RADIUS_METRES = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The great-circle distance, by the haversine formula. */
export function metresBetween(from: Place, to: Place): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(north ** 2 + narrowing * east ** 2));
}
