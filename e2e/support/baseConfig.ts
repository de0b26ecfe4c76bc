import path from 'node:path';
import type {PlaywrightTestConfig} from '@playwright/test';
import {
  API_PORT,
  API_URL,
  findChromium,
  METRO_PORT,
  PREVIEW_URL,
  PROJECT_DIRECTORY,
} from './environment';

const SERVER_OPTIONS = {
  cwd: PROJECT_DIRECTORY,
  env: {API_PORT, METRO_PORT, DEV_PROFILE: 'e2e'},
  timeout: 600_000,
  reuseExistingServer: !process.env.CI,
  gracefulShutdown: {signal: 'SIGTERM', timeout: 5_000},
} as const;

/** The timeouts allow for a cold Metro cache on a machine with two cores. */
export const BASE_CONFIG = {
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    // Without a GPU, emulating one costs far more CPU time than plain software rendering.
    launchOptions: {executablePath: findChromium(), args: ['--disable-gpu']},
    viewport: {width: 390, height: 844},
    isMobile: true,
    hasTouch: true,
    locale: 'en',
    // Differs from the businesses' timezone, to expose any use of the device's.
    timezoneId: 'Asia/Kathmandu',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      ...SERVER_OPTIONS,
      name: 'server',
      command:
        'npm run -s dev:reset && npx concurrently --kill-others --raw "npm:serve:*"',
      url: `${API_URL}/health`,
    },
    {
      ...SERVER_OPTIONS,
      name: 'metro',
      command: 'npm run -s start',
      // Requesting the bundle builds it before the first test starts.
      url: `${PREVIEW_URL}/dev/preview/index.bundle?platform=web`,
    },
  ],
} satisfies PlaywrightTestConfig;
