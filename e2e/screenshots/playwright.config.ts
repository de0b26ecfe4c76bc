import {defineConfig} from '@playwright/test';
import {BASE_CONFIG} from '../support/baseConfig';
import type {ProjectOptions} from '../support/fixtures';

const SMALL_PHONE = {
  viewport: {width: 320, height: 568},
  safeAreaInsets: {top: 20, bottom: 0},
};

// The back office is in English and sets its own viewport.
const DESKTOP_SCENES = 'backOffice.scenes.ts';

export default defineConfig<ProjectOptions>(BASE_CONFIG, {
  testMatch: '**/*.scenes.ts',
  // Without reduced motion, a busy machine captures a transition halfway.
  use: {
    deviceScaleFactor: 2,
    businessTimezone: 'America/Sao_Paulo',
    contextOptions: {reducedMotion: 'reduce'},
  },
  projects: [
    {name: 'light'},
    {name: 'dark', use: {colorScheme: 'dark'}},
    {
      name: 'small-es',
      testIgnore: DESKTOP_SCENES,
      use: {...SMALL_PHONE, locale: 'es'},
    },
    {
      name: 'small-pt-dark',
      testIgnore: DESKTOP_SCENES,
      use: {...SMALL_PHONE, locale: 'pt-BR', colorScheme: 'dark'},
    },
  ],
});
