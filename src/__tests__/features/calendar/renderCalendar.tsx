import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import type {Calendar, Professional} from '@core/api/generatedApi';
import type {RealtimeEventName, RealtimeEvents} from '@core/realtime';
import {CalendarScreen, useCalendarSync} from '@features/calendar';

import {advanceTime, FakeApi, renderWithProviders} from '../../support';
import {buildProfessional} from '../../support/fixtures/calendar';
import type {EnvironmentOptions} from '../../support/testEnvironment';

/** RTK Query notifies subscribers on the next animation frame. */
const RENDER_DELAY_MS = 50;

export const PAULA = buildProfessional();
export const IVAN = buildProfessional({
  id: 'professional-ivan',
  name: 'Dr. Ivan Moura',
});

interface CalendarOptions extends EnvironmentOptions, Partial<Calendar> {
  professionals?: Professional[];
  windowWidth?: number;
}

function SyncedCalendarScreen() {
  useCalendarSync();
  return <CalendarScreen />;
}

export async function renderCalendar({
  api = new FakeApi(),
  bookings = [],
  timeBlocks = [],
  professionals = [PAULA],
  windowWidth = 390,
  ...options
}: CalendarOptions = {}) {
  Dimensions.set({
    window: {width: windowWidth, height: 844, scale: 3, fontScale: 1},
  });
  api.respondByDefault('GET /professionals', {items: professionals});
  api.respondByDefault('GET /calendar', {bookings, timeBlocks});
  const result = await renderWithProviders(<SyncedCalendarScreen />, {
    api,
    ...options,
  });
  await advanceTime(RENDER_DELAY_MS);

  async function emitEvent<Name extends RealtimeEventName>(
    eventName: Name,
    payload: RealtimeEvents[Name],
  ) {
    result.realtime.emit(eventName, payload);
    await advanceTime(RENDER_DELAY_MS);
  }

  return {...result, emitEvent};
}

/** Presses the control labelled `label` and settles the requests that it starts. */
export async function pressLabel(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(RENDER_DELAY_MS);
}

export async function pressText(text: string) {
  fireEvent.press(screen.getByText(text));
  await advanceTime(RENDER_DELAY_MS);
}

export async function swipeCalendar(
  translationX: number,
  testId = 'period-swipe',
) {
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      {state: State.BEGAN},
      {state: State.ACTIVE},
      {state: State.END, translationX, velocityX: 0},
    ]),
  );
  await advanceTime(RENDER_DELAY_MS);
}
