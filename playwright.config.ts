import { defineConfig } from '@playwright/test';

import { launchOptions, phone } from './dev/chromium.ts';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { ...phone, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
