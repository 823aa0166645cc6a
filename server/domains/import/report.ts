import type { SaveOutcome } from '../../core/upsert';

/** What became of a file that is stored whole. */
export interface FileOutcome {
  path: string;
  outcome: SaveOutcome;
}

export interface ImportReport {
  dryRun: boolean;
  /** Counts of rows, for each of the database's tables that the files speak of. */
  tables: { name: string; added: number; changed: number; removed: number; unchanged: number }[];
  files: FileOutcome[];
  /** What was ignored, skipped or assumed. */
  notes: string[];
}

export class ImportRefusal extends Error {
  readonly problems: readonly string[];

  constructor(problems: readonly string[]) {
    super([...problems, 'Nothing was imported.'].join('\n'));
    this.problems = problems;
  }
}

export function describeReport({ dryRun, tables, files, notes }: ImportReport): string {
  return [
    ...notes,
    ...tables.map(({ name, added, changed, removed, unchanged }) => {
      const counts = [
        `${added} added`,
        `${changed} changed`,
        removed > 0 && `${removed} removed`,
        `${unchanged} unchanged`,
      ];
      return `${name}: ${counts.filter(Boolean).join(', ')}`;
    }),
    ...files.map(({ path, outcome }) => `${path}: ${outcome}`),
    ...(dryRun ? ['This was a dry run, so nothing was saved.'] : []),
  ].join('\n');
}
