import { availableParallelism } from 'node:os';
import { configDefaults, defineConfig } from 'vitest/config';

// These mock modules or keep state in them. The rest share one loaded server, which is much faster.
const needFreshModules = [
  'hooks/**/*.test.ts',
  'dev/push/*.test.ts',
  'server/accounts/limits.test.ts',
];

// `.test.ts` files run here. Screen tests, which end in `.test.tsx`, run under jest-expo.
export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    globalSetup: 'test/support/template-database.ts',
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 20_000, interval: 25 } },
    // Each worker holds a pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(4, availableParallelism()),
    projects: [
      { extends: true, test: { name: 'isolated', include: needFreshModules } },
      {
        extends: true,
        test: {
          name: 'shared',
          include: ['**/*.test.ts'],
          exclude: [...configDefaults.exclude, ...needFreshModules],
          isolate: false,
        },
      },
    ],
  },
});
