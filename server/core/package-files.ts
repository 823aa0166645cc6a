import { fileURLToPath } from 'node:url';

// This file and the bundle that it is built into both lie two folders below the package's root.
const packageRoot = new URL('../../', import.meta.url);

export const MIGRATIONS_FOLDER = fileURLToPath(new URL('server/drizzle', packageRoot));
export const WEB_APP_FOLDER = fileURLToPath(new URL('dist/web', packageRoot));
