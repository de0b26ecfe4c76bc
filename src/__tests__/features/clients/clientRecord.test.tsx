import {act, fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {buildBooking, buildInstant} from '../../support/fixtures/calendar';
import {
  buildClient,
  buildClientRecord,
  buildInstagramClientRecord,
  MARINA,
} from '../../support/fixtures/client';
import {
  getButton,
  pressButton,
  renderResponses,
} from '../../support/formControls';
import {renderClientScreen, UPDATE_ROUTE} from './renderClientScreen';

const CONVERSATION_PARAMS = {conversationId: 'conversation-whatsapp'};

describe('content', () => {
  it.each([
    [{}, 'From WhatsApp'],
    [{adId: '1', source: 'Summer whitening'}, 'From ad · Summer whitening'],
    [{adId: '1'}, 'From an ad'],
    [{source: null, sourceChannel: null}, 'Added by the team'],
  ])('shows the source %j as "%s"', async (source, label) => {
    await renderClientScreen(buildClientRecord(source));

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('summarizes attendance', async () => {
    await renderClientScreen(
      buildClientRecord({attendedCount: 4, noShowCount: 1}),
    );

    expect(screen.getByText('4 attended · 1 no-show')).toBeOnTheScreen();
  });

  it('shows older bookings on request', async () => {
    const bookings = Array.from({length: 7}, (_, index) =>
      buildBooking({id: `booking-${index}`, status: 'attended'}),
    );
    await renderClientScreen(buildClientRecord({bookings}));

    await pressButton('Show 2 more');

    expect(screen.getAllByText('Attended')).toHaveLength(7);
  });
});

describe('live updates', () => {
  it("shows the agent's new booking", async () => {
    const {realtime} = await renderClientScreen();

    realtime.emit(
      'booking.updated',
      buildBooking({start: buildInstant('15:00', '2027-01-12')}),
    );

    expect(await screen.findByText('Tue 12 Jan, 15:00')).toBeOnTheScreen();
  });

  it('counts a booking that a colleague marks as no-show', async () => {
    const {realtime} = await renderClientScreen(
      buildClientRecord({bookings: [buildBooking()]}),
    );

    realtime.emit('booking.updated', buildBooking({status: 'no_show'}));

    expect(await screen.findByText('1 no-show')).toBeOnTheScreen();
  });

  it("shows a colleague's note", async () => {
    const {realtime} = await renderClientScreen();

    realtime.emit('client.updated', buildClient({note: 'Allergic to latex'}));

    expect(await screen.findByText('Allergic to latex')).toBeOnTheScreen();
  });

  it('switches to the client that a colleague merges the record into', async () => {
    const duplicate = buildInstagramClientRecord();
    const {api, realtime} = await renderClientScreen(duplicate);
    api.neverRespond(`GET /clients/${MARINA.id}`);

    realtime.emit('client.merged', {
      ...buildClientRecord(),
      duplicateId: duplicate.id,
    });

    expect(await screen.findByText(MARINA.name)).toBeOnTheScreen();
  });

  it('replaces a record that was deleted while offline', async () => {
    const {api, setNetworkConnected} = await renderClientScreen();
    await setNetworkConnected(false);
    api.reject('GET /clients/{id}', 404, 'not_found');

    await setNetworkConnected(true);

    expect(await screen.findByText('Client not found')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it.each([
    ['Message', 'Conversation', CONVERSATION_PARAMS],
    ['Book', 'NewBooking', {clientId: MARINA.id}],
    [/Today, 11:00/, 'BookingDetail', {bookingId: 'booking-1'}],
  ])('%s opens %s', async (label, name, params) => {
    const {navigation} = await renderClientScreen(
      buildClientRecord({bookings: [buildBooking()]}),
    );

    await pressButton(label);

    expect(navigation.getCurrentRoute()).toMatchObject({name, params});
  });

  it('Message goes back to the conversation that opened the record', async () => {
    const {navigation} = await renderClientScreen();
    const previousRoutes = [
      {name: 'Tabs'},
      {name: 'Conversation', params: CONVERSATION_PARAMS},
    ];
    act(() =>
      navigation.reset({
        index: 2,
        routes: [
          ...previousRoutes,
          {name: 'Client', params: {clientId: MARINA.id}},
        ],
      }),
    );

    await pressButton('Message');

    expect(navigation.getRootState()).toMatchObject({routes: previousRoutes});
  });

  it('Message is disabled until the client writes', async () => {
    await renderClientScreen(buildClientRecord({conversations: []}));

    expect(getButton('Message')).toBeDisabled();
    expect(
      screen.getByText('You can message them once they write.'),
    ).toBeOnTheScreen();
  });

  it('Call dials the client', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await renderClientScreen();

    await pressButton('Call');

    expect(Linking.openURL).toHaveBeenCalledWith(`tel:${MARINA.phone}`);
  });

  it('Call is disabled without a phone', async () => {
    await renderClientScreen(buildInstagramClientRecord());

    expect(getButton('Call')).toBeDisabled();
  });
});

describe('reminders', () => {
  const getSwitch = () => screen.getByRole('switch', {name: 'Reminders'});

  it('saves the opt-out', async () => {
    const {api} = await renderClientScreen();

    fireEvent(getSwitch(), 'valueChange', false);
    await renderResponses();

    expect(api.getRequests(UPDATE_ROUTE)[0].body).toEqual({
      remindersOptedOut: true,
    });
    expect(getSwitch()).not.toBeChecked();
  });

  it('switches back when the request fails', async () => {
    const {api} = await renderClientScreen();
    api.reject(UPDATE_ROUTE, 500, 'internal_error');

    fireEvent(getSwitch(), 'valueChange', false);

    expect(await screen.findByText(/Can’t reach Baton/)).toBeOnTheScreen();
    expect(getSwitch()).toBeChecked();
  });
});
