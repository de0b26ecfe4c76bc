import {getButton} from '../support/controls';
import {expect, test} from '../support/sceneFixtures';
import {interceptApiRequest, stubApi, stubApiError} from './apiStubs';
import {SAMPLE_CLIENTS} from './sampleClients';

const CLIENT = SAMPLE_CLIENTS.regular;

test('New booking without its form', async ({
  page,
  business,
  signIn,
  strings,
  capture,
}) => {
  const bookButton = getButton(page, strings.clients.record.book);
  await stubApi(page, '/clients', {
    items: [{...CLIENT, nextBooking: null}],
    nextCursor: null,
  });
  await stubApi(page, `/clients/${CLIENT.id}`, CLIENT);
  await stubApiError(page, '/professionals', 500, 'internal_error');
  await signIn(business.owner);
  await page.getByRole('tab', {name: strings.common.tabs.Calendar}).click();
  await getButton(page, strings.calendar.searchClients).click();
  await page.getByRole('button', {name: CLIENT.name}).click();

  await bookButton.click();
  await expect(
    page.getByText(strings.bookings.newBooking.loadFailed),
  ).toBeVisible();
  await capture('new-booking-error');

  const pendingRoute = interceptApiRequest(page, '/professionals');
  await getButton(page, strings.components.retry).last().click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('new-booking-loading', {isAnimated: true});

  await (await pendingRoute).fulfill({json: {items: []}});
  await expect(
    page.getByRole('heading', {name: strings.calendar.noProfessionals.title}),
  ).toBeVisible();
  await capture('new-booking-no-professionals');
});
