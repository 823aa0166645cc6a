import { type Day, dayOf } from '@kayoeru/contract/time';
import { TransactionRollbackError, getTableName } from 'drizzle-orm';
import type { Db } from '../../core/database';
import { schools } from '../school/model';
import { stations } from '../station/model';
import { findFiles } from './files';
import { Findings } from './findings';
import { indexSchools, indexStations } from './names';
import type { Plan } from './plan';
import { saveRailFiles } from './rail-files';
import { type ImportReport, ImportRefusal } from './report';
import { awaitTurn, writeChanges } from './repository';
import { type TableSheet, readEntries } from './sheet/entries';
import type { Entry } from './table';
import { type TableChoices, openTables } from './table-files';
import { TABLES, TABLE_NAMES, type TableName } from './tables';

export interface ImportOptions extends TableChoices {
  /** Does everything, and then takes it back. */
  dryRun?: boolean;
  skipUnknownSchools?: boolean;
  /** Settles dates that are written without a year. */
  today?: Day;
}

/** Loads files, and folders of them, in one transaction. If anything is wrong, it throws every problem at once. */
export async function importPaths(
  db: Db,
  paths: readonly string[],
  options: ImportOptions = {},
): Promise<ImportReport> {
  const { dryRun = false, skipUnknownSchools = false, today = dayOf(new Date()) } = options;
  const findings = { problems: new Findings(), notes: new Findings() };
  const files = await findFiles(paths, findings);
  const sheets = await openTables(files, options, findings);
  const report: ImportReport = { dryRun, tables: [], files: [], notes: [] };

  async function load(transaction: Db): Promise<void> {
    await awaitTurn(transaction);
    const directory = {
      schools: indexSchools(await transaction.select().from(schools)),
      stations: indexStations(await transaction.select().from(stations)),
    };
    const plan: Plan = { db: transaction, today, skipUnknownSchools, directory, changes: [], ...findings };
    await planTables(sheets, plan);
    report.files = await saveRailFiles(files, plan);
    report.notes = plan.notes.lines;

    const problems = plan.problems.lines;
    if (problems.length > 0) throw new ImportRefusal(problems);
    if (sheets.length + report.files.length === 0) {
      throw new ImportRefusal([...report.notes, `${paths.join(', ')}: There is no table, feed or map layer here.`]);
    }
    for (const changes of plan.changes) await writeChanges(transaction, changes);
    report.tables = plan.changes.map(({ table, added, changed, removed, unchanged }) => ({
      name: getTableName(table),
      added: added.length,
      changed: changed.length,
      removed: removed.length,
      unchanged,
    }));
    if (dryRun) throw new TransactionRollbackError();
  }

  await db.transaction(load).catch((error: unknown) => {
    if (!(error instanceof TransactionRollbackError)) throw error;
  });
  return report;
}

async function planTables(sheets: readonly TableSheet[], plan: Plan): Promise<void> {
  for (const table of Object.values(TABLES)) {
    const entries: Entry[][] = [];
    for (const sheet of sheets.filter((each) => each.table === table)) {
      entries.push((await plan.problems.attempt(sheet.file, () => readEntries(sheet, plan))) ?? []);
    }
    if (entries.length > 0) await table.plan(entries.flat(), plan);
  }
}

/** The tables that importing some paths would load. */
export async function tablesIn(paths: readonly string[]): Promise<Set<TableName>> {
  const findings = { problems: new Findings(), notes: new Findings() };
  const sheets = await openTables(await findFiles(paths, findings), {}, findings);
  return new Set(TABLE_NAMES.filter((name) => sheets.some(({ table }) => table === TABLES[name])));
}
