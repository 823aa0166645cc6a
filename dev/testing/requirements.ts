import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** A test that lacks something reports itself skipped, except in CI, which must have everything. */
function isMet(found: boolean, need: string): boolean {
  if (!found && process.env.REQUIRE_ALL_TESTS) throw new Error(`REQUIRE_ALL_TESTS is set, but ${need} is missing.`);
  return found;
}

/** Real data and expected results, which may not be redistributed and so lie beside the checkout. */
export const REFERENCE_FOLDER =
  process.env.REFERENCE_DATA ?? fileURLToPath(new URL('../../../shared', import.meta.url));

export function hasReferenceData(): boolean {
  return isMet(existsSync(join(REFERENCE_FOLDER, 'cases')), REFERENCE_FOLDER);
}

const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const debianFolders = existsSync(DEBIAN_POSTGRES)
  ? readdirSync(DEBIAN_POSTGRES).map((version) => join(DEBIAN_POSTGRES, version, 'bin'))
  : [];

/** The folder that holds PostgreSQL's programs. */
export const POSTGRES_PROGRAMS = [...debianFolders, ...(process.env.PATH ?? '').split(delimiter)].find((folder) =>
  existsSync(join(folder, 'postgres')),
);

export function hasPostgres(): boolean {
  return isMet(POSTGRES_PROGRAMS !== undefined, 'PostgreSQL');
}
