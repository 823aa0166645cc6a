import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,push-relay,dev,scripts}/**/*.test.ts', 'mobile/**/*.test.ts'],
    alias: { '@/': new URL('mobile/', import.meta.url).pathname },
    setupFiles: ['dev/testing/seed-properties.ts'],
    // Generous, since no test measures time and a busy machine must not fail one.
    testTimeout: 120_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
