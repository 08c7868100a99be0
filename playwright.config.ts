import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './e2e/support/chromium';
import { appUrl, createWebServers } from './e2e/support/servers';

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
  // Minifying would nearly double the time of the export.
  webServer: createWebServers({ isMinified: false }),
  use: {
    baseURL: appUrl,
    actionTimeout: 30_000,
    isMobile: true,
    hasTouch: true,
    screenshot: 'only-on-failure',
    // On a machine with no GPU, Chromium would emulate one, which is slower than drawing without.
    launchOptions: { executablePath: findChromiumPath(), args: ['--disable-gpu'] },
  },
});
