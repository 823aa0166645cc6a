import { z } from 'zod';
import { Place } from './geography';

/** Longitude and latitude, as in GeoJSON. */
const Path = z.array(z.tuple([z.number(), z.number()]));
export type MapPath = z.infer<typeof Path>;

/** What the app draws where it has no Google map. */
export const BaseMap = z.object({
  /** Closed rings. All else is sea, unless there are none. */
  land: z.array(Path),
  tracks: z.array(z.object({ color: z.string().nullable(), paths: z.array(Path) })),
  /** The most important first. */
  stations: z.array(Place.extend({ name: z.string(), romaji: z.string().nullable() })),
});
export type BaseMap = z.infer<typeof BaseMap>;

/** A station, and the commute to it from home. */
export const StationReach = Place.extend({ minutes: z.int() });
export type StationReach = z.infer<typeof StationReach>;

export const Reach = z.object({ stations: z.array(StationReach) });
export type Reach = z.infer<typeof Reach>;
