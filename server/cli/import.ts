import { Command, InvalidArgumentError, Option } from 'commander';
import { describeReport } from '../domains/import/report';
import { type ImportOptions, importPaths } from '../domains/import/service';
import { TABLE_NAMES } from '../domains/import/tables';
import { withDatabase } from './database';

export const importCommand = new Command('import')
  .description('Load tables, GTFS feeds and map layers: all of them or, if anything is wrong, none.')
  .argument('<path...>', 'CSV, TSV, xlsx, zip and GeoJSON files, or folders of them')
  .option('--dry-run', 'report what would change, and save nothing')
  .addOption(new Option('--as <table>', "the table, where the file's name does not say").choices(TABLE_NAMES))
  .option('--set <column=value>', 'a value for a column that the file lacks; may be repeated', addSetting)
  .option('--skip-unknown-schools', 'leave out rows about schools that are not loaded')
  .action(async (paths: string[], options: ImportOptions) => {
    console.log(describeReport(await withDatabase(({ db }) => importPaths(db, paths, options))));
  });

function addSetting(setting: string, earlier: Record<string, string> | undefined): Record<string, string> {
  const [, column, value] = /^([^=]+)=(.+)$/s.exec(setting) ?? [];
  if (!column || !value) throw new InvalidArgumentError('Write it as COLUMN=VALUE.');
  return { ...earlier, [column]: value.trim() };
}
