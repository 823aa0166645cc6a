import { readFile, readdir, realpath, stat } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { findKey } from 'es-toolkit';
import type { Findings } from './findings';
import { LIMITS, refuseBeyond, toMegabytes } from './limits';
import { tableCalled } from './tables';

const FORMATS = {
  text: { extensions: ['.csv', '.tsv'], megabytes: LIMITS.tableMegabytes },
  workbook: { extensions: ['.xlsx', '.xlsm'], megabytes: LIMITS.tableMegabytes },
  feed: { extensions: ['.zip'], megabytes: LIMITS.feedMegabytes },
  layer: { extensions: ['.geojson'], megabytes: LIMITS.layerMegabytes },
};
type Format = keyof typeof FORMATS;

export interface DataFile {
  path: string;
  /** Without its folder and extension. */
  name: string;
  format: Format;
  size: number;
  /** The operator named this very file, and not a folder that holds it. */
  isNamed: boolean;
}

// Hidden files, the lock file of an open workbook, and what macOS adds to an archive.
const LITTER = /^(?:\.|~\$|__MACOSX$)/;
const OTHER_SPREADSHEET = /\.(?:xls|xlsb|ods|numbers)$/i;

/** The files at some paths, and in folders there at any depth, each once. */
export async function findFiles(
  paths: readonly string[],
  { problems, notes }: Record<'problems' | 'notes', Findings>,
): Promise<DataFile[]> {
  const files: DataFile[] = [];
  const seen = new Set<string>();

  async function visit(path: string, isNamed: boolean): Promise<void> {
    const real = await realpath(path).catch(() => null);
    if (real === null) throw new Error('There is no such file or folder.');
    if (seen.has(real)) return;
    seen.add(real);

    const stats = await stat(real);
    if (stats.isDirectory()) {
      const inside = (await readdir(real)).filter((name) => !LITTER.test(name)).map((name) => join(path, name));
      for (const each of inside.sort()) await problems.attempt(each, () => visit(each, false));
      return;
    }
    const format = stats.isFile() ? formatOf(path, isNamed) : undefined;
    if (format) files.push({ path, name: parse(path).name.normalize('NFC'), format, size: stats.size, isNamed });
    else if (isNamed) throw new Error('This kind of file cannot be read. Save a table as CSV, TSV or xlsx.');
    else if (OTHER_SPREADSHEET.test(path)) notes.add({ file: path }, 'Skipped. To load it, save it as xlsx or CSV.');
  }

  for (const path of paths) await problems.attempt(path, () => visit(path, true));
  return files;
}

function formatOf(path: string, isNamed: boolean): Format | undefined {
  const extension = parse(path).ext.toLowerCase();
  // Excel saves "Unicode text" as .txt. In a folder, such a file is more likely a note.
  if (extension === '.txt') return isNamed || tableCalled(parse(path).name) ? 'text' : undefined;
  return findKey(FORMATS, ({ extensions }) => extensions.includes(extension));
}

export async function readDataFile({ path, format, size }: DataFile): Promise<Buffer> {
  refuseBeyond(FORMATS[format].megabytes, toMegabytes(size), 'MB');
  if (size === 0) throw new Error('It is empty.');
  return readFile(path);
}
