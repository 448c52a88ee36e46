import { defineConfig } from 'vitest/config';

const SLOW = { testTimeout: 180_000, hookTimeout: 180_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{core,server,stand-in}/src/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      { test: { name: 'server', include: ['tests/server/**/*.test.ts'], ...SLOW } },
      { test: { name: 'recorded', include: ['tests/recorded/**/*.test.ts'], ...SLOW } },
      { test: { name: 'native', include: ['tests/native/**/*.test.ts'], ...SLOW } },
    ],
  },
});
