import { DrizzleQueryError } from 'drizzle-orm/errors';

/** Where in the operator's files something stands. Rows are numbered as a spreadsheet shows them. */
export interface Place {
  file: string;
  row?: number;
  column?: string;
}

/** Remarks on the operator's files. One that holds for many rows is said once, with all of them. */
export class Findings {
  readonly #remarks = new Map<string, { place: Place; rows: Set<number>; message: string }>();

  add(place: Place, message: string): void {
    const key = [place.file, place.column, message].join('\n');
    const remark = this.#remarks.get(key) ?? { place, rows: new Set(), message };
    if (place.row !== undefined) remark.rows.add(place.row);
    this.#remarks.set(key, remark);
  }

  /** Does some work on a file, and records its failure instead of stopping at it. */
  async attempt<Result>(file: string, work: () => Result | Promise<Result>): Promise<Result | undefined> {
    try {
      return await work();
    } catch (error) {
      // The database's own failure is no fault of the file, and ends the transaction.
      if (error instanceof DrizzleQueryError) throw error;
      this.add({ file }, messageOf(error));
      return undefined;
    }
  }

  get lines(): string[] {
    return [...this.#remarks.values()].map(({ place: { file, column }, rows, message }) => {
      const parts = [file, describeRows(rows), column && `column ${column}`];
      return `${parts.filter(Boolean).join(', ')}: ${message}`.replace(/\p{Cc}+/gu, ' ');
    });
  }
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

const LONGEST_QUOTE = 60;

export function quote(text: string): string {
  return `"${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text}"`;
}

/** Gives "row 2", or "rows 2, 3, 7–20". */
function describeRows(rows: ReadonlySet<number>): string {
  if (rows.size === 0) return '';
  const runs: number[][] = [];
  for (const row of [...rows].sort((a, b) => a - b)) {
    if (rows.has(row - 1)) runs.at(-1)?.push(row);
    else runs.push([row]);
  }
  const listed = runs.map((run) => (run.length > 3 ? `${run[0]}–${run.at(-1)}` : run.join(', ')));
  return `${rows.size === 1 ? 'row' : 'rows'} ${listed.join(', ')}`;
}
