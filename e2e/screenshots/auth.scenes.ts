import {accounts, expect, test} from '../support/sceneFixtures';
import {stubApi} from './apiStubs';

test('sign in', async ({page, strings, capture}) => {
  const {signIn, validation, errors} = strings.auth;
  const submitButton = page.getByRole('button', {
    name: signIn.submit,
    exact: true,
  });

  await page.goto('/today');
  await expect(submitButton).toBeVisible();
  await capture('sign-in');

  await submitButton.click();
  await expect(page.getByText(validation.emailRequired)).toBeVisible();
  await capture('sign-in-field-errors');

  const {email, password} = accounts.withoutBusiness;
  await page.getByLabel(signIn.email, {exact: true}).fill(email);
  await page.getByLabel(signIn.password, {exact: true}).fill(password);
  await submitButton.click();
  await expect(page.getByText(errors.business_not_set_up)).toBeVisible();
  await capture('sign-in-not-set-up');

  await page.context().setOffline(true);
  await submitButton.click();
  await expect(page.getByText(strings.common.errors.unreachable)).toBeVisible();
  await capture('sign-in-offline');

  await page.context().setOffline(false);
  await stubApi(page, '/auth/login', null);
  await submitButton.click();
  await capture('sign-in-submitting', {isAnimated: true});
});
