import {defineConfig} from '@playwright/test';
import {createBaseConfig} from './e2e/support/createBaseConfig';

export default defineConfig(createBaseConfig({seedDemoData: false}), {
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
});
