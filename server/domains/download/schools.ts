import { readFile } from 'node:fs/promises';
import type { SchoolType } from '@kayoeru/contract/school';
import { sortBy } from 'es-toolkit';
import { type UnzipFileInfo, unzipSync } from 'fflate';
import { z } from 'zod';
import type { CsvRow } from './folder';
import { PREFECTURE_CODES } from './prefectures';
import { LARGEST_DOWNLOAD_BYTES, csvOf, fetchPublished } from './publisher';

export const SCHOOLS_URL = 'https://nlftp.mlit.go.jp/ksj/gml/data/P29/P29-23/';

/** The schools that hold an entrance exam, by school code, with model-labelled short names and genders. */
const LABELS_FILE = new URL('school-labels.csv', import.meta.url);
const Label = z.object({ id: z.string(), short_name: z.string(), gender: z.string() });

const FOUNDERS: Record<string, SchoolType> = { 1: 'national', 2: 'public', 3: 'public', 4: 'private' };

// A file lists every kindergarten and college too. Only the places that are wanted must be complete.
const Places = z.object({ features: z.array(z.looseObject({ properties: z.looseObject({ P29_002: z.unknown() }) })) });
const Campus = z
  .object({
    properties: z.object({
      P29_002: z.string(),
      P29_004: z.string(),
      P29_005: z.string().nullish(),
      P29_006: z.coerce.string().refine((code) => code in FOUNDERS, 'Unknown kind of founder'),
      P29_008: z.coerce.string(),
    }),
    geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
  })
  .transform(
    ({
      properties,
      geometry: {
        coordinates: [lng, lat],
      },
    }) => ({
      id: properties.P29_002,
      name: properties.P29_004,
      address: properties.P29_005,
      type: FOUNDERS[properties.P29_006],
      campusNumber: properties.P29_008,
      lat: lat.toFixed(6),
      lng: lng.toFixed(6),
    }),
  );

/** Every labelled school. One that the publisher does not list has no name, type or place. */
export async function fetchSchools(base: string): Promise<CsvRow[]> {
  const labels = csvOf(Label)(await readFile(LABELS_FILE));
  const wanted = new Set<unknown>(labels.map(({ id }) => id));
  const files = await Promise.all(
    [...PREFECTURE_CODES.keys()].map((code) =>
      fetchPublished(base, `P29-23_${code}_GML.zip`, (zip) => readCampuses(zip, wanted)),
    ),
  );
  const campuses = sortBy(files.flat(), ['campusNumber']);
  if (campuses.length === 0)
    throw new Error(`The files at ${base} list none of the schools that hold an entrance exam.`);

  return labels.map(({ id, short_name, gender }) => {
    const { name, type, address, lat, lng } = campuses.find((campus) => campus.id === id) ?? {};
    // A school code's third and fourth characters are its prefecture's number.
    return { id, name, short_name, prefecture: PREFECTURE_CODES.get(id.slice(2, 4)), type, gender, address, lat, lng };
  });
}

function readCampuses(zip: Buffer, wanted: ReadonlySet<unknown>): z.infer<typeof Campus>[] {
  const filter = ({ name, originalSize }: UnzipFileInfo): boolean =>
    name.endsWith('.geojson') && originalSize <= LARGEST_DOWNLOAD_BYTES;
  const [geojson] = Object.values(unzipSync(zip, { filter }));
  if (!geojson) throw new Error('It holds no GeoJSON file of the usual size.');
  return Places.parse(JSON.parse(new TextDecoder().decode(geojson)))
    .features.filter(({ properties }) => wanted.has(properties.P29_002))
    .map((feature) => Campus.parse(feature));
}
