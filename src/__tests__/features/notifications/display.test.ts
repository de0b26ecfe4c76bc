import {screen} from '@testing-library/react-native';
import {advanceTime, openLink, setAppState} from '../../support';
import {CLIENT_MESSAGE, CONVERSATION_LINK} from '../../support/createInboxApi';
import {buildBookingDetail} from '../../support/fixtures/booking';
import {pressButton, renderResponses} from '../../support/formControls';
import {
  ACKNOWLEDGE_ROUTE,
  renderNotifiedApp,
  WAITING_UPDATE,
  WITHDRAWAL_UPDATE,
} from './renderNotifiedApp';

it('creates a named channel for each kind', async () => {
  const {display} = await renderNotifiedApp();

  expect(display.channels).toMatchObject([
    {id: 'client_waiting', name: 'Client waiting'},
    {id: 'client_message', name: 'Client message'},
    {id: 'agent_booking', name: 'Agent booking'},
    {id: 'morning_summary', name: 'Morning summary'},
  ]);
});

describe('a pushed notification', () => {
  it('is displayed on the channel of its kind', async () => {
    const {display, pushUpdate} = await renderNotifiedApp();

    await pushUpdate(WAITING_UPDATE);

    expect(display.notifications).toMatchObject([
      {channelId: 'client_waiting', title: 'Marina Costa is waiting'},
    ]);
  });

  it('is acknowledged', async () => {
    const {api, pushUpdate} = await renderNotifiedApp();

    await pushUpdate(WAITING_UPDATE);

    expect(api.getRequests(ACKNOWLEDGE_ROUTE)).toHaveLength(1);
  });

  it('is not acknowledged without the permission', async () => {
    const {api, display, pushUpdate} = await renderNotifiedApp();
    display.hasPermission = false;

    await pushUpdate(WAITING_UPDATE);

    expect(api.getRequests(ACKNOWLEDGE_ROUTE)).toEqual([]);
  });

  it('is displayed once when it arrives twice', async () => {
    const {display, pushUpdate} = await renderNotifiedApp();

    await pushUpdate(WAITING_UPDATE);
    await pushUpdate(WAITING_UPDATE);

    expect(display.notifications).toHaveLength(1);
  });

  it('is removed when it is withdrawn', async () => {
    const {display, pushUpdate} = await renderNotifiedApp();
    await pushUpdate(WAITING_UPDATE);

    await pushUpdate(WITHDRAWAL_UPDATE);

    expect(display.notifications).toEqual([]);
  });

  it('is removed when it is withdrawn during its display', async () => {
    const {display, pushUpdate} = await renderNotifiedApp();
    const displayNotification = display.displayNotification.bind(display);
    jest
      .spyOn(display, 'displayNotification')
      .mockImplementation(async notification => {
        await new Promise<void>(resolve => setTimeout(resolve, 5_000));
        await displayNotification(notification);
      });
    await pushUpdate(WAITING_UPDATE);

    await pushUpdate(WITHDRAWAL_UPDATE);
    await advanceTime(5_000);

    expect(display.notifications).toEqual([]);
  });

  it('is displayed on redelivery after its display failed', async () => {
    const {dependencies, display, pushUpdate} = await renderNotifiedApp();
    jest.spyOn(dependencies.crashReporter, 'recordError').mockImplementation();
    jest
      .spyOn(display, 'displayNotification')
      .mockRejectedValueOnce(new Error('channel does not exist'));
    await pushUpdate(WAITING_UPDATE);

    await pushUpdate(WAITING_UPDATE);

    expect(display.notifications).toHaveLength(1);
  });

  it('is not displayed after its own withdrawal', async () => {
    const {display, pushUpdate} = await renderNotifiedApp();
    await pushUpdate(WITHDRAWAL_UPDATE);

    await pushUpdate(WAITING_UPDATE);

    expect(display.notifications).toEqual([]);
  });

  it('is removed when its thread opens', async () => {
    const {display, pushUpdate} = await renderNotifiedApp();
    await pushUpdate(WAITING_UPDATE);

    await openLink(CONVERSATION_LINK);
    await renderResponses();

    expect(display.notifications).toEqual([]);
  });
});

describe('with a thread open', () => {
  async function renderOpenThread() {
    const app = await renderNotifiedApp();
    await openLink(CONVERSATION_LINK);
    await screen.findByText(CLIENT_MESSAGE);
    return app;
  }

  it('acknowledges its notification without displaying it', async () => {
    const {api, display, pushUpdate} = await renderOpenThread();

    await pushUpdate(WAITING_UPDATE);

    expect(display.notifications).toEqual([]);
    expect(api.getRequests(ACKNOWLEDGE_ROUTE)).toHaveLength(1);
  });

  it('displays the notification of another thread', async () => {
    const {display, pushGateway} = await renderOpenThread();

    pushGateway.emitClientWaiting({conversationId: 'conversation-diego'});
    await renderResponses();

    expect(display.notifications).toHaveLength(1);
  });

  it('displays its notification while the app is in the background', async () => {
    const {display, pushUpdate} = await renderOpenThread();
    await setAppState('background');

    await pushUpdate(WAITING_UPDATE);

    expect(display.notifications).toHaveLength(1);
  });

  it('displays its notification after going back', async () => {
    const {display, pushUpdate} = await renderOpenThread();
    await pressButton('Back');

    await pushUpdate(WAITING_UPDATE);

    expect(display.notifications).toHaveLength(1);
  });
});

describe('a press', () => {
  it('on a waiting client opens the conversation', async () => {
    const {pushGateway, pressNotification} = await renderNotifiedApp();
    pushGateway.emitClientWaiting({conversationId: 'conversation-marina'});

    await pressNotification();

    expect(await screen.findByText(CLIENT_MESSAGE)).toBeOnTheScreen();
  });

  it('on an agent booking opens the booking', async () => {
    const {api, pushGateway, pressNotification} = await renderNotifiedApp();
    const booking = buildBookingDetail({attendeeName: 'Omar Haddad'});
    api.respond(`GET /bookings/${booking.id}`, booking);
    pushGateway.emitAgentBooking({bookingId: booking.id});

    await pressNotification();

    expect(await screen.findByText('Omar Haddad')).toBeOnTheScreen();
  });

  it('on the morning summary returns to Today', async () => {
    const {pushGateway, pressNotification} = await renderNotifiedApp();
    await pressButton('Settings');
    pushGateway.emitMorningSummary();

    await pressNotification();

    expect(screen.getByRole('tab', {name: 'Today'})).toBeSelected();
    expect(
      screen.queryByText('Summary time', {includeHiddenElements: true}),
    ).toBeNull();
  });

  it('that launched the app opens its screen', async () => {
    const {display, restartApp} = await renderNotifiedApp();
    jest.spyOn(display, 'setPressListener').mockImplementation(listener => {
      listener('/conversations/conversation-marina');
      return jest.fn();
    });

    await restartApp();

    expect(await screen.findByText(CLIENT_MESSAGE)).toBeOnTheScreen();
  });
});
