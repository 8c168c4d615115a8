import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from '../dev/stack/web';
import { inRoot } from '../scripts/bundles';
import { appOrigin } from './support/ports';

export default defineConfig({
  testDir: 'e2e',
  outputDir: inRoot('.canasto/e2e'),
  reporter: 'list',
  // The tests share one dev clock.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: appOrigin,
    launchOptions: chromiumOptions(),
    ...PHONE,
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
