import type {Page} from '@playwright/test';
import type {Calendar, Credentials, Professional} from '@core/api/generatedApi';
import {buildInstant} from '../../src/__tests__/support/fixtures/calendar';
import {accounts, test as base, expect} from '../support/sceneFixtures';
import {interceptApiRequest} from './apiStubs';
import {
  buildExtremeCalendar,
  buildSampleCalendar,
  buildSampleProfessionals,
  buildShortBookingsCalendar,
  SAMPLE_NOW,
} from './sampleCalendar';

const CALENDAR_URL = '**/api/v1/calendar?*';

const test = base.extend<{
  openCalendar(credentials?: Credentials): Promise<void>;
}>({
  openCalendar: async ({page, business, signIn, strings}, provide) => {
    await provide(async (credentials = business.owner) => {
      await signIn(credentials);
      await page.getByRole('tab', {name: strings.common.tabs.Calendar}).click();
    });
  },
});

async function stubCalendar(
  page: Page,
  professionals: Professional[],
  calendar: Calendar,
) {
  await page.clock.setSystemTime(SAMPLE_NOW);
  await page.route('**/api/v1/professionals', route =>
    route.fulfill({json: {items: professionals}}),
  );
  await page.route(CALENDAR_URL, route => route.fulfill({json: calendar}));
}

async function selectView(page: Page, name: string) {
  await page.getByRole('tab', {name, exact: true}).click();
  await expect(page.getByRole('progressbar')).toBeHidden();
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', {name}).first().click();
}

test('demo clinic', async ({page, strings, capture, openCalendar}) => {
  await openCalendar(accounts.owner);
  for (const [view, name] of Object.entries(strings.calendar.views)) {
    await selectView(page, name);
    await capture(`calendar-demo-${view}`);
  }

  await page.context().setOffline(true);
  await selectView(page, strings.calendar.views.day);
  await capture('calendar-offline');
});

for (const [sample, professionalCount, buildCalendar] of [
  ['typical', 3, buildSampleCalendar],
  ['extreme', 8, buildExtremeCalendar],
] as const) {
  test(`${sample} calendar`, async ({page, strings, capture, openCalendar}) => {
    const {views, professionals: labels} = strings.calendar;
    const professionals = buildSampleProfessionals(professionalCount);
    await stubCalendar(page, professionals, buildCalendar(professionals));
    await openCalendar();
    for (const [view, name] of Object.entries(views)) {
      await selectView(page, name);
      await capture(`calendar-${sample}-${view}`);
    }

    await pressButton(page, labels.all);
    await capture(`calendar-${sample}-professionals`);
    await page.getByRole('radio', {name: professionals[0].name}).click();
    for (const view of ['week', 'day'] as const) {
      await selectView(page, views[view]);
      await capture(`calendar-${sample}-${view}-one-professional`);
    }
  });
}

for (const [sample, time, buildCalendar] of [
  ['short-bookings', '10:42', buildShortBookingsCalendar],
  ['before-hours', '03:00', buildSampleCalendar],
  ['after-hours', '23:00', buildSampleCalendar],
] as const) {
  test(`${sample} grid`, async ({page, strings, capture, openCalendar}) => {
    const {views, professionals: labels} = strings.calendar;
    const professionals = buildSampleProfessionals(3);
    await stubCalendar(page, professionals, buildCalendar(professionals));
    await page.clock.setSystemTime(buildInstant(time));
    await openCalendar();
    await selectView(page, views.day);
    await capture(`calendar-${sample}-day`);

    await pressButton(page, labels.all);
    await page.getByRole('radio', {name: professionals[0].name}).click();
    await selectView(page, views.week);
    await capture(`calendar-${sample}-week`);
  });
}

test('sheets', async ({page, strings, capture, openCalendar}) => {
  const {blockTime, cancelled, timeBlock} = strings.calendar;
  const professionals = buildSampleProfessionals(3);
  const calendar = buildSampleCalendar(professionals);
  await stubCalendar(page, professionals, calendar);
  const pendingRoute = interceptApiRequest(page, '/time-blocks');
  await openCalendar();

  await pressButton(page, cancelled.count_one.replace('{{count}}', '1'));
  await capture('calendar-cancelled');
  await pressButton(page, strings.components.close);
  await expect(page.locator('[aria-modal]')).toHaveCount(0);

  await pressButton(page, blockTime.title);
  await capture('block-time');
  await pressButton(page, blockTime.save);
  await capture('block-time-submitting', {isAnimated: true});
  const route = await pendingRoute;
  await route.fulfill({
    status: 409,
    json: {
      code: 'time_block_conflict',
      details: {bookings: calendar.bookings.slice(-2)},
    },
  });
  await expect(page.getByText(blockTime.conflict.message)).toBeVisible();
  await capture('block-time-conflict');
  await pressButton(page, blockTime.conflict.changeTime);
  await page.getByRole('switch').click();
  await capture('block-time-all-day');
  await pressButton(page, strings.components.close);
  await expect(page.locator('[aria-modal]')).toHaveCount(0);

  await pressButton(page, 'Lunch');
  await capture('time-block');
  await pressButton(page, timeBlock.delete);
  await capture('time-block-delete');
});

test('states', async ({page, strings, capture, openCalendar}) => {
  const {views, next, empty, loadError, blockTime} = strings.calendar;
  await stubCalendar(page, buildSampleProfessionals(2), {
    bookings: [],
    timeBlocks: [],
  });
  await openCalendar();
  await expect(page.getByText(empty)).toBeVisible();
  await capture('calendar-empty');

  await page.route(CALENDAR_URL, () => {});
  await page.getByRole('tab', {name: views.month, exact: true}).click();
  await capture('calendar-loading', {isAnimated: true});

  await page.route(CALENDAR_URL, route =>
    route.fulfill({status: 400, json: {code: 'bad_request'}}),
  );
  await pressButton(page, next.month);
  await expect(page.getByText(loadError)).toBeVisible();
  await capture('calendar-error');

  await page.context().setOffline(true);
  await pressButton(page, blockTime.title);
  await expect(page.getByText(blockTime.offline)).toBeVisible();
  await capture('block-time-offline');
});

test('no professionals', async ({page, strings, capture, openCalendar}) => {
  await stubCalendar(page, [], {bookings: [], timeBlocks: []});
  await openCalendar();
  await expect(
    page.getByText(strings.calendar.noProfessionals.title),
  ).toBeVisible();
  await capture('calendar-no-professionals');
});
