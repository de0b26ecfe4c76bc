import {getButton} from '../support/controls';
import {MARINA} from '../support/conversations';
import {expect, test} from '../support/sceneFixtures';
import {stubApi, stubApiError} from './apiStubs';

/** Runs in the page. The session has its own storage key, so the user stays signed in. */
function deleteOfflineCache() {
  const request = indexedDB.open('baton');
  request.onsuccess = () => {
    const database = request.result;
    const storeName = database.objectStoreNames[0];
    database
      .transaction(storeName, 'readwrite')
      .objectStore(storeName)
      .delete('persist:api');
  };
}

test.beforeEach(({business, signIn}) => signIn(business.owner));

test('sign-out with an unsent message', async ({
  page,
  business,
  strings,
  capture,
}) => {
  const {composer} = strings.conversations;
  const {signOut} = strings.auth;
  const {id} = await business.receiveWhatsAppMessage({...MARINA, text: 'Hi!'});
  await business.ownerApi.post(`/conversations/${id}/take-over`);
  await page.goto(`/conversations/${id}`);
  await page.getByLabel(composer.message, {exact: true}).fill('Hi, Marina!');
  await page.context().setOffline(true);
  await getButton(page, composer.send).click();

  await getButton(page, strings.components.back).click();
  await getButton(page, strings.today.openSettings).click();
  await getButton(page, signOut.action).click();
  await expect(page.getByText(signOut.confirmTitle)).toBeVisible();
  await capture('sign-out-confirmation');
});

test('launch without a cached account', async ({page, strings, capture}) => {
  const {account} = strings.auth;
  await page.addInitScript(deleteOfflineCache);

  await stubApi(page, '/me', null);
  await page.reload();
  await expect(page.getByLabel(account.loading)).toBeVisible();
  await capture('account-loading', {isAnimated: true});

  await stubApiError(page, '/me', 500, 'internal_error');
  await page.reload();
  await expect(page.getByText(account.loadFailed)).toBeVisible();
  await capture('account-error');
});

test('expired session', async ({page, strings, capture}) => {
  await stubApiError(page, '/today', 401, 'unauthorized');
  await stubApiError(page, '/auth/refresh', 401, 'unauthorized');
  await page.reload();
  await expect(page.getByText(strings.auth.sessionEnded.expired)).toBeVisible();
  await capture('sign-in-session-expired');
});

test('render error', async ({page, strings, capture}) => {
  // React logs the error that the malformed response causes.
  page.removeAllListeners('console');
  await stubApi(page, '/today', {});
  await page.reload();
  await expect(getButton(page, strings.common.recovery.reload)).toBeVisible();
  await capture('recovery');
});
