import type {BookingNotice} from '@core/api/generatedApi';
import {expect, test} from './support/bookingFixtures';
import {getButton} from './support/controls';
import {getDeliveredTexts} from './support/conversations';
import {API_URL} from './support/environment';

test.beforeEach(async ({page, business, signIn, staffApi, bookSlot}) => {
  const {id} = await bookSlot();
  // The worker synchronizes the templates of a new business.
  await expect
    .poll(() => staffApi.get<BookingNotice>(`/bookings/${id}/notice`))
    .toMatchObject({method: 'template'});
  await signIn(business.staff);
  await page.goto(`/bookings/${id}`);
});

test('a client who never wrote is told of a cancellation by template', async ({
  page,
  request,
  business,
}) => {
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Cancel booking').click();
  await expect(page.getByText(/goes as an approved template/)).toBeVisible();
  const previewText = await page.getByText(/^Hi Marina.*cancelled/).innerText();

  await getButton(page, 'Send').click();

  await expect
    .poll(() => getDeliveredTexts(request, business))
    .toEqual([previewText]);
});

test('the reminder of a moved booking has its new time', async ({
  page,
  request,
  business,
}) => {
  await business.ownerApi.sendRequest('PUT', '/reminders/settings', {
    enabled: true,
  });
  await getButton(page, 'Reschedule').click();
  await getButton(page, '10:15').click();
  await getButton(page, 'Save new time').click();
  await expect(page.getByText('10:15 – 10:45')).toBeVisible();

  await request.post(
    `${API_URL}/dev/businesses/${business.businessId}/reminders`,
    {failOnStatusCode: true},
  );

  await expect
    .poll(() => getDeliveredTexts(request, business))
    .toEqual([expect.stringMatching(/reminder.* at 10:15/)]);
});
