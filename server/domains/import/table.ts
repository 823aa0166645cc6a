import type { Plan } from './plan';
import type { Kind } from './values/kind';

export interface Column<Value = unknown> {
  kind: Kind<Value>;
  /** Its own name first. Of several that one file has, the earliest here is read. */
  headings: string[];
}

/** A column, with the headings under which it is kept, separated by spaces. */
export function column<Value>(kind: Kind<Value>, headings: string): Column<Value> {
  return { kind, headings: headings.split(' ') };
}

export type ValuesOf<Columns> = { [Name in keyof Columns]: Columns[Name] extends Column<infer Value> ? Value : never };

/** The row of a file that values came from. */
export interface Origin {
  file: string;
  row: number;
  /** What the file calls a column. */
  headingOf(column: string): string;
  /** A problem with one of its cells has been reported, so what it lacks is not reported again. */
  isFaulty: boolean;
}

/**
 * What a row says. A column that the file lacks is left out, an empty cell is undefined and a dash
 * is null: only the last clears a stored value.
 */
export type Entry<Values = Record<string, unknown>> = { [Name in keyof Values]?: Values[Name] | null } & {
  origin: Origin;
};

/** Columns whose headings are values, as with one column of scores for each year. */
interface Across<Values> {
  /** The columns whose values may stand in a heading or a sheet's name, and how each is recognised. */
  by: { [Name in keyof Values]?: (text: string) => Values[Name] | undefined };
  /** The columns that the cells below can fill: the first, unless the heading names another. */
  figures: [keyof Values & string, ...(keyof Values & string)[]];
  /** What the first figure needs besides, as in the table's `needs`. */
  needs: (keyof Values & string)[][];
  /** A row means something without any figure. */
  isOptional?: true;
}

export interface Table<Values = Record<string, unknown>> {
  /** What a file or sheet of it may be called besides its own name, separated by spaces. */
  titles: string;
  columns: { [Name in keyof Values]: Column<Values[Name]> };
  /** Every row must give one column of each list. What a new row needs besides follows from the schema. */
  needs: NoInfer<keyof Values & string>[][];
  across?: NoInfer<Across<Values>>;
  /** Works out what the rows of all its files change. */
  plan(entries: Entry<NoInfer<Values>>[], plan: Plan): Promise<void>;
}

/** Checks a declaration against its own columns, whose types the machinery need not know. */
export function defineTable<Values>(table: Table<Values>): Table {
  return table as unknown as Table;
}
