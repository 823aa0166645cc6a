#!/usr/bin/env node
import { Command } from 'commander';
import { crawlCommand } from './crawl';
import { downloadCommand } from './download';
import { describeFailure } from './failure';
import { importCommand } from './import';
import { readPageCommand } from './read-page';
import { serveCommand } from './serve';
import { statusCommand } from './status';

const program = new Command('kayoeru').description('Runs and maintains a Kayoeru server.');
for (const command of [serveCommand, importCommand, downloadCommand, crawlCommand, readPageCommand, statusCommand]) {
  program.addCommand(command);
}

await program.parseAsync().catch((error: unknown) => program.error(describeFailure(error)));
