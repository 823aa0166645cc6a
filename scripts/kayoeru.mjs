// `npm run kayoeru`: the command, from a checkout. Plain JavaScript, so that a current build starts at once.
import './install.mjs';
import { spawnSync } from 'node:child_process';
import { isServerBuilt } from './freshness.mjs';

const needsWebApp = process.argv[2] === 'serve';
if (needsWebApp || !isServerBuilt()) {
  const build = ['--import', 'tsx', 'scripts/build.ts', ...(needsWebApp ? [] : ['--server-only'])];
  const { status } = spawnSync(process.execPath, build, { stdio: ['ignore', process.stderr, 'inherit'] });
  if (status !== 0) process.exit(1);
}

// npm runs a script at the package's root, but the paths in its arguments start from where it was typed.
process.chdir(process.env.INIT_CWD ?? '.');
await import('../dist/server/kayoeru.js');
