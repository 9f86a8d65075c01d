import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/browser/support/chromium.ts';

export default defineConfig({
  outputDir: '.cache/playwright',
  // Nest needs decorator metadata, so swc compiles everything instead of Playwright's own Babel.
  build: { external: ['**/*'] },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(3, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: chromiumOptions(), actionTimeout: 30_000 },
  projects: [
    { name: 'journeys', testDir: 'test/browser', testMatch: '*.spec.ts' },
    { name: 'screens', testDir: 'test/browser/screens', testMatch: '*.ts', timeout: 600_000 },
  ],
});
