#!/usr/bin/env node
import { Command } from 'commander';
import { describeFailure } from './failure';

const COMMANDS = new Map<string, () => Promise<Command>>([
  ['serve', async () => (await import('./serve')).serveCommand],
  ['import', async () => (await import('./import')).importCommand],
  ['download', async () => (await import('./download')).downloadCommand],
  ['crawl', async () => (await import('./crawl')).crawlCommand],
  ['read-page', async () => (await import('./read-page')).readPageCommand],
  ['status', async () => (await import('./status')).statusCommand],
]);

const program = new Command('kayoeru').description('Runs and maintains a Kayoeru server.');
// A command loads no code but its own. Only the help needs them all.
const chosen = COMMANDS.get(process.argv[2] ?? '');
for (const load of chosen ? [chosen] : COMMANDS.values()) program.addCommand(await load());

await program.parseAsync().catch((error: unknown) => {
  console.error(describeFailure(error));
  // Exiting at once would cut a long message short on its way into a pipe.
  process.stderr.write('', () => process.exit(1));
});
