import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';

// Installing clears this folder, so the copy never outlives the PGlite that made it.
const FOLDER = new URL('../../node_modules/.cache/kayoeru/', import.meta.url);
const COPY = new URL('blank-cluster.tar', FOLDER);

/** PostgreSQL's files as `initdb` leaves them. Making them is most of the time that a start takes, so it is done once. */
export async function blankCluster(): Promise<Blob> {
  if (!existsSync(COPY)) {
    const engine = await PGlite.create();
    const unfinished = new URL(randomUUID(), FOLDER);
    await mkdir(FOLDER, { recursive: true });
    await writeFile(unfinished, await (await engine.dumpDataDir('none')).bytes());
    await rename(unfinished, COPY);
    await engine.close();
  }
  // Read whole: a blob backed by the file breaks when another process renames its own copy into place.
  return new Blob([await readFile(COPY)]);
}
