import { isEqual } from 'es-toolkit';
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

/** Reads a header's columns, each given from its top row to its bottom one. */
export type HeadingReader = (stacks: string[][]) => (Heading | undefined)[];

export function headingReader(table: Table): HeadingReader {
  const words = new Set(Object.values(table.columns).flatMap(({ headings }) => headings.map(spellingKey)));
  function plain(text: string, isLoose = false): PlainHeading | undefined {
    const word = spellingKey(isLoose ? text.normalize('NFKC').replace(ASIDE, '') : text);
    return words.has(word) ? { word, isLoose } : undefined;
  }

  function read(levels: string[]): Heading | undefined {
    const [whole, lowest = ''] = [levels.join(' '), levels.at(-1)];
    if (whole.length > LONGEST_HEADING) return undefined;
    return (
      plain(whole) ?? readFigureHeading(table, levels) ?? plain(lowest) ?? plain(whole, true) ?? plain(lowest, true)
    );
  }
  const spellOut = 'scale' in table.columns ? tellLinesFromYears : findWholeCounts;
  return (stacks) => spellOut(stacks.map((levels) => levels.map(withCentury))).map(read);
}

function withCentury(text: string): string {
  return text.normalize('NFKC').replace(/['’](?=\d\d(?!\d))/, '20');
}

const CHANCE_OF_LINE: Record<string, string> = { 2: '20%', 3: '50%', 4: '80%' };

/** R2, R3 and R4 are 日能研's lines for three chances of passing. Beside an R5 or later they are years of 令和. */
function tellLinesFromYears(stacks: string[][]): string[][] {
  const areYears = stacks.flat().some((text) => /(?<![a-z])R(?:[15-9]|\d\d)(?!\d)/i.test(text));
  const spell = (_: string, digit: string): string => (areYears ? `令和${digit}年` : (CHANCE_OF_LINE[digit] ?? ''));
  return stacks.map((levels) => levels.map((text) => text.replace(/(?<![a-z])R([2-4])(?![\d年])/i, spell)));
}

/** Where passes are split into 現役 and the rest, the count is their 計. */
function findWholeCounts(stacks: string[][]): string[][] {
  const split = stacks.filter((levels) => levels.at(-1)?.includes('現役')).map((levels) => levels.slice(0, -1));
  return stacks.map((levels) => {
    const group = levels.slice(0, -1);
    const isWhole = /^(?:[合総]?計|総数|全体)$/.test(levels.at(-1) ?? '') && split.some((each) => isEqual(each, group));
    return isWhole ? [...group, 'passes'] : levels;
  });
}

/** Reads texts that consist wholly of values of the table's `across` columns and the name of a figure. */
export function readFigureHeading(table: Table, texts: readonly string[]): FigureHeading | undefined {
  if (!table.across || texts.join(' ').length > LONGEST_HEADING) return undefined;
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
