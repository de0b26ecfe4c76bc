import {expect, type APIRequestContext, type Page} from '@playwright/test';
import type {Credentials} from '@core/api/generatedApi';

const PASSWORD_LINK_PATTERN = /http[\w:/.]+\/account\/password\?token=[\w-]+/;

/** Works on the app's Sign in screen, the hosted login and the back office. */
export async function submitSignInPage(
  page: Page,
  {email, password}: Credentials,
): Promise<void> {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await page.getByRole('button', {name: 'Sign in', exact: true}).click();
}

/** Returns the first password link in the response of `mailboxUrl`. */
export async function waitForPasswordLink(
  request: APIRequestContext,
  mailboxUrl: string,
): Promise<string> {
  const findLink = async () => {
    const response = await request.get(mailboxUrl);
    return (await response.text()).match(PASSWORD_LINK_PATTERN)?.[0];
  };
  await expect.poll(findLink).toBeDefined();
  return String(await findLink());
}

export async function submitNewPassword(
  page: Page,
  link: string,
  password: string,
): Promise<void> {
  await page.goto(link);
  await page.getByLabel('New password').fill(password);
  await page.getByLabel('Repeat the password').fill(password);
  await page.getByRole('button', {name: 'Save password'}).click();
  await expect(page.getByRole('heading')).toHaveText('Your password is saved');
}
