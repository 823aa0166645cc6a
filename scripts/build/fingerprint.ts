import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';

const SOURCES = ['{mobile,contract,push-relay,scripts/build}/**', 'mobile/.env*', 'package-lock.json'];
const UNUSED = ['**/node_modules', 'mobile/{ios,android,test}', '**/*.test.*'];

/** Changes whenever anything does that goes into the app. */
export function appFingerprint(): string {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of globSync(SOURCES, { ignore: UNUSED }).sort()) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}
