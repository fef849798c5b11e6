import { defineConfig } from '@playwright/test';

import { API_URL, APP_PORT, APP_URL } from './e2e/support/addresses';
import { findChromium } from './scripts/findChromium';

const SERVER_COMMAND = 'poetry -C server run python -m dev --profile e2e';
const SCREENSHOT_FILES = '*.screenshots.ts';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/compileBundle.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Toronto',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'app', testMatch: '*.spec.ts', grepInvert: /@server-clock/ },
    // These tests move the clock of the one server, so `test:e2e` runs them separately.
    { name: 'server-clock', testMatch: '*.spec.ts', grep: /@server-clock/, workers: 1 },
    { name: 'light', testMatch: SCREENSHOT_FILES },
    { name: 'dark', testMatch: SCREENSHOT_FILES, use: { colorScheme: 'dark' } },
    {
      name: 'small-french',
      testMatch: SCREENSHOT_FILES,
      use: { locale: 'fr-FR', viewport: { width: 320, height: 568 } },
    },
    { name: 'benchmark', testMatch: '*.benchmark.ts', workers: 1, timeout: 900_000 },
  ],
  webServer: [
    {
      command: `${SERVER_COMMAND} prepare --reset && concurrently --kill-others ${['api', 'worker', 'smtp'].map((name) => `"${SERVER_COMMAND} ${name}"`).join(' ')}`,
      url: `${API_URL}/health`,
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      command: `expo start dev --no-dev --localhost --port ${APP_PORT}`,
      env: { EXPO_PUBLIC_API_URL: API_URL },
      url: `${APP_URL}/status`,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
