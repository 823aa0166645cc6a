import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';

const BUILT_COMMAND = fileURLToPath(new URL('../../dist/server/kayoeru.js', import.meta.url));

type Environment = Record<string, string>;

function launch(args: string[], environment: Environment, program: string) {
  // Real schools may be loaded, so a test that wants to crawl must say so.
  const child = spawn(process.execPath, [program, ...args], { env: { CRAWL: 'off', ...environment } });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  return {
    child,
    output,
    ended: once(child, 'close').then(([status]) => ({ status: status as number | null, ...output })),
  };
}

/** Runs the built `kayoeru` command to its end, as an operator would. */
export function runKayoeru(args: string[], environment: Environment = {}, program = BUILT_COMMAND) {
  return launch(args, environment, program).ended;
}

/** Starts the built `kayoeru serve` on loopback and waits until it is ready. */
export async function serveKayoeru(
  environment: Environment & { DATABASE_URL: string; SMTP_URL: string },
  program = BUILT_COMMAND,
) {
  const PORT = environment.PORT ?? String(await getPort({ host: '127.0.0.1' }));
  const url = `http://127.0.0.1:${PORT}`;
  const { child, output, ended } = launch(
    ['serve'],
    { PORT, PUBLIC_URL: url, MAIL_FROM: 'hello@kayoeru.test', ...environment },
    program,
  );
  while (!(await fetch(`${url}/api/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null) throw new Error(`kayoeru serve ended:\n${(await ended).stderr}`);
    await delay(20);
  }
  return {
    url,
    pid: child.pid,
    output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
