import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/chromium';
import { LANDSCAPE } from './e2e/support/viewports';

// Workers inherit the id, so concurrent runs never share an output directory.
process.env.E2E_RUN_ID ??= `run-${process.pid}`;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '[0-9][0-9]_*.spec.ts',
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A flow that passes only when repeated is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 15_000,
    // Or the preview server would compress the whole bundle for every test.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
    {
      name: 'tablet',
      grep: /Acceptance check|@tablet/,
      use: { viewport: LANDSCAPE },
    },
  ],
});
