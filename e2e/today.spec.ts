import type {Booking} from '@core/api/generatedApi';
import {MARINA} from './support/conversations';
import {createRelativeBooking} from './support/createRelativeBooking';
import {expect, test} from './support/fixtures';
import {CLIENT_MESSAGE, escalateConversation} from './support/notifications';

const MARINA_BOOKING = {clientName: MARINA.name, clientPhone: MARINA.phone};

test('an escalated client appears in Waiting for team within 5 s', async ({
  page,
  business,
  signIn,
}) => {
  await signIn(business.staff);
  const waitingList = page.getByRole('region', {name: 'Waiting for team'});
  const {id} = await business.receiveWhatsAppMessage(CLIENT_MESSAGE);
  await expect(waitingList).toContainText('Nobody is waiting');
  // Only the socket can update the list from here on.
  await page.route('**/api/v1/today', () => {});

  await escalateConversation(business, id);

  await expect(waitingList).toContainText(MARINA.name, {timeout: 5_000});
  await expect(waitingList).toContainText('Asks about a refund');
});

test('a new lead stays in Since your last visit after a reload', async ({
  page,
  business,
  signIn,
}) => {
  await business.receiveWhatsAppMessage({...MARINA, text: 'Hi'});
  const firstView = page.waitForResponse('**/today/views');
  await signIn(business.owner);
  await firstView;

  const secondView = page.waitForResponse('**/today/views');
  await page.reload();
  await secondView;
  await business.receiveWhatsAppMessage({
    name: 'Diego Ramos',
    phone: '+5511955500143',
    text: 'Hi',
  });

  await expect(page.getByRole('button', {name: 'New leads: 2'})).toBeVisible();
});

test('a new booking appears in Next bookings', async ({
  page,
  business,
  signIn,
}) => {
  await signIn(business.staff);
  const nextBookings = page.getByRole('region', {name: 'Next bookings'});
  await expect(nextBookings).toContainText('Nothing booked yet');

  await createRelativeBooking(business, {
    ...MARINA_BOOKING,
    startsInMinutes: 90,
  });

  await expect(nextBookings).toContainText(MARINA.name);
});

test('a past booking is marked attended in one tap', async ({
  page,
  business,
  signIn,
}) => {
  const {id} = await createRelativeBooking(business, {
    ...MARINA_BOOKING,
    startsInMinutes: -5,
  });
  await signIn(business.staff);

  await page.getByRole('button', {name: 'Attended: Marina Costa'}).click();

  await expect(
    page.getByRole('button', {name: 'Undo: Marina Costa'}),
  ).toBeVisible();
  const booking = await business.ownerApi.get<Booking>(`/bookings/${id}`);
  expect(booking.status).toBe('attended');
});

test('a client goes straight to Waiting while the agent is paused', async ({
  page,
  business,
  signIn,
}) => {
  await business.ownerApi.post('/business/pause-agent');
  await signIn(business.owner);

  await business.receiveWhatsAppMessage({...MARINA, text: 'Hi'});

  await expect(
    page.getByRole('region', {name: 'Waiting for team'}),
  ).toContainText(MARINA.name);
});

test('the owner resumes the agent from the banner', async ({
  page,
  business,
  signIn,
}) => {
  await business.ownerApi.post('/business/pause-agent');
  await signIn(business.owner);

  await page.getByRole('button', {name: 'Resume'}).click();

  await expect(page.getByText('The agent is paused')).toBeHidden();
  expect(await business.ownerApi.get('/me')).toMatchObject({
    business: {agentPaused: false},
  });
});
