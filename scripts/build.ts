import { buildServer } from './build/server';
import { buildWebApp } from './build/web';

await buildServer();
await buildWebApp();
