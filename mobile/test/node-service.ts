import { spawn } from 'node:child_process';
import { runInThisContext } from 'node:vm';

/**
 * Starts a server of `dev/`, which is Node code and cannot load among a phone's modules, in a process of its own.
 * The script says how to reach it with `process.send`. It ends with the tests, even if they are killed.
 */
export function startNodeService<Address>(script: string): Promise<Address> {
  // The preset's own `fetch` reaches nothing.
  globalThis.fetch = runInThisContext('fetch');

  const whole = `process.on('disconnect', () => process.exit()); ${script}`;
  const service = spawn(process.execPath, ['--import=tsx', '--input-type=module', '--eval', whole], {
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  afterAll(() => void service.kill());
  return new Promise((resolve, reject) => {
    service.once('message', (address) => resolve(address as Address));
    service.once('exit', (status) => reject(new Error(`The service ended with status ${status}.`)));
  });
}
