import {screen} from '@testing-library/react-native';

import type {BookingNotice} from '@core/api/generatedApi';

import {
  buildBookingDetail,
  buildBookingNotice,
  buildUnavailableNotice,
} from '../../support/fixtures/booking';
import {buildInstant} from '../../support/fixtures/calendar';
import {WHATSAPP_CONVERSATION} from '../../support/fixtures/client';
import {buildMessage} from '../../support/fixtures/conversation';
import {getButton, pressButton} from '../../support/formControls';
import {createBookingApi, renderBookingDetail} from './bookingScreens';

const PREVIEW_ROUTE = 'GET /bookings/booking-1/notice';
const SEND_ROUTE = 'POST /bookings/booking-1/notice';
const NOW = buildInstant('10:42');
const SENT_NOTICE = buildBookingNotice({sentAt: NOW});
const CANCELLED_BOOKING = buildBookingDetail({
  status: 'cancelled',
  updatedAt: NOW,
});

async function expandNotice(notice: BookingNotice = buildBookingNotice()) {
  const api = createBookingApi().respond(PREVIEW_ROUTE, notice);
  const context = await renderBookingDetail(buildBookingDetail(), {api});
  await pressButton(/Tell the client/);
  return context;
}

it('previews the message without sending it', async () => {
  const {api} = await expandNotice();

  expect(screen.getByText(/^Hi Marina/)).toBeOnTheScreen();
  expect(api.getRequests(SEND_ROUTE)).toEqual([]);
});

it('says when the message goes as a template', async () => {
  await expandNotice(buildBookingNotice({method: 'template'}));

  expect(screen.getByText(/as an approved template/)).toBeOnTheScreen();
});

it('shows when the message was sent, and does not offer it again', async () => {
  const {api} = await expandNotice();
  api.respond(SEND_ROUTE, SENT_NOTICE);

  await pressButton('Send');

  expect(screen.getByText('WhatsApp · Today, 10:42')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Send'})).toBeNull();
});

it.each([
  ['no_conversation', /has never written/],
  ['reply_window_closed', /over 24 hours ago/],
  ['no_approved_template', /needs an approved template/],
  ['channel_disconnected', /is disconnected/],
] as const)('explains %s and offers a call', async (reason, explanation) => {
  await expandNotice(buildUnavailableNotice(reason));

  expect(screen.getByText(explanation)).toBeOnTheScreen();
  expect(getButton('Call instead')).toBeEnabled();
});

it('explains a reply window that closed after the preview', async () => {
  const {api} = await expandNotice();
  api
    .reject(SEND_ROUTE, 409, 'notice_unavailable')
    .respond(PREVIEW_ROUTE, buildUnavailableNotice('reply_window_closed'));

  await pressButton('Send');

  expect(await screen.findByText(/over 24 hours ago/)).toBeOnTheScreen();
});

it('reports a message that the channel did not deliver', async () => {
  const {api, realtime} = await expandNotice();
  api.respond(SEND_ROUTE, SENT_NOTICE);
  await pressButton('Send');

  realtime.emit(
    'message.state',
    buildMessage({
      conversationId: WHATSAPP_CONVERSATION.id,
      deliveryState: 'failed',
    }),
  );

  expect(await screen.findByText(/wasn’t delivered/)).toBeOnTheScreen();
});

it('is offered with the new text after a reschedule', async () => {
  const {api} = await renderBookingDetail();
  await pressButton('Reschedule');
  api
    .respond(
      'POST /bookings/booking-1/reschedule',
      buildBookingDetail({start: buildInstant('14:00'), updatedAt: NOW}),
    )
    .respond(PREVIEW_ROUTE, buildBookingNotice({text: 'Moved to 14:00.'}));

  await pressButton('14:00');
  await pressButton('Save new time');

  expect(await screen.findByText('Moved to 14:00.')).toBeOnTheScreen();
});

it('is offered with the new text after a cancellation', async () => {
  const {api} = await renderBookingDetail();
  await pressButton('Cancel');
  api
    .respond('POST /bookings/booking-1/cancel', CANCELLED_BOOKING)
    .respond(PREVIEW_ROUTE, buildBookingNotice({text: 'It is cancelled.'}));

  await pressButton('Cancel booking');

  expect(await screen.findByText('It is cancelled.')).toBeOnTheScreen();
});

it('hides the previous text while the new one loads', async () => {
  const {api} = await expandNotice();
  await pressButton('Cancel');
  api
    .respond('POST /bookings/booking-1/cancel', CANCELLED_BOOKING)
    .neverRespond(PREVIEW_ROUTE);

  await pressButton('Cancel booking');

  expect(screen.queryByText(/^Hi Marina/)).toBeNull();
});

it('is not offered once the booking has started', async () => {
  await renderBookingDetail(buildBookingDetail({start: buildInstant('10:30')}));

  expect(screen.getByText('10:30 – 11:15')).toBeOnTheScreen();
  expect(screen.queryByText('Tell the client')).toBeNull();
});
