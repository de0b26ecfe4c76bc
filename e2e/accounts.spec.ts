import type {Page} from '@playwright/test';
import accounts from '../dev/accounts.json';
import {
  submitNewPassword,
  submitSignInPage,
  waitForPasswordLink,
} from './support/accountPages';
import {openLink, signInToBackOffice, submitForm} from './support/backOffice';
import {API_URL} from './support/environment';
import {expect, test} from './support/fixtures';
import {readPersistedState} from './support/waitForPersistedState';

const BROWSER_BUTTON = {name: 'Sign in with your browser'};

async function openHostedLogin(page: Page): Promise<Page> {
  await page.goto('/today');
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', BROWSER_BUTTON).click(),
  ]);
  return popup;
}

test('a user signs in with the browser', async ({page, business}) => {
  const popup = await openHostedLogin(page);

  await submitSignInPage(popup, business.owner);

  await expect(page.getByText(/^Good \w+, Ana$/)).toBeVisible();
});

test('closing the browser returns to Sign in', async ({page}) => {
  const popup = await openHostedLogin(page);

  await popup.close();

  await expect(page.getByRole('button', BROWSER_BUTTON)).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a user resets a forgotten password', async ({
  page,
  context,
  request,
  business,
}) => {
  const {email} = business.staff;
  const password = 'a-new-password';
  await page.goto('/today');
  await submitForm(page, 'Forgot password?', {'E-mail': email});
  await submitForm(page, 'Send link');

  const link = await waitForPasswordLink(
    request,
    `${API_URL}/dev/mail/messages?recipient=${email}`,
  );
  await submitNewPassword(await context.newPage(), link, password);
  await page.getByRole('button', {name: 'Back to sign in'}).click();
  await submitSignInPage(page, {email, password});

  await expect(page.getByText(/^Good \w+, Bruna$/)).toBeVisible();
});

test('a removed user is signed out at once and keeps no cached data', async ({
  page,
  context,
  business,
  signIn,
}) => {
  const name = 'Marina Queiroz';
  await business.receiveWhatsAppMessage({
    name,
    phone: '+5531988124455',
    text: 'Hello',
  });
  await signIn(business.staff);
  await page.getByRole('tab', {name: 'Conversations'}).click();
  await expect.poll(() => readPersistedState(page)).toContain(name);

  const providerPage = await context.newPage();
  await signInToBackOffice(providerPage, API_URL, accounts.provider);
  await providerPage.goto(`${API_URL}/admin/businesses/${business.businessId}`);
  await openLink(providerPage, /^Bruna Reis/);
  await openLink(providerPage, 'Remove user');
  await submitForm(providerPage, 'Remove user');

  await expect(
    page.getByText('Your access has not been set up; contact support'),
  ).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect.poll(() => readPersistedState(page)).not.toContain(name);
});
