import {fireEvent, screen} from '@testing-library/react-native';

import {OFFLINE_CACHE} from '@core/api/api.config';
import {CALENDAR_PREFETCH} from '@features/calendar/calendar.config';

import {advanceTime, openLink, setAppState} from '../../support';
import type {FakeApi} from '../../support';
import {createInboxApi} from '../../support/createInboxApi';
import {
  buildBooking,
  buildInstant,
  buildProfessional,
} from '../../support/fixtures/calendar';
import {
  buildMessagePage,
  buildMessageRange,
} from '../../support/fixtures/conversation';
import {renderApp} from '../../support/renderApp';
import {GET_MESSAGES} from '../conversations/renderConversations';
import {pressLabel, swipeCalendar} from './renderCalendar';

const {initialDelayMs, intervalMs, maxAgeMs} = CALENDAR_PREFETCH;

/** Gives consecutive responses different timestamps under the fake clock. */
const LATENCY_MS = 10;
const PREFETCH_DURATION_MS = 2 * LATENCY_MS;

const CURRENT_MONDAY = '2027-01-04';
const NEXT_MONDAY = '2027-01-11';
const CURRENT_WEEK_BOOKING = buildBooking({attendeeName: 'Davi Costa'});
const NEXT_WEEK_BOOKING = buildBooking({
  id: 'booking-2',
  attendeeName: 'Lia Costa',
  start: buildInstant('11:00', '2027-01-15'),
});

function createCalendarApi({service = 'Cleaning'} = {}): FakeApi {
  return createInboxApi()
    .respond('GET /professionals', {items: [buildProfessional()]})
    .respond('GET /calendar', async ({query}) => {
      await new Promise<void>(resolve => setTimeout(resolve, LATENCY_MS));
      const booking =
        query.from === CURRENT_MONDAY
          ? CURRENT_WEEK_BOOKING
          : NEXT_WEEK_BOOKING;
      return {bookings: [{...booking, service}], timeBlocks: []};
    });
}

function getRequestedMondays(api: FakeApi): string[] {
  return api.getRequests('GET /calendar').map(({query}) => query.from);
}

async function openCalendarAfterOfflineRestart(api = createCalendarApi()) {
  const {restartApp} = await renderApp({api});
  await advanceTime(initialDelayMs + PREFETCH_DURATION_MS);
  api.isReachable = false;
  await restartApp();
  fireEvent.press(screen.getByRole('tab', {name: 'Calendar'}));
  await screen.findByTestId('time-grid');
}

describe('offline after a cold start, a calendar that was never opened', () => {
  it('shows the current week', async () => {
    await openCalendarAfterOfflineRestart();

    expect(screen.getByLabelText(/^Davi Costa/)).toBeOnTheScreen();
  });

  it('shows the next week', async () => {
    await openCalendarAfterOfflineRestart();

    await swipeCalendar(-150, 'week-strip-swipe');

    expect(screen.getByLabelText(/^Lia Costa/)).toBeOnTheScreen();
  });

  it('opens a booking', async () => {
    await openCalendarAfterOfflineRestart();

    await pressLabel(/^Davi Costa/);

    expect(screen.getByText(/95550.0142/)).toBeOnTheScreen();
  });

  it('shows the current week if the stored cache fits only one week', async () => {
    const service = 'x'.repeat(OFFLINE_CACHE.maxCharacterCount / 2);

    await openCalendarAfterOfflineRestart(createCalendarApi({service}));

    expect(screen.getByLabelText(/^Davi Costa/)).toBeOnTheScreen();
  });
});

it("waits for the first screen's request", async () => {
  const api = createCalendarApi().neverRespond('GET /today');
  await renderApp({api});

  await advanceTime(initialDelayMs);

  expect(getRequestedMondays(api)).toEqual([]);
});

it('does not request fresh weeks again', async () => {
  const {api} = await renderApp({api: createCalendarApi()});

  await advanceTime(2 * intervalMs);

  expect(getRequestedMondays(api)).toEqual([CURRENT_MONDAY, NEXT_MONDAY]);
});

it('requests the weeks again after their maximum age', async () => {
  const {api} = await renderApp({api: createCalendarApi()});

  await advanceTime(maxAgeMs + 2 * intervalMs);

  expect(getRequestedMondays(api)).toHaveLength(4);
});

it("requests the new next week at the business's midnight on Sunday", async () => {
  jest.setSystemTime(new Date(buildInstant('23:59', '2027-01-10')));
  const {api} = await renderApp({api: createCalendarApi()});

  await advanceTime(2 * intervalMs);

  expect(getRequestedMondays(api)).toEqual([
    CURRENT_MONDAY,
    NEXT_MONDAY,
    '2027-01-18',
  ]);
});

it('prefetches after the network returns', async () => {
  const {api, setNetworkConnected} = await renderApp({
    api: createCalendarApi(),
  });
  await setNetworkConnected(false);
  await advanceTime(initialDelayMs);

  await setNetworkConnected(true);
  await advanceTime(intervalMs + PREFETCH_DURATION_MS);

  expect(getRequestedMondays(api)).toEqual([CURRENT_MONDAY, NEXT_MONDAY]);
});

it('requests nothing in the background', async () => {
  const {api} = await renderApp({api: createCalendarApi()});

  await setAppState('background');
  await advanceTime(intervalMs + PREFETCH_DURATION_MS);

  expect(getRequestedMondays(api)).toEqual([]);
});

it('requests nothing after the session ends during a prefetch', async () => {
  const api = createCalendarApi().reject(
    'GET /professionals',
    403,
    'business_not_set_up',
  );
  await renderApp({api});

  await advanceTime(initialDelayMs + PREFETCH_DURATION_MS);

  expect(getRequestedMondays(api)).toEqual([]);
});

it('stores an opened thread in preference to the next week', async () => {
  const padding = 'x'.repeat(OFFLINE_CACHE.maxCharacterCount * 0.4);
  const messages = buildMessageRange(1, 3);
  messages[1].idempotencyKey = padding;
  const api = createCalendarApi({service: padding}).respond(
    GET_MESSAGES,
    buildMessagePage(messages),
  );
  const {restartApp} = await renderApp({api});
  await openLink('baton://conversations/conversation-marina');
  await advanceTime(initialDelayMs + PREFETCH_DURATION_MS);

  api.isReachable = false;
  await restartApp();
  await openLink('baton://conversations/conversation-marina');

  expect(await screen.findByText('Message 3')).toBeOnTheScreen();
});
