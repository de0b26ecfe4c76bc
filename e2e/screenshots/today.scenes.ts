import type {Locator} from '@playwright/test';
import type {Today} from '@core/api/generatedApi';
import {createRelativeBooking} from '../support/createRelativeBooking';
import {accounts, expect, test} from '../support/sceneFixtures';
import {stubApi} from './apiStubs';

const TODAY_URL = '**/api/v1/today';
const LONG_NAME =
  'Maria Aparecida dos Santos Albuquerque de Vasconcelos Figueiredo e Castro Júnior';

function scrollToTop(section: Locator) {
  return section.evaluate(element => element.scrollIntoView());
}

test('demo clinic', async ({page, signIn, strings, capture}) => {
  const {sinceLastVisit, nextBookings} = strings.today;
  const activity = page.getByRole('region', {name: sinceLastVisit.title});
  await signIn(accounts.owner);
  await expect(activity).toBeVisible();
  await capture('today');

  await page.context().setOffline(true);
  await scrollToTop(page.getByRole('region', {name: nextBookings.title}));
  await capture('today-offline');
});

test('empty business', async ({page, business, signIn, strings, capture}) => {
  await signIn(business.staff);
  await expect(page.getByText(strings.today.waiting.emptyTitle)).toBeVisible();
  await capture('today-empty');
});

test('loading', async ({page, business, signIn, capture}) => {
  await page.route(TODAY_URL, () => {});
  await signIn(business.owner);
  await capture('today-loading', {isAnimated: true});
});

test('error', async ({page, business, signIn, strings, capture}) => {
  await page.route(TODAY_URL, route => route.fulfill({status: 429, json: {}}));
  await signIn(business.owner);
  await expect(page.getByText(strings.today.loadFailed)).toBeVisible();
  await capture('today-error');
});

test('staff user', async ({page, signIn, strings, capture}) => {
  const skeleton = page.getByRole('progressbar', {
    name: strings.components.loading,
    exact: true,
  });
  // A recorded visit would empty "Since your last visit" for the next variant.
  await stubApi(page, '/today/views', {});
  await signIn(accounts.staff);
  for (const tab of ['Conversations', 'Calendar', 'Today'] as const) {
    await page.getByRole('tab', {name: strings.common.tabs[tab]}).click();
    await expect(skeleton).toHaveCount(0);
    await capture(`staff-${tab.toLowerCase()}`);
  }

  await scrollToTop(
    page.getByRole('region', {name: strings.today.sinceLastVisit.title}),
  );
  await capture('today-since-last-visit');
});

test('attendance', async ({page, business, signIn, strings, capture}) => {
  const {attendance} = strings.today;
  const {attended} = strings.components.bookingStatus;
  await createRelativeBooking(business, {
    clientName: 'Sara Klein',
    clientPhone: '+5511955500177',
    startsInMinutes: -5,
  });
  await signIn(business.owner);
  await scrollToTop(page.getByRole('region', {name: attendance.title}));
  await capture('today-attendance');

  await page
    .getByRole('button', {name: `${attended}: Sara Klein`, exact: true})
    .click();
  await expect(page.getByText(attendance.undo)).toBeVisible();
  await capture('today-attendance-marked');
});

test('notices and extremes', async ({
  page,
  business,
  signIn,
  strings,
  capture,
}) => {
  await business.ownerApi.post('/business/pause-agent');
  await business.receiveWhatsAppMessage({
    name: LONG_NAME,
    phone: '+5511955500142',
    text: 'Oi',
  });
  const today = await business.ownerApi.get<Today>('/today');
  const json: Today = {
    ...today,
    conversationCount: 1_284,
    agentHandledCount: 1_107,
    missedConversations: today.waitingConversations,
    sinceLastVisit: {
      ...today.sinceLastVisit,
      leadCount: 128,
      agentBookingCount: 46,
    },
    disconnectedChannels: ['instagram'],
  };
  await page.route(TODAY_URL, route => route.fulfill({json}));
  const waitingList = page.getByRole('region', {
    name: strings.today.waiting.title,
  });
  await signIn(business.owner);
  await expect(waitingList).toBeVisible();
  await capture('today-notices');

  await scrollToTop(waitingList);
  await capture('today-extremes');
});
