import { groupBy, sortBy } from 'es-toolkit';
import { spellingKey } from '../../../core/search-key';
import type { Column, Table } from '../table';
import type { Header, HeaderCell } from './header';
import { type FigureHeading, readFigureHeading } from './headings';

export type FigureCell = HeaderCell & { heading: FigureHeading };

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

export function layOut(table: Table, header: Header, sheetName: string, set: Record<string, string>): Layout {
  const rivals = Object.entries(table.columns).map(([name, column]) => ({ name, cells: bestCells(column, header) }));
  const columns = new Map(rivals.flatMap(({ name, cells: [cell] }) => (cell ? [[name, cell] as const] : [])));
  const figures = header.cells.filter((cell): cell is FigureCell => 'values' in (cell.heading ?? {}));

  // Beside columns of figures, one that says nothing more in its heading is simply another.
  const column = table.across?.figures[0] ?? '';
  const plainFigure = figures.length > 0 && columns.get(column);
  if (plainFigure) {
    columns.delete(column);
    figures.push({ ...plainFigure, heading: { column, values: {}, parts: 1 } });
  }

  const named = readFigureHeading(table, [sheetName])?.values ?? {};
  const isInEveryFigure = (name: string): boolean =>
    figures.length > 0 && figures.every(({ heading }) => name in heading.values || name === heading.column);
  const lacking = Object.entries(set).flatMap(([heading, text]) => {
    const name = columnCalled(table, heading);
    return name && !columns.has(name) && !(name in named) && !isInEveryFigure(name) ? [[name, text] as const] : [];
  });

  const used = new Set([...columns.values(), ...figures].map(({ index }) => index));
  const ignored = header.cells.filter(({ index, text }) => text && !used.has(index)).map(({ text }) => text);
  const alike = Object.values(groupBy(figures, ({ heading }) => JSON.stringify([heading.column, heading.values])));
  const layout = { columns, figures, named, set: new Map(lacking), ignored };
  const repeats = [...rivals.map(({ cells }) => cells), ...alike].filter((cells) => cells.length > 1);
  return { ...layout, faults: [...repeats.map(describeRepeat), ...findLacks(table, layout)] };
}

export function columnCalled(table: Table, heading: string): string | undefined {
  const word = spellingKey(heading);
  return Object.keys(table.columns).find((name) => table.columns[name]?.headings.map(spellingKey).includes(word));
}

/** The header's cells that name a column best. More than one is a tie. */
function bestCells(column: Column, header: Header): HeaderCell[] {
  const words = column.headings.map(spellingKey);
  const ranked = header.cells.flatMap((cell) => {
    if (!cell.heading || !('word' in cell.heading) || !words.includes(cell.heading.word)) return [];
    return { cell, rank: words.indexOf(cell.heading.word) + (cell.heading.isLoose ? words.length : 0) };
  });
  const [best] = sortBy(ranked, ['rank']);
  return ranked.filter(({ rank }) => rank === best?.rank).map(({ cell }) => cell);
}

function describeRepeat(cells: readonly HeaderCell[]): string {
  const listed = cells.map(({ index, text }) => `${index + 1} (${text})`).join(' and ');
  return `Columns ${listed} have the same meaning. Rename or remove all but one.`;
}

function findLacks(table: Table, { columns, figures, named, set, ignored }: Omit<Layout, 'faults'>): string[] {
  const shared = [...columns.keys(), ...set.keys(), ...Object.keys(named)];
  const inHeadings = figures.flatMap(({ heading }) => [heading.column, ...Object.keys(heading.values)]);
  const given = new Set([...shared, ...inHeadings]);
  const unknown = ignored.length > 0 ? ` These headings are not known: ${ignored.join(', ')}.` : '';

  return [...table.needs, ...(table.across && !table.across.isOptional ? [table.across.figures] : [])]
    .filter((names) => !names.some((name) => given.has(name)))
    .map((names) => {
      const headings = names.map((name) => table.columns[name]?.headings[0]);
      return `It has no column ${headings.join(' or ')}. Add one, or use --set ${headings[0]}=VALUE.${unknown}`;
    });
}
