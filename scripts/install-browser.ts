import { execSync } from 'node:child_process';
import { BROWSER_LAUNCH } from '@kayoeru/dev/testing/browser';

if (!BROWSER_LAUNCH.executablePath) execSync('playwright install chromium', { stdio: 'inherit' });
