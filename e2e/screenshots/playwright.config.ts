import path from 'node:path';

import { defineConfig } from '@playwright/test';

import flowsConfig from '../../playwright.config';

export default defineConfig({
  ...flowsConfig,
  testDir: '.',
  testMatch: 'writeScreenshots.ts',
  outputDir: path.join(__dirname, '../../test-results/screenshots'),
  use: { ...flowsConfig.use, deviceScaleFactor: 2 },
  projects: [{ name: 'screenshots' }],
});
