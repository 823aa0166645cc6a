import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { runKayoeru } from '@kayoeru/dev/testing/command';
import { expect, test } from 'vitest';
import { ServeSettings, readSettings } from './settings';

test('serve names every setting that is missing or wrong, and repeats no value', async () => {
  const { status, stderr } = await runKayoeru(['serve'], {
    PUBLIC_URL: 'https://kayoeru.test/app',
    SMTP_URL: 'mail:hunter2@kayoeru.test',
    TRUST_PROXY: 'true',
    PORT: 'eighty',
  });
  expect(status).toBe(1);
  expect(stderr.match(/^[A-Z_]+/gm)?.sort()).toEqual([
    'DATABASE_URL',
    'MAIL_FROM',
    'PORT',
    'PUBLIC_URL',
    'SMTP_URL',
    'TRUST_PROXY',
  ]);
  expect(stderr).not.toContain('hunter2');
});

test('.env.example lists every setting, with its true default', async () => {
  const example = await readFile('.env.example', 'utf8');
  const everything = parseEnv(example.replace(/^# (?=[A-Z_]+=)/gm, ''));
  expect(Object.keys(everything)).toEqual(expect.arrayContaining(Object.keys(ServeSettings.shape)));
  expect(readSettings(ServeSettings, everything)).toEqual(readSettings(ServeSettings, parseEnv(example)));
});
