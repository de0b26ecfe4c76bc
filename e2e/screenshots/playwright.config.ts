import {defineConfig} from '@playwright/test';
import {BASE_CONFIG} from '../support/baseConfig';
import type {PhoneOptions} from '../support/fixtures';

const SMALL_PHONE = {
  viewport: {width: 320, height: 568},
  safeAreaInsets: {top: 20, bottom: 0},
};

export default defineConfig<PhoneOptions>(BASE_CONFIG, {
  testMatch: '**/*.scenes.ts',
  use: {deviceScaleFactor: 2},
  projects: [
    {name: 'light'},
    {name: 'dark', use: {colorScheme: 'dark'}},
    {name: 'small-es', use: {...SMALL_PHONE, locale: 'es'}},
    {
      name: 'small-pt-dark',
      use: {...SMALL_PHONE, locale: 'pt-BR', colorScheme: 'dark'},
    },
  ],
});
