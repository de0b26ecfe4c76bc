import {MARINA} from './support/conversations';
import {createRelativeBooking} from './support/createRelativeBooking';
import {API_URL} from './support/environment';
import {expect, test} from './support/fixtures';
import {escalateConversation} from './support/notifications';
import {waitForPersistedState} from './support/waitForPersistedState';

const CLIENT_MESSAGE = 'I was charged twice on Tuesday';

test('a conversation is readable after a cold start without the server', async ({
  page,
  business,
  signIn,
}) => {
  await business.receiveWhatsAppMessage({...MARINA, text: CLIENT_MESSAGE});
  await signIn(business.staff);
  await page.getByRole('tab', {name: 'Conversations'}).click();
  await page.getByText(CLIENT_MESSAGE).click();
  await waitForPersistedState(page, /getThread/);

  await page.route(`${API_URL}/**`, route => route.abort());
  await page.goto('/conversations');
  await page.getByText(CLIENT_MESSAGE).click();

  await expect(page.getByTestId('thread')).toContainText(CLIENT_MESSAGE);
});

test('the unopened thread of a waiting client is readable after a cold start without the server', async ({
  page,
  business,
  signIn,
}) => {
  const {id} = await business.receiveWhatsAppMessage({
    ...MARINA,
    text: CLIENT_MESSAGE,
  });
  await escalateConversation(business, id);
  await signIn(business.staff);
  await waitForPersistedState(page, /getThread/);

  await page.route(`${API_URL}/**`, route => route.abort());
  await page.goto('/today');
  await page
    .getByRole('region', {name: 'Waiting for team'})
    .getByText(MARINA.name)
    .click();

  await expect(page.getByTestId('thread')).toContainText(CLIENT_MESSAGE);
});

test('the calendar is readable after a cold start without the server', async ({
  page,
  business,
  signIn,
}) => {
  await createRelativeBooking(business, {
    clientName: MARINA.name,
    clientPhone: MARINA.phone,
    startsInMinutes: 0,
  });
  await signIn(business.staff);
  await page.getByRole('tab', {name: 'Calendar'}).click();
  await waitForPersistedState(page, /getCalendar/);
  await waitForPersistedState(page, /listProfessionals/);

  await page.route(`${API_URL}/**`, route => route.abort());
  await page.goto('/calendar');

  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await expect(page.getByRole('button', {name: MARINA.name})).toBeAttached();
});
