import { readFileSync, statSync } from 'node:fs';

/** Lists the files that the `kayoeru` command was last built from, one a line. */
export const SERVER_SOURCES_FILE = 'dist/server.sources';

const changedAt = (file) => statSync(file, { throwIfNoEntry: false })?.mtimeMs;

export function isInstalled() {
  return changedAt('node_modules/.package-lock.json') >= changedAt('package-lock.json');
}

export function isServerBuilt() {
  const builtAt = changedAt('dist/server/kayoeru.js') && changedAt(SERVER_SOURCES_FILE);
  if (!builtAt) return false;
  const sources = [
    'package-lock.json',
    'scripts/build/server.ts',
    ...readFileSync(SERVER_SOURCES_FILE, 'utf8').split('\n'),
  ];
  return sources.every((file) => changedAt(file) <= builtAt);
}
