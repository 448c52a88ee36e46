import { defineConfig } from 'vitest/config';

/** A process loads the code once for all of its files, so a test must undo what it stubs. */
const SHARED = { isolate: false };
const SLOW = { ...SHARED, testTimeout: 180_000, hookTimeout: 180_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{core,server,stand-in}/src/**/*.test.ts'],
          ...SHARED,
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['tests/server/**/*.test.ts'],
          setupFiles: ['tests/server/setup.ts'],
          ...SLOW,
        },
      },
      { test: { name: 'recorded', include: ['tests/recorded/**/*.test.ts'], ...SLOW } },
      { test: { name: 'native', include: ['tests/native/**/*.test.ts'], ...SLOW } },
    ],
  },
});
