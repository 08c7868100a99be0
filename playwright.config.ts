import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './e2e/support/chromium';
import { appUrl, webServer } from './e2e/support/servers';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  // The default is half of the cores, which leaves the others idle while a test waits between taps.
  workers: Math.min(availableParallelism(), 4),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 30_000 },
  webServer,
  use: {
    baseURL: appUrl,
    actionTimeout: 30_000,
    isMobile: true,
    hasTouch: true,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
});
