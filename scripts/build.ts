import { parseArgs } from 'node:util';
import { buildServer } from './build/server';
import { buildWebApp } from './build/web';
import { takeTurn } from './turns.mjs';

const { values } = parseArgs({ options: { 'server-only': { type: 'boolean' }, tidy: { type: 'boolean' } } });

await takeTurn(async () => {
  await buildServer({ tidy: values.tidy });
  if (!values['server-only']) await buildWebApp();
});
