import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { type OutputFile, build } from 'esbuild';
import manifest from '../../package.json' with { type: 'json' };
import { SERVER_SOURCES_FILE } from '../freshness.mjs';

const FOLDER = 'dist/server';
const ENTRY = 'kayoeru.js';
// Each is hundreds of small modules, which Node would open one by one at every start.
const INLINED = ['date-fns', 'drizzle-orm', 'es-toolkit'];

/**
 * Bundles the workspaces into the `kayoeru` command, so that a package of the root needs none of them.
 * A running command may yet load a chunk of an earlier build, so those stay unless `tidy` is set.
 */
export async function buildServer({ tidy = false } = {}): Promise<void> {
  const { outputFiles, metafile } = await build({
    entryPoints: { kayoeru: 'server/cli/main.ts', 'school-labels': 'server/domains/download/school-labels.csv' },
    loader: { '.csv': 'copy' },
    outdir: FOLDER,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    charset: 'utf8',
    external: Object.keys(manifest.dependencies).filter((name) => !INLINED.includes(name)),
    metafile: true,
    write: false,
  });

  await mkdir(FOLDER, { recursive: true });
  const isEntry = ({ path }: OutputFile): boolean => basename(path) === ENTRY;
  // The entry goes last, so that it never names a chunk that is not there yet.
  for (const file of [...outputFiles.filter((each) => !isEntry(each)), ...outputFiles.filter(isEntry)]) {
    await replaceFile(file.path, file.contents, isEntry(file) ? 0o755 : 0o644);
  }
  await replaceFile(SERVER_SOURCES_FILE, Object.keys(metafile.inputs).join('\n'));

  const current = outputFiles.map(({ path }) => basename(path));
  for (const name of tidy ? await readdir(FOLDER) : []) if (!current.includes(name)) await rm(join(FOLDER, name));
}

/** In one step, so that a command that is starting never reads half a file. */
async function replaceFile(path: string, content: string | Uint8Array, mode?: number): Promise<void> {
  await writeFile(`${path}.new`, content, { mode });
  await rename(`${path}.new`, path);
}
