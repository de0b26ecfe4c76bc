import type {Page} from '@playwright/test';
import type {ClientRecord} from '@core/api/generatedApi';
import {
  buildClientSuggestion,
  MARINA,
} from '../../src/__tests__/support/fixtures/client';
import {getButton, getTextField} from '../support/controls';
import {expect, test} from '../support/sceneFixtures';
import {stubApi, stubApiError} from './apiStubs';
import {SAMPLE_NOW} from './sampleCalendar';
import {SAMPLE_CLIENTS} from './sampleClients';

async function openClient(page: Page, client: ClientRecord) {
  await stubApi(page, `/clients/${client.id}`, client);
  await page.getByRole('button', {name: client.name}).click();
  await expect(page.getByRole('heading', {name: client.name})).toBeVisible();
}

test.beforeEach(async ({page, business, signIn, strings}) => {
  await page.clock.setSystemTime(SAMPLE_NOW);
  await stubApi(page, '/clients', {
    items: Object.values(SAMPLE_CLIENTS).map(client => ({
      ...client,
      nextBooking: client.bookings[0] ?? null,
    })),
    nextCursor: null,
  });
  await signIn(business.owner);
  await page.getByRole('tab', {name: strings.common.tabs.Calendar}).click();
  await getButton(page, strings.calendar.searchClients).click();
  await expect(page.getByText(MARINA.name)).toBeVisible();
});

test('client search', async ({page, strings, capture}) => {
  const {search} = strings.clients;
  await capture('client-search');

  await stubApi(page, '/clients', {items: [], nextCursor: null});
  await page.getByRole('searchbox').fill('Zuleica');
  await expect(page.getByText(search.noResults.title)).toBeVisible();
  await capture('client-search-no-results');

  await page.getByRole('searchbox').clear();
  await expect(page.getByText(search.noClients.title)).toBeVisible();
  await capture('client-search-empty');

  await stubApi(page, '/clients', null);
  await page.getByRole('searchbox').fill('Omar');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('client-search-loading', {isAnimated: true});

  await stubApiError(page, '/clients', 500, 'internal_error');
  await page.getByRole('searchbox').fill('Rita');
  await expect(page.getByText(search.loadFailed)).toBeVisible();
  await capture('client-search-error');
});

test('client record', async ({page, strings, capture}) => {
  const {record, edit, validation} = strings.clients;
  const backButton = getButton(page, strings.components.back);

  await stubApi(page, `/clients/${SAMPLE_CLIENTS.instagram.id}`, null);
  await page.getByText(SAMPLE_CLIENTS.instagram.name).click();
  await capture('client-loading', {isAnimated: true});
  await backButton.click();

  await openClient(page, SAMPLE_CLIENTS.extreme);
  await capture('client-extreme');
  await page.context().setOffline(true);
  await expect(getButton(page, strings.components.retry)).toBeVisible();
  await capture('client-offline');
  await page.context().setOffline(false);
  await expect(getButton(page, strings.components.retry)).toBeHidden();
  await backButton.click();

  await openClient(page, SAMPLE_CLIENTS.regular);
  await capture('client');
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await capture('client-channels');

  await getButton(page, record.edit).click();
  await getTextField(page, edit.phone).fill('98812-4455');
  await getButton(page, edit.save).click();
  await expect(page.getByText(validation.phoneInvalid)).toBeVisible();
  await capture('client-edit');

  await stubApi(page, `/clients/${SAMPLE_CLIENTS.regular.id}`, null);
  await getTextField(page, edit.phone).fill('31 98812-4455');
  await getButton(page, edit.save).click();
  await capture('client-edit-submitting', {isAnimated: true});
});

test('client record that does not load', async ({page, strings, capture}) => {
  const {record} = strings.clients;
  const {id, name} = SAMPLE_CLIENTS.regular;

  await stubApiError(page, `/clients/${id}`, 500, 'internal_error');
  await page.getByRole('button', {name}).click();
  await expect(page.getByText(record.loadFailed)).toBeVisible();
  await capture('client-error');

  await stubApiError(page, `/clients/${id}`, 404, 'not_found');
  await getButton(page, strings.components.retry).last().click();
  await expect(page.getByText(record.notFoundTitle)).toBeVisible();
  await capture('client-not-found');
});

test('client without a phone', async ({page, strings, capture}) => {
  const {record, edit, merge, discard} = strings.clients;
  await openClient(page, SAMPLE_CLIENTS.instagram);
  await capture('client-without-phone');

  await stubApi(page, '/clients/lookup', {suggestion: buildClientSuggestion()});
  await getButton(page, record.book).click();
  await getTextField(page, edit.phone).fill('11 95550-0142');
  await expect(getButton(page, merge.start)).toBeVisible();
  await capture('new-booking-merge-offer');
  await getButton(page, strings.components.close).click();
  await getButton(page, discard.confirm).click();

  await getButton(page, record.addPhone).click();
  await getTextField(page, edit.phone).fill('11 95550-0142');
  await stubApiError(
    page,
    `/clients/${SAMPLE_CLIENTS.instagram.id}`,
    409,
    'phone_in_use',
    {client: MARINA},
  );
  await getButton(page, edit.save).click();
  await expect(getButton(page, merge.start)).toBeVisible();
  await capture('client-merge-offer');

  await getButton(page, merge.start).click();
  await expect(page.getByText(merge.title)).toBeVisible();
  await capture('client-merge-confirmation');
});
