import { defineConfig } from '@playwright/test';
import { CHROMIUM_OPTIONS, DESKTOP, PHONE } from './e2e/web/rig/chromium';

export default defineConfig({
  testDir: 'e2e/web',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  use: { launchOptions: CHROMIUM_OPTIONS, actionTimeout: 30_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'phone', use: PHONE },
    { name: 'desktop', use: DESKTOP },
  ],
});
