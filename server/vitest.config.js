import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: { name: 'unit', include: ['test/{contract,unit}/**/*.test.js'], testTimeout: 60_000 },
      },
      {
        test: {
          name: 'integration',
          include: ['test/{api,integration}/**/*.test.js'],
          globalSetup: 'test/support/globalSetup.js',
          setupFiles: 'test/support/setup.js',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
