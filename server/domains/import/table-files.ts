import { type DataFile, readDataFile } from './files';
import { type Findings, quote } from './findings';
import { LIMITS, refuseBeyond } from './limits';
import { readBody } from './sheet/body';
import type { TableSheet } from './sheet/entries';
import { findHeaders } from './sheet/header';
import { columnCalled, layOut } from './sheet/layout';
import type { Sheet } from './sheet/sheet';
import { readTextFile } from './sheet/text-file';
import type { Table } from './table';
import { TABLES, TABLE_NAMES, type TableName, tableCalled, tableMentionedIn } from './tables';

export interface TableChoices {
  /** The table of files whose names do not say. */
  as?: TableName;
  /** Texts for columns that a file lacks, by any of their headings. */
  set?: Record<string, string>;
}

const LONGEST_TITLE = 300;

type Report = Record<'problems' | 'notes', Findings>;

const UNNAMED = `Its name does not say which table it holds. Rename it, or use --as with one of ${TABLE_NAMES.join(', ')}.`;

/** Opens the files that hold tables, and finds each sheet's table and columns. */
export async function openTables(
  files: readonly DataFile[],
  choices: TableChoices,
  report: Report,
): Promise<TableSheet[]> {
  const found: TableSheet[] = [];
  for (const file of files.filter(({ format }) => format === 'text' || format === 'workbook')) {
    found.push(...((await report.problems.attempt(file.path, () => openFile(file, choices, report))) ?? []));
  }
  for (const heading of Object.keys(choices.set ?? {})) {
    if (found.length === 0 || found.some(({ table, layout }) => layout.set.has(columnCalled(table, heading) ?? '')))
      continue;
    const isKnown = found.some(({ table }) => columnCalled(table, heading));
    report.problems.add(
      { file: `--set ${heading}` },
      isKnown ? 'No file lacks this column.' : 'These tables have no such column.',
    );
  }
  for (const { file, layout } of found) for (const fault of layout.faults) report.problems.add({ file }, fault);
  return found.filter(({ layout }) => layout.faults.length === 0);
}

async function openFile(file: DataFile, { as, set = {} }: TableChoices, { notes }: Report): Promise<TableSheet[]> {
  const ofFile = (file.isNamed ? as : undefined) ?? tableMentionedIn(file.name) ?? as;
  const sheets = ofFile || file.format === 'workbook' ? await readSheets(file) : [];
  const placed = sheets.map((sheet) => {
    const ofSheet = sheets.length > 1 ? tableCalled(sheet.name) : undefined;
    const name = ofSheet ?? ofFile ?? tableMentionedIn(sheet.name);
    const table = name && TABLES[name];
    const label = sheets.length > 1 ? `${file.path} [${sheet.name}]` : file.path;
    return { file: label, sheet, table, headers: table ? findHeaders(sheet.rows, table) : [] };
  });

  if (!ofFile && !placed.some(({ table }) => table)) {
    if (file.isNamed) throw new Error(UNNAMED);
    notes.add({ file: file.path }, `Skipped. ${UNNAMED}`);
    return [];
  }
  if (!placed.some(({ headers }) => headers.length > 0)) {
    const { table, sheet } = placed.find((each) => each.table) ?? {};
    throw new Error(table && sheet ? describeMissingHeader(table, sheet) : 'It is empty.');
  }
  return placed.flatMap(({ file: label, sheet, table, headers }) => {
    if (!table || headers.length === 0) {
      notes.add({ file: label }, 'Skipped, since neither its name nor its header is that of a table.');
      return [];
    }
    const above = sheet.rows.slice(0, headers[0]?.start).flat().join(' ');
    const title = `${above.slice(0, LONGEST_TITLE)} ${sheet.name} ${file.name}`.normalize('NFKC');
    return headers.map((header, index) => {
      const body = readBody(sheet.rows, table, header, headers[index + 1]);
      return { file: label, sheet, table, title, header, body, layout: layOut(table, header, body, sheet.name, set) };
    });
  });
}

function describeMissingHeader({ needs, columns }: Table, { rows }: Sheet): string {
  const wanted = needs.map(([name = '']) => columns[name]?.headings[0]).join(', ');
  const start = quote(rows.find((row) => row.some(Boolean))?.join(', ') ?? '');
  return `It has no header with ${wanted}. It begins ${start}: if that is garbled, save the file again as CSV or xlsx.`;
}

/** Those that have anything in them. */
async function readSheets(file: DataFile): Promise<Sheet[]> {
  const bytes = await readDataFile(file);
  // Most imports have no workbook, and need not wait for its reader to load.
  const sheets =
    file.format === 'text' ? [readTextFile(bytes)] : await (await import('./sheet/workbook')).readWorkbook(bytes);
  for (const { rows } of sheets) {
    refuseBeyond(LIMITS.rows, rows.length, 'rows');
    for (const row of rows) refuseBeyond(LIMITS.columns, row.findLastIndex(Boolean) + 1, 'columns');
  }
  return sheets.filter(({ rows }) => rows.some((row) => row.some(Boolean)));
}
