import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { partition } from 'es-toolkit';

export type CsvRow = Record<string, string | number | null | undefined>;

export interface FolderFile {
  name: string;
  content: string;
  /** The operator is meant to fill it in, so an existing one is theirs to keep. */
  isForm?: boolean;
}

/** With the mark by which Excel knows UTF-8, and with no cell that a spreadsheet would run as a formula. */
export function toCsv(rows: CsvRow[]): string {
  return stringify(rows, { header: true, bom: true, escape_formulas: true });
}

/** Writes the files that the folder lacks. It never overwrites one, since the operator may have edited it. */
export async function fillFolder(folder: string, files: readonly FolderFile[]): Promise<void> {
  const [present, lacking] = partition(files, ({ name }) => existsSync(join(folder, name)));
  const different: string[] = [];
  for (const { name, content, isForm } of present) {
    if (!isForm && (await readFile(join(folder, name), 'utf8')) !== content) different.push(name);
  }
  if (different.length > 0) {
    throw new Error(
      `${folder} already holds another ${different.join(', ')}. Move that away, or download into a new folder.`,
    );
  }
  await mkdir(folder, { recursive: true });
  for (const { name, content } of lacking) await writeFile(join(folder, name), content);
}
