import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  schema: './domains/*/model.ts',
  out: './drizzle',
  casing: 'snake_case',
});
