import { defineConfig } from '@playwright/test';
import which from 'which';

const chromium =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
if (!chromium) throw new Error('The browser tests need Chromium: put it on PATH, or set CHROMIUM_PATH.');

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/web-build.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: chromium },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
