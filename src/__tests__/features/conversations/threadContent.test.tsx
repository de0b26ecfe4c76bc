import {screen} from '@testing-library/react-native';
import {FakeApi} from '../../support';
import {buildBooking} from '../../support/fixtures/calendar';
import {
  buildConversationEvent,
  buildMessage,
} from '../../support/fixtures/conversation';
import {renderResponses} from '../../support/formControls';
import {
  GET_MESSAGES,
  pressTopButton,
  renderConversationScreen,
  SENT_BY_USER,
} from './renderConversations';

const CHANGED_AT = '2027-01-08T13:30:00Z';
const BOOKING_EVENT = buildConversationEvent({
  kind: 'booked',
  booking: {
    id: 'booking-1',
    service: 'Cleaning',
    start: '2027-01-12T18:00:00Z',
    status: 'scheduled',
    professionalName: 'Dr. Paula',
  },
});

describe('a bubble', () => {
  it.each([
    [{sender: 'agent'}, 'AI'],
    [{sender: 'agent', isAutomated: true}, 'Automatic message'],
    [
      {sender: 'staff', userId: 'user-bruna', userName: 'Bruna Reis'},
      'Bruna Reis',
    ],
    [{sender: 'staff'}, 'Sent from another app'],
    [{kind: 'unsupported', text: null}, 'Unsupported message'],
    [{editedAt: CHANGED_AT}, 'Edited · 10:24'],
  ] as const)('marks %j with "%s"', async (overrides, expectedLabel) => {
    await renderConversationScreen({
      conversation: {status: 'closed'},
      messages: [buildMessage(overrides)],
    });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows a reaction when it arrives', async () => {
    const {realtime} = await renderConversationScreen();

    realtime.emit('message.state', buildMessage({reaction: '👍'}));

    expect(await screen.findByLabelText('Reaction: 👍')).toBeOnTheScreen();
  });

  it('replaces the text of a message that the client deletes', async () => {
    const {realtime} = await renderConversationScreen();

    realtime.emit('message.state', buildMessage({deletedAt: CHANGED_AT}));

    expect(
      await screen.findByText('This message was deleted'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('I was charged twice on Tuesday')).toBeNull();
  });

  it('follows the delivery state', async () => {
    const message = buildMessage({...SENT_BY_USER, deliveryState: 'sent'});
    const {realtime} = await renderConversationScreen({messages: [message]});

    realtime.emit('message.state', {...message, deliveryState: 'delivered'});

    expect(await screen.findByLabelText('Delivered')).toBeOnTheScreen();
  });
});

describe('a message that the channel did not deliver', () => {
  const failedMessage = buildMessage({
    ...SENT_BY_USER,
    text: 'Hello',
    deliveryState: 'failed',
    failureReason: 'outcome_unknown',
  });

  it('explains the failure', async () => {
    await renderConversationScreen({messages: [failedMessage]});

    expect(screen.getByText(/the client could get it twice/)).toBeOnTheScreen();
  });

  it('is pending again after Retry', async () => {
    const api = new FakeApi().respond(
      'POST /conversations/{id}/messages/message-1/retry',
      {...failedMessage, deliveryState: 'pending'},
    );
    await renderConversationScreen({api, messages: [failedMessage]});

    await pressTopButton('Retry');

    expect(screen.getByLabelText('Pending')).toBeOnTheScreen();
  });

  it('is removed after a confirmed Delete', async () => {
    const route = 'DELETE /conversations/{id}/messages/message-1';
    const {api} = await renderConversationScreen({
      api: new FakeApi().respond(route, null),
      messages: [failedMessage],
    });

    await pressTopButton('Delete');
    await pressTopButton('Delete');

    expect(api.getRequests(route)).toHaveLength(1);
    expect(screen.queryByText('Hello')).toBeNull();
  });

  it('has no Retry if the agent wrote it', async () => {
    await renderConversationScreen({
      messages: [{...failedMessage, sender: 'agent'}],
    });

    expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
  });
});

describe('an event', () => {
  it.each([
    [{kind: 'taken_over', userId: 'user-ana'}, 'You took over · 10:42'],
    [
      {kind: 'closed', userId: 'user-bruna', userName: 'Bruna'},
      'Bruna closed the conversation · 10:42',
    ],
    [
      {kind: 'escalated', escalationCause: 'agent_timeout'},
      'Team needed: The agent didn’t answer · 10:42',
    ],
    [
      {kind: 'returned', userId: 'user-ana', text: 'Offer Monday'},
      /Instruction: “Offer Monday”/,
    ],
  ] as const)('describes %j', async (overrides, expectedText) => {
    await renderConversationScreen({
      events: [buildConversationEvent(overrides)],
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens its booking', async () => {
    const {navigation} = await renderConversationScreen({
      events: [BOOKING_EVENT],
    });

    await pressTopButton(/Agent booked Cleaning/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'BookingDetail',
      params: {bookingId: 'booking-1'},
    });
  });

  it('shows that its booking was cancelled', async () => {
    const {realtime} = await renderConversationScreen({
      events: [BOOKING_EVENT],
    });

    realtime.emit(
      'booking.updated',
      buildBooking({id: 'booking-1', status: 'cancelled'}),
    );
    await renderResponses();

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });
});

describe('the header', () => {
  it('shows the next visit in the business timezone', async () => {
    await renderConversationScreen({
      conversation: {nextBookingStart: '2027-01-12T18:00:00Z'},
    });

    expect(screen.getByText('Next visit Tue 12 Jan, 15:00')).toBeOnTheScreen();
  });

  it('opens the client record', async () => {
    const {navigation} = await renderConversationScreen();

    await pressTopButton('Marina Costa, client record');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Client',
      params: {clientId: 'client-marina'},
    });
  });
});

describe('states', () => {
  it('shows a skeleton while the messages load', async () => {
    await renderConversationScreen({
      api: new FakeApi().neverRespond(GET_MESSAGES),
    });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('explains a conversation that does not exist', async () => {
    await renderConversationScreen({
      api: new FakeApi().reject('GET /conversations/{id}', 404, 'not_found'),
    });

    expect(screen.getByText('This item no longer exists.')).toBeOnTheScreen();
  });
});
