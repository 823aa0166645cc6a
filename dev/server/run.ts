import { once } from 'node:events';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { describeFailure } from '@kayoeru/server/cli/failure';
import { type DevServer, type Reach, startDevServer } from './assemble';

/** Something that runs beside the server. It ends when the signal aborts, and the server ends when it does. */
type Companion = (publicUrl: string, signal: AbortSignal) => Promise<unknown>;

const idle: Companion = (_, signal) => once(signal, 'abort');

/** Runs the development server as a command: reads the arguments, says where it is, and stops when told to. */
export async function runDevServer(reach: Reach, companion = idle): Promise<never> {
  try {
    const { data } = parseArgs({ options: { data: { type: 'string' } } }).values;
    // npm runs scripts from the root, wherever the command was typed.
    const dataFolder = data === undefined ? undefined : resolve(process.env.INIT_CWD ?? '', data);
    console.log(`Loading ${dataFolder ?? 'the sample'}…`);
    const server = await startDevServer({ ...reach, dataFolder });

    const stopping = new AbortController();
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopping.abort());
    console.log(greeting(server));
    await companion(server.publicUrl, stopping.signal).finally(server.stop);
    process.exit(0);
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}

function greeting({ publicUrl, pageUrl, databaseFolder }: DevServer): string {
  return `
  Kayoeru is running.

  App         ${publicUrl}
  Start here  ${pageUrl}
              Sign in with one click, read the mailbox, and make an alert arrive.
              Or sign in with any e-mail address: its mail lands in that mailbox.
  Database    ${databaseFolder ?? 'in memory, gone when this stops'}
`;
}
