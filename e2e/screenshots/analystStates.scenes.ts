import {getButton} from '../support/controls';
import {expect, test} from '../support/sceneFixtures';
import {interceptApiRequest, stubApi} from './apiStubs';

const QUERIES_PATH = '/analyst/queries';

test('analyst request states', async ({
  page,
  business,
  strings,
  signIn,
  capture,
}) => {
  const {examples, intro, loadFailed, loading, title} = strings.analyst;
  const pendingRoute = interceptApiRequest(page, QUERIES_PATH);
  await signIn(business.owner);
  await page.getByRole('tab', {name: strings.common.tabs.Results}).click();
  await page.getByRole('button', {name: title}).click();
  await expect(page.getByLabel(loading)).toBeVisible();
  await capture('analyst-loading', {isAnimated: true});

  await (await pendingRoute).fulfill({status: 400, json: {}});
  await expect(page.getByText(loadFailed)).toBeVisible();
  await capture('analyst-error');

  const retryRoute = interceptApiRequest(page, QUERIES_PATH);
  await getButton(page, strings.components.retry).click();
  await capture('analyst-retrying', {isAnimated: true});

  await (await retryRoute).continue();
  await expect(page.getByText(intro.title)).toBeVisible();
  await stubApi(page, QUERIES_PATH, null);
  await getButton(page, examples.leads).click();
  await expect(page.getByLabel(loading)).toBeVisible();
  await capture('analyst-submitting', {isAnimated: true});

  await getButton(page, strings.components.back).click();
  await page.context().setOffline(true);
  await expect(getButton(page, strings.components.retry)).toBeVisible();
  await capture('results-offline');
});

test('daily question limit', async ({
  page,
  business,
  strings,
  signIn,
  capture,
}) => {
  const {form, title} = strings.analyst;
  await stubApi(page, QUERIES_PATH, {
    items: [],
    nextCursor: null,
    remainingQuestionCount: 0,
  });
  await signIn(business.owner);
  await page.getByRole('tab', {name: strings.common.tabs.Results}).click();
  await page.getByRole('button', {name: title}).click();
  await expect(page.getByText(form.limitReached)).toBeVisible();
  await capture('analyst-limit');
});
