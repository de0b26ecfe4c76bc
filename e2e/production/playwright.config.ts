import {defineConfig} from '@playwright/test';
import {BASE_CONFIG} from '../support/baseConfig';
import {DESKTOP_BROWSER} from '../support/backOffice';
import {PROJECT_DIRECTORY} from '../support/environment';

export default defineConfig({
  ...BASE_CONFIG,
  testMatch: '*.production.ts',
  timeout: 300_000,
  use: {...BASE_CONFIG.use, ...DESKTOP_BROWSER},
  webServer: {
    command: 'poetry -C server run python -m dev.deployment',
    cwd: PROJECT_DIRECTORY,
    // Playwright copies the named group to the environment variable DEPLOYMENT.
    wait: {stdout: /Ready: (?<deployment>.+)\n/},
    timeout: 600_000,
    gracefulShutdown: {signal: 'SIGTERM', timeout: 30_000},
  },
});
