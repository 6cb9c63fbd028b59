import { defineConfig } from '@playwright/test';

import { CHROMIUM_OPTIONS } from './scripts/browser/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/global-setup.ts',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions: CHROMIUM_OPTIONS,
    viewport: { width: 390, height: 844 },
  },
});
