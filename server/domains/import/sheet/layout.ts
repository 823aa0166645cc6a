import { findKey, groupBy, minBy } from 'es-toolkit';
import { spellingKey } from '../../../core/search-key';
import type { Column, Table } from '../table';
import type { Body } from './body';
import type { Header, HeaderCell } from './header';
import { type FigureHeading, readFigureHeading } from './headings';

type FigureCell = HeaderCell & { heading: FigureHeading };

/** Where each of a table's columns comes from in one sheet. */
export interface Layout {
  columns: Map<string, HeaderCell>;
  figures: FigureCell[];
  /** Values that the sheet's name gives every row. */
  named: Record<string, unknown>;
  /** Texts that `--set` gives every row. */
  set: Map<string, string>;
  ignored: string[];
  /** Why its rows cannot be read. */
  faults: string[];
}

export function layOut(
  table: Table,
  header: Header,
  body: Body,
  sheetName: string,
  settings: Record<string, string>,
): Layout {
  const rivals = Object.entries(table.columns).map(([name, column]) => ({ name, cells: bestCells(column, header) }));
  const columns = new Map(rivals.flatMap(({ name, cells: [cell] }) => (cell ? [[name, cell] as const] : [])));
  const named = readFigureHeading(table, [sheetName])?.values ?? {};
  const set = new Map<string, string>();
  for (const [heading, text] of Object.entries(settings)) {
    const name = columnCalled(table, heading);
    if (name && !columns.has(name) && !(name in named)) set.set(name, text);
  }

  // Figures run down the rows or across the columns, not both: beside 大学名 and 合格者数, 医学部 is a part of the count.
  const runsDown = runsDownTheRows(table, { columns, named, set });
  const figures = header.cells.filter((cell): cell is FigureCell => !runsDown && 'values' in (cell.heading ?? {}));
  if (table.across && figures.length > 0) {
    columns.delete(table.across.figures[0]);
    for (const name of set.keys()) if (figures.every(({ heading }) => name in heading.values)) set.delete(name);
  }

  const used = new Set([...columns.values(), ...figures]);
  const ignored = header.cells.filter((cell) => cell.text && !used.has(cell)).map(({ text }) => text);
  const alike = Object.values(groupBy(figures, ({ heading }) => JSON.stringify([heading.column, heading.values])));
  const repeats = [...rivals.map(({ cells }) => cells), ...alike].filter((cells) => cells.length > 1);
  const layout = { columns, figures, named, set, ignored };
  return { ...layout, faults: [...repeats.map(describeRepeat), ...findLacks(table, layout, body)] };
}

export function columnCalled(table: Table, heading: string): string | undefined {
  return findKey(table.columns, ({ headings }) => headings.map(spellingKey).includes(spellingKey(heading)));
}

/** The header's cells that name a column best. More than one is a tie. */
function bestCells(column: Column, header: Header): HeaderCell[] {
  const words = column.headings.map(spellingKey);
  const ranked = header.cells.flatMap((cell) => {
    if (!cell.heading || !('word' in cell.heading) || !words.includes(cell.heading.word)) return [];
    return { cell, rank: words.indexOf(cell.heading.word) + (cell.heading.isLoose ? words.length : 0) };
  });
  const best = minBy(ranked, ({ rank }) => rank);
  return ranked.filter(({ rank }) => rank === best?.rank).map(({ cell }) => cell);
}

type RowSources = Pick<Layout, 'columns' | 'named' | 'set'>;

function givenInEveryRow({ columns, named, set }: RowSources): string[] {
  return [...columns.keys(), ...set.keys(), ...Object.keys(named)];
}

function unmet(needs: string[][], given: string[]): string[][] {
  return needs.filter((names) => !names.some((name) => given.includes(name)));
}

function runsDownTheRows({ needs, across }: Table, sources: RowSources): boolean {
  return !across || unmet([...needs, ...across.needs, [across.figures[0]]], givenInEveryRow(sources)).length === 0;
}

function describeRepeat(cells: readonly HeaderCell[]): string {
  const listed = cells.map(({ index, text }) => `${index + 1} (${text})`).join(' and ');
  return `Columns ${listed} have the same meaning. Rename or remove all but one.`;
}

function findLacks({ columns, needs, across }: Table, layout: Omit<Layout, 'faults'>, { data }: Body): string[] {
  const inHeadings = layout.figures.flatMap(({ heading }) => [heading.column, ...Object.keys(heading.values)]);
  const given = [...givenInEveryRow(layout), ...inHeadings, ...Object.keys(data[0]?.captioned ?? {})];
  const wanted = [...needs];
  if (across && given.includes(across.figures[0])) wanted.push(...across.needs);
  if (across && !across.isOptional) wanted.push(across.figures);

  const unknown = layout.ignored.length > 0 ? ` These headings are not known: ${layout.ignored.join(', ')}.` : '';
  return unmet(wanted, given).map((names) => {
    const headings = names.map((name) => columns[name]?.headings[0]);
    return `It has no column ${headings.join(' or ')}. Add one, or use --set ${headings[0]}=VALUE.${unknown}`;
  });
}
