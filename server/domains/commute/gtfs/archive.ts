import { isUtf8 } from 'node:buffer';
import { posix } from 'node:path';
import { CsvError, parse } from 'csv-parse/sync';
import { memoize, sumBy } from 'es-toolkit';
import { type UnzipFileFilter, type UnzipFileInfo, type Unzipped, unzipSync } from 'fflate';
import type { z } from 'zod';

const TABLES = [
  'stops',
  'routes',
  'trips',
  'stop_times',
  'calendar',
  'calendar_dates',
  'frequencies',
  'transfers',
] as const;
type Table = (typeof TABLES)[number];
const REQUIRED_TABLES: readonly Table[] = ['stops', 'routes', 'trips'];

const MB = 2 ** 20;
const LARGEST_ZIP_MB = 64;
const LARGEST_UNPACKED_MB = 256;

/** Reads a table's rows, cell by cell. An empty cell is undefined, and a table that is left out has no rows. */
export type Archive = <Schema extends z.ZodObject>(table: Table, schema: Schema) => z.infer<Schema>[];

export function openArchive(zip: Uint8Array): Archive {
  if (zip.length > LARGEST_ZIP_MB * MB) throw new Error(`The feed is larger than ${LARGEST_ZIP_MB} MB.`);
  const entries = listEntries(zip);
  const folder = feedFolder(entries);
  const pathOf = (table: Table): string => `${folder}${table}.txt`;
  const isWanted: UnzipFileFilter = ({ name }) => TABLES.some((table) => pathOf(table) === name);
  if (sumBy(entries.filter(isWanted), ({ originalSize }) => originalSize) > LARGEST_UNPACKED_MB * MB) {
    throw new Error(`The feed's tables are larger than ${LARGEST_UNPACKED_MB} MB when unpacked.`);
  }

  const files = unzip(zip, isWanted);
  const missing = REQUIRED_TABLES.find((table) => !files[pathOf(table)]);
  if (missing) throw new Error(`The feed has no ${missing}.txt.`);
  return (table, schema) => readRows(`${table}.txt`, files[pathOf(table)] ?? new Uint8Array(), schema);
}

function unzip(zip: Uint8Array, filter: UnzipFileFilter): Unzipped {
  try {
    return unzipSync(zip, { filter });
  } catch (cause) {
    throw new Error('The feed is not a zip file, or is damaged.', { cause });
  }
}

function listEntries(zip: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzip(zip, (entry) => {
    entries.push(entry);
    return false;
  });
  return entries;
}

function feedFolder(entries: readonly UnzipFileInfo[]): string {
  const landmark = 'stop_times.txt';
  const [found, another] = entries.filter(({ name }) => posix.basename(name) === landmark);
  if (!found) throw new Error(`The zip file is not a GTFS feed: it has no ${landmark}.`);
  if (another) throw new Error('The zip file holds several feeds. Give each a zip file of its own.');
  return found.name.slice(0, -landmark.length);
}

function readRows<Schema extends z.ZodObject>(file: string, bytes: Uint8Array, schema: Schema): z.infer<Schema>[] {
  if (!isUtf8(bytes)) throw new Error(`${file} is not in UTF-8, as GTFS requires.`);
  const rows: z.infer<Schema>[] = [];
  let readers: [string, CellReader][] | undefined;
  forEachRecord(file, bytes, (cells, line) => {
    if (readers) {
      const row: Record<string, unknown> = {};
      for (const [column, read] of readers) row[column] = read(cells, line);
      rows.push(row as z.infer<Schema>);
    } else {
      readers = Object.entries(schema.shape).map(([column, field]) => [column, cellReader(file, cells, column, field)]);
    }
  });
  return rows;
}

type CellReader = (cells: readonly string[], line: number) => unknown;

function cellReader(file: string, header: readonly string[], column: string, field: z.ZodType): CellReader {
  const index = header.indexOf(column);
  // A long table repeats a few thousand ids and times.
  const check = memoize((text: string | undefined) => field.safeParse(text));
  return (cells, line) => {
    const text = (index >= 0 && cells[index]) || undefined;
    const { data, error } = check(text);
    if (!error) return data;
    if (index < 0) throw new Error(`${file} has no ${column} column.`);
    throw new Error(`${file}, line ${line}: ${column} ${text ? `"${text}" ${error.issues[0]?.message}` : 'is empty'}.`);
  };
}

function forEachRecord(file: string, bytes: Uint8Array, visit: (cells: string[], line: number) => undefined): void {
  try {
    parse(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), {
      bom: true,
      trim: true,
      record_delimiter: ['\r\n', '\n'],
      skip_records_with_empty_values: true,
      relax_column_count: true,
      relax_quotes: true,
      on_record: (cells, { lines }) => visit(cells, lines),
    });
  } catch (cause) {
    throw cause instanceof CsvError ? new Error(`${file} is not CSV: ${cause.message}.`) : cause;
  }
}
