import {minutesInDay, daysInWeek} from 'date-fns/constants';
import {getButton} from './support/controls';
import {createRelativeBooking} from './support/createRelativeBooking';
import {API_URL} from './support/environment';
import {expect, test} from './support/fixtures';
import {waitForPersistedState} from './support/waitForPersistedState';

// The Calendar tab is first opened after a cold start without the server.
test.beforeEach(async ({page, business, signIn}) => {
  await createRelativeBooking(business, {
    clientName: 'Rita Souza',
    clientPhone: '+5511955500142',
    startsInMinutes: 0,
  });
  await createRelativeBooking(business, {
    clientName: 'Caio Lopes',
    clientPhone: '+5511955500177',
    startsInMinutes: daysInWeek * minutesInDay,
  });
  await signIn(business.staff);
  await waitForPersistedState(page, /getCalendar\(.*getCalendar\(/);

  await page.route(`${API_URL}/**`, route => route.abort());
  await page.reload();
  await page.getByRole('tab', {name: 'Calendar'}).click();
});

test("today's booking is readable offline", async ({page}) => {
  await expect(
    page.getByTestId('time-grid').getByRole('button', {name: /^Rita Souza/}),
  ).toBeVisible();
});

test("next week's booking opens offline", async ({page}) => {
  await page.getByRole('tab', {name: 'Week', exact: true}).click();
  await getButton(page, 'Next week').click();

  await getButton(page, /^Caio Lopes/).click();

  await expect(page.getByText(/95550.0177/)).toBeVisible();
});
