import { defineConfig } from 'vitest/config';

// `.test.ts` files run here. Screen tests, which end in `.test.tsx`, run under jest-expo.
export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['**/*.test.ts'],
    globalSetup: 'test/support/template-database.ts',
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 25 } },
    // Each worker holds a pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
  },
});
