import accounts from '../dev/accounts.json';
import {expect, test} from './support/fixtures';

test('acceptance 1: a user without a business is told so and sees no tabs', async ({
  page,
}) => {
  const {email, password} = accounts.withoutBusiness;
  await page.goto('/today');

  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await page.getByRole('button', {name: 'Sign in', exact: true}).click();

  await expect(
    page.getByText('Your access has not been set up; contact support'),
  ).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('the session survives a restart', async ({page, business, signIn}) => {
  await signIn(business.owner);
  await expect(page.getByText('Nobody is waiting')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Nobody is waiting')).toBeVisible();
});

test('another user signs in after sign-out', async ({
  page,
  business,
  signIn,
}) => {
  await signIn(business.owner);
  await page.getByRole('button', {name: 'Settings'}).click();
  await page.getByRole('button', {name: 'Sign out'}).click();

  await page.getByLabel('E-mail').fill(business.staff.email);
  await page
    .getByLabel('Password', {exact: true})
    .fill(business.staff.password);
  await page.getByRole('button', {name: 'Sign in', exact: true}).click();

  await expect(page.getByText(/^Good \w+, Bruna$/)).toBeVisible();
});
