import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';

const LOCK_FILE = '.cache/build.lock';
const RETRY_MS = 100;

/** Lets one process at a time install or build. It guards the first install, so it can use no library. */
export async function takeTurn(work) {
  mkdirSync('.cache', { recursive: true });
  while (!claim()) await delay(RETRY_MS);
  try {
    await work();
  } finally {
    rmSync(LOCK_FILE, { force: true });
  }
}

function claim() {
  try {
    writeFileSync(LOCK_FILE, String(process.pid), { flag: 'wx' });
    return true;
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
    if (isAbandoned()) rmSync(LOCK_FILE, { force: true });
    return false;
  }
}

function isAbandoned() {
  try {
    const holder = Number(readFileSync(LOCK_FILE, 'utf8'));
    // Signal 0 only asks whether the process exists. A restarted container gives out the same ids again.
    process.kill(holder, 0);
    return holder === process.pid;
  } catch (error) {
    return error.code === 'ESRCH';
  }
}
