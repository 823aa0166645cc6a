import { spellingKey } from '../../../core/search-key';
import type { Table } from '../table';

/** What a heading such as 2027年度 四谷大塚 says of the cells below it. */
export interface FigureHeading {
  /** The column that they fill. */
  column: string;
  values: Record<string, unknown>;
  /** How many things it names. */
  parts: number;
}

/** One of the table's own headings, as a spelling key. */
interface PlainHeading {
  word: string;
  /** An aside had to be left out, so a heading without one is preferred. */
  isLoose: boolean;
}

export type Heading = PlainHeading | FigureHeading;

const ASIDE = /\(.*?\)|\[.*?\]|【.*?】|※.*/gs;
const SEPARATORS = /^(?:\([人名]\)|[\s\p{P}])+/u;
const LONGEST_HEADING = 60;

/** Prepares to read a column's heading, given from its top row to its bottom one. */
export function headingReader(table: Table): (levels: string[]) => Heading | undefined {
  const words = new Set(Object.values(table.columns).flatMap(({ headings }) => headings.map(spellingKey)));
  function plain(text: string, isLoose = false): PlainHeading | undefined {
    const word = spellingKey(isLoose ? text.normalize('NFKC').replace(ASIDE, '') : text);
    return words.has(word) ? { word, isLoose } : undefined;
  }

  return (levels) => {
    const [whole, lowest = ''] = [levels.join(' '), levels.at(-1)];
    if (whole.length > LONGEST_HEADING) return undefined;
    return (
      plain(whole) ?? readFigureHeading(table, levels) ?? plain(lowest) ?? plain(whole, true) ?? plain(lowest, true)
    );
  };
}

/** Reads texts that consist wholly of values of the table's `across` columns and the name of a figure. */
export function readFigureHeading(table: Table, texts: readonly string[]): FigureHeading | undefined {
  if (!table.across) return undefined;
  const heading: FigureHeading = { column: table.across.figures[0], values: {}, parts: 0 };
  for (const text of texts) {
    let rest = text.normalize('NFKC').replace(SEPARATORS, '');
    while (rest !== '') {
      const part = longestPart(table, rest);
      if (!part || part.column in heading.values) return undefined;
      if (part.value === undefined) heading.column = part.column;
      else heading.values[part.column] = part.value;
      heading.parts++;
      rest = rest.slice(part.length).replace(SEPARATORS, '');
    }
  }
  return Object.keys(heading.values).length > 0 ? heading : undefined;
}

/** The value, or the figure's name, with which a text begins. */
function longestPart(
  { across, columns }: Table,
  text: string,
): { column: string; value?: unknown; length: number } | undefined {
  for (let length = text.length; length > 0; length--) {
    const start = text.slice(0, length);
    const key = spellingKey(start);
    const figure = across?.figures.find((name) => columns[name]?.headings.some((each) => spellingKey(each) === key));
    if (figure) return { column: figure, length };
    for (const [column, recognise] of Object.entries(across?.by ?? {})) {
      const value = recognise?.(start);
      if (value !== undefined) return { column, value, length };
    }
  }
  return undefined;
}
