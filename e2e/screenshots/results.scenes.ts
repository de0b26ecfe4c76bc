import type {Page} from '@playwright/test';
import type {Language, RESOURCES} from '@shared/i18n/resources';
import {importAdSpend, receiveLeads} from '../support/resultsData';
import {accounts, expect, test} from '../support/sceneFixtures';

type Strings = (typeof RESOURCES)[Language];

const RESULTS_URL = '**/api/v1/results*';
const ANALYST_URL = '**/api/v1/analyst/queries';

async function openResults(page: Page, strings: Strings) {
  await page.getByRole('tab', {name: strings.common.tabs.Results}).click();
}

async function openAnalyst(page: Page, strings: Strings) {
  await openResults(page, strings);
  await page.getByRole('button', {name: strings.analyst.title}).click();
}

async function submitQuestion(
  page: Page,
  {analyst}: Strings,
  question: string,
) {
  await page.getByLabel(analyst.form.label).fill(question);
  await page
    .getByRole('button', {name: analyst.form.submit, exact: true})
    .click();
}

test('results', async ({page, strings, signIn, capture}) => {
  const {chart, periods, service} = strings.results;
  await signIn(accounts.owner);
  await openResults(page, strings);
  await expect(page.getByText(chart.title)).toBeVisible();
  await capture('results');

  await page.getByRole('tab', {name: periods['30d']}).click();
  await page.getByRole('slider').tap();
  await capture('results-30-days');

  await page.getByText(service.noShowRate.description).scrollIntoViewIfNeeded();
  await capture('results-campaigns');
});

test('results of a new business', async ({
  page,
  strings,
  business,
  signIn,
  capture,
}) => {
  const {campaigns, periods, totals} = strings.results;
  await signIn(business.owner);
  await openResults(page, strings);
  await expect(page.getByText(totals.notConnected)).toHaveCount(2);
  await capture('results-empty');

  await receiveLeads(business, 3, '1');
  importAdSpend(business, {
    campaign:
      '[CTWA] Invisible aligners | Lookalike 1% | São Paulo and Campinas | January 2027',
    adId: '1',
    spend: 123456.78,
  });
  await page.getByRole('tab', {name: periods.month}).click();
  await page
    .getByText(campaigns.attended, {exact: true})
    .scrollIntoViewIfNeeded();
  await capture('results-long-campaign');
});

test('results while loading and after an error', async ({
  page,
  strings,
  business,
  signIn,
  capture,
}) => {
  await page.route(RESULTS_URL, () => {});
  await signIn(business.owner);
  await openResults(page, strings);
  await expect(page.getByLabel(strings.results.loading)).toBeVisible();
  await capture('results-loading', {isAnimated: true});

  await page.route(RESULTS_URL, route => route.abort());
  await page.getByRole('tab', {name: strings.results.periods.month}).click();
  await expect(page.getByText(strings.results.loadFailed)).toBeVisible();
  await capture('results-error');
});

test('analyst', async ({page, strings, signIn, capture}) => {
  const {askFailed, examples, loading} = strings.analyst;
  const scenes = {
    'analyst-summary': [examples.summary],
    analyst: [examples.leads, examples.noShows],
  };
  await signIn(accounts.owner);
  await openAnalyst(page, strings);

  for (const [name, questions] of Object.entries(scenes)) {
    for (const question of questions) {
      await submitQuestion(page, strings, question);
    }
    await expect(page.getByLabel(loading)).toBeHidden();
    await expect(page.getByText(askFailed)).toBeHidden();
    await capture(name);
  }
});

test('analyst of a new business', async ({
  page,
  strings,
  business,
  signIn,
  capture,
}) => {
  const {askFailed, examples, form, intro, loading} = strings.analyst;
  await signIn(business.owner);
  await openAnalyst(page, strings);
  await expect(page.getByText(intro.title)).toBeVisible();
  await capture('analyst-empty');

  await submitQuestion(page, strings, 'ROI?');
  await expect(page.getByLabel(loading)).toBeHidden();
  await expect(page.getByText(askFailed)).toBeHidden();
  await capture('analyst-no-data');

  await page.route(ANALYST_URL, route => route.abort());
  await submitQuestion(page, strings, examples.leads);
  await expect(page.getByText(askFailed)).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(form.offline)).toBeVisible();
  await capture('analyst-offline');
});
