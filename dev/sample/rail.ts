import { readFileSync } from 'node:fs';
import { Prefecture } from '@kayoeru/contract/geography';
import { parse } from 'csv-parse/sync';
import { toRomaji } from 'wanakana';
import { z } from 'zod';

function readTable<Row extends z.ZodType>(file: string, row: Row): z.infer<Row>[] {
  return z.array(row).parse(parse(readFileSync(new URL(file, import.meta.url)), { columns: true }));
}

const SampleStation = z
  .object({
    name: z.string(),
    kana: z.string(),
    prefecture: Prefecture,
    town: z.string(),
    lat: z.coerce.number(),
    lng: z.coerce.number(),
  })
  .transform((station) => ({ ...station, id: toRomaji(station.kana).replace(/\W/g, '') }));
export type SampleStation = z.infer<typeof SampleStation>;

/** The main stops of the main lines, at rough positions. */
export const SAMPLE_STATIONS = readTable('stations.csv', SampleStation);

export function stationNamed(name: string): SampleStation {
  const station = SAMPLE_STATIONS.find((candidate) => candidate.name === name);
  if (!station) throw new Error(`The sample has no station named ${name}.`);
  return station;
}

export const SAMPLE_LINES = readTable(
  'lines.csv',
  z.object({
    id: z.string(),
    name: z.string(),
    color: z.string(),
    stations: z.string().transform((names) => names.split(' ').map(stationNamed)),
  }),
);
