import {expect, type Page} from '@playwright/test';
import type {Credentials} from '@core/api/generatedApi';
import {submitSignInPage} from './accountPages';

export const DESKTOP_BROWSER = {
  viewport: {width: 1280, height: 900},
  deviceScaleFactor: 1,
  isMobile: false,
  hasTouch: false,
};

export async function signInToBackOffice(
  page: Page,
  serverUrl: string,
  credentials: Credentials,
): Promise<void> {
  await page.goto(`${serverUrl}/admin`);
  await submitSignInPage(page, credentials);
  await expect(page.getByRole('heading', {name: 'Overview'})).toBeVisible();
}

export async function openLink(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('link', {name, exact: true}).click();
}

export async function submitForm(
  page: Page,
  buttonName: string,
  valuesByLabel: Record<string, string> = {},
): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, {exact: true}).fill(value);
  }
  await page.getByRole('button', {name: buttonName}).click();
}

/** Starts and ends on the business's page. */
export async function generateAgentCredential(
  page: Page,
  label: 'API key' | 'Signing secret',
): Promise<string> {
  await openLink(page, new RegExp(`^${label}`));
  await submitForm(page, 'Generate');
  const credential = await page.getByLabel(`New ${label}`).innerText();
  await openLink(page, 'Done');
  return credential;
}
