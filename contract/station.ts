import { z } from 'zod';
import { Place, Prefecture } from './geography';

export const Station = Place.extend({
  id: z.string(),
  name: z.string(),
  kana: z.string(),
  romaji: z.string().nullable(),
  prefecture: Prefecture,
  /** The lines that call here, which tell stations of one name apart. */
  lines: z.array(z.object({ name: z.string(), color: z.string().nullable() })),
});
export type Station = z.infer<typeof Station>;

/** Without `q`, every station is listed, so that a phone can find the nearest without telling where it is. */
export const StationQuery = z.object({ q: z.string().max(100).optional() });
export type StationQuery = z.infer<typeof StationQuery>;

export const StationList = z.object({ stations: z.array(Station) });
export type StationList = z.infer<typeof StationList>;
