import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/faults/faults.ts'],
    reporters: 'verbose',
    testTimeout: 600_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 90_000, interval: 100 } },
  },
});
