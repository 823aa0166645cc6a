import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Bundling needs nothing from Expo's servers. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function exportApp(platforms: readonly string[], folder: string, ...flags: string[]): void {
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  execFileSync(process.execPath, [EXPO_CLI, 'export', ...targets, '--output-dir', folder, ...flags], {
    cwd: 'mobile',
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', process.stderr, 'inherit'],
  });
}
