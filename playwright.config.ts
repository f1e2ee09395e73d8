import { defineConfig } from '@playwright/test';
import { CHROMIUM_OPTIONS, DESKTOP, PHONE } from './e2e/web/rig/chromium';

export default defineConfig({
  testDir: 'e2e/web',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  // On a small machine a browser can stall. A test that needed its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  use: { launchOptions: CHROMIUM_OPTIONS, actionTimeout: 30_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'phone', use: PHONE },
    { name: 'desktop', use: DESKTOP },
  ],
});
