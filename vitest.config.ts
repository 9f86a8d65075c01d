import { defineConfig } from 'vitest/config';

export default defineConfig({
  ssr: { resolve: { conditions: ['chageun-source'] } },
  test: {
    include: ['{domain,backend}/src/**/*.test.ts', 'test/{api,operations}/**/*.test.ts'],
    setupFiles: ['test/support/forked-source.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
