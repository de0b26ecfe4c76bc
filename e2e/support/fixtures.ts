import {test as base, expect} from '@playwright/test';
import type {Credentials} from '@core/api/generatedApi';
import {RESOURCES, type Language} from '@shared/i18n/resources';
import type {ApiClient} from './ApiClient';
import {
  BUSINESS_TIMEZONE,
  createTestBusiness,
  createUserApi,
  type AgentMode,
  type TestBusiness,
} from './TestBusiness';
import {waitForPersistedState} from './waitForPersistedState';

export interface ProjectOptions {
  businessTimezone: string;
  safeAreaInsets: {top: number; bottom: number};
}

interface Fixtures extends ProjectOptions {
  agentMode: AgentMode;
  /** An empty business that belongs to this test alone. */
  business: TestBusiness;
  /** The API as the business's user with the staff role. */
  staffApi: ApiClient;
  /** The app's strings in the project's language. */
  strings: (typeof RESOURCES)[Language];
  /** Signs in through the form and waits for Today. */
  signIn(credentials: Credentials): Promise<void>;
}

export const test = base.extend<Fixtures>({
  safeAreaInsets: [{top: 47, bottom: 34}, {option: true}],
  agentMode: ['manual', {option: true}],
  businessTimezone: [BUSINESS_TIMEZONE, {option: true}],

  page: async ({page, safeAreaInsets}, provide) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    });
    await provide(page);
  },

  business: async ({request, agentMode, businessTimezone}, provide) => {
    await provide(
      await createTestBusiness(request, agentMode, businessTimezone),
    );
  },

  staffApi: async ({request, business}, provide) => {
    await provide(await createUserApi(request, business.staff));
  },

  strings: async ({locale}, provide) => {
    await provide(RESOURCES[locale as Language]);
  },

  signIn: async ({page, strings}, provide) => {
    const labels = strings.auth.signIn;
    await provide(async ({email, password}) => {
      await page.goto('/today');
      await page.getByLabel(labels.email, {exact: true}).fill(email);
      await page.getByLabel(labels.password, {exact: true}).fill(password);
      await page
        .getByRole('button', {name: labels.submit, exact: true})
        .click();
      await expect(
        page.getByRole('tab', {name: strings.common.tabs.Today}),
      ).toBeVisible();
      await waitForPersistedState(page, /isSignedIn\W+true/);
    });
  },
});

export {expect};
