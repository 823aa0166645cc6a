import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../../package.json' with { type: 'json' };

const FOLDER = 'dist/server';

/** Bundles the workspaces into the `kayoeru` command, so that a package of the root needs none of them. */
export async function buildServer(): Promise<void> {
  await rm(FOLDER, { recursive: true, force: true });
  await build({
    entryPoints: { kayoeru: 'server/cli/main.ts' },
    outdir: FOLDER,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    charset: 'utf8',
    external: Object.keys(manifest.dependencies),
  });
}
