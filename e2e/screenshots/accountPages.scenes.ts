import {OAUTH_REDIRECT_URI} from '@core/hostedLogin/hostedLogin.config';
import {waitForPasswordLink} from '../support/accountPages';
import {API_URL} from '../support/environment';
import {expect, test} from '../support/sceneFixtures';
import {interceptApiRequest} from './apiStubs';

test('password reset', async ({
  page,
  request,
  business,
  staffApi,
  locale,
  strings,
  capture,
}) => {
  const {signIn, forgotPassword} = strings.auth;
  const {email} = business.staff;
  // The e-mail and its link use the language of the user's last registered device.
  await staffApi.sendRequest('PUT', '/me/device', {
    token: `device-${business.businessId}`,
    language: locale,
  });
  await page.goto('/today');
  await page.getByLabel(signIn.email, {exact: true}).fill(email);
  await page.getByRole('button', {name: signIn.forgotPassword}).click();
  await capture('forgot-password');

  const submitButton = page.getByRole('button', {name: forgotPassword.submit});
  const pendingRoute = interceptApiRequest(page, '/auth/password-reset');
  await submitButton.click();
  await capture('forgot-password-submitting', {isAnimated: true});

  await (await pendingRoute).abort();
  await expect(page.getByText(strings.common.errors.unreachable)).toBeVisible();
  await capture('forgot-password-offline');

  await page.unrouteAll();
  await submitButton.click();
  await expect(page.getByText(forgotPassword.sentTitle)).toBeVisible();
  await capture('forgot-password-sent');

  const mailboxUrl = `${API_URL}/dev/mail/messages?recipient=${email}`;
  const link = await waitForPasswordLink(request, mailboxUrl);
  const {items} = await (await request.get(mailboxUrl)).json();
  await page.goto(
    `data:text/html;charset=utf-8,${encodeURIComponent(items[0].htmlBody)}`,
  );
  await capture('email-password-reset');

  await page.goto(link);
  await capture('page-new-password');
  await page.locator('#password').fill('a-new-password');
  await page.locator('#confirmation').fill('a-new-password');
  await page.getByRole('button').click();
  await expect(page.locator('#password')).toBeHidden();
  await capture('page-password-saved');

  await page.goto(link);
  await capture('page-link-used');
  await page.getByRole('link').click();
  await capture('page-forgot-password');
});

test('hosted login', async ({page, business, capture}) => {
  const query = new URLSearchParams({
    client_id: 'baton-app',
    redirect_uri: OAUTH_REDIRECT_URI,
    response_type: 'code',
    code_challenge: 'x'.repeat(43),
  });
  await page.goto(`${API_URL}/oauth/authorize?${query}`);
  await capture('page-hosted-login');

  await page.locator('#email').fill(business.staff.email);
  await page.locator('#password').fill('wrong');
  await page.getByRole('button').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('page-hosted-login-error');
});
