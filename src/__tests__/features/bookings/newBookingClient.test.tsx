import {screen} from '@testing-library/react-native';

import type {ClientRecord} from '@core/api/generatedApi';

import {
  buildClientRecord,
  buildClientSuggestion,
  buildInstagramClientRecord,
  MARINA,
} from '../../support/fixtures/client';
import {enterText, pressButton} from '../../support/formControls';
import {
  createBookingApi,
  enterContact,
  renderNewBooking,
  SLOT_PREFILL,
} from './bookingScreens';

const MARINA_LOOKUP = {suggestion: buildClientSuggestion()};

function renderFromConversation(client: ClientRecord) {
  const api = createBookingApi().respond(`GET /clients/${client.id}`, client);
  const conversationId = client.conversations[0].id;
  return renderNewBooking(
    {...SLOT_PREFILL, clientId: client.id, conversationId},
    {api},
  );
}

describe('existing-client suggestion', () => {
  it('fills the name of the client who has the phone', async () => {
    const {api} = await renderNewBooking();
    api.respond('GET /clients/lookup', MARINA_LOOKUP);

    await enterText('Phone', '11 95550-0142');
    await pressButton(/Existing client · 4 attended/);

    expect(screen.getByLabelText('Client name')).toHaveDisplayValue(
      'Marina Costa',
    );
  });

  it('is not requested for an incomplete phone', async () => {
    const {api} = await renderNewBooking();

    await enterText('Phone', '11 9555');

    expect(api.getRequests('GET /clients/lookup')).toEqual([]);
  });

  it('disappears when the phone changes', async () => {
    const {api} = await renderNewBooking();
    api.respond('GET /clients/lookup', MARINA_LOOKUP);
    await enterText('Phone', '11 95550-0142');
    const suggestion = screen.getByText('Marina Costa');

    await enterText('Phone', '11 9555');

    expect(suggestion).not.toBeOnTheScreen();
  });

  it('explains that another name does not rename the client', async () => {
    const {api} = await renderNewBooking();
    api.respond('GET /clients/lookup', MARINA_LOOKUP);

    await enterContact('Davi Costa', MARINA.phone);

    expect(
      screen.getByText(/goes on the record of Marina Costa/),
    ).toBeOnTheScreen();
  });

  it('uses the stored variant of an Argentine phone once it is accepted', async () => {
    const {api} = await renderNewBooking(SLOT_PREFILL, {
      business: {country: 'AR'},
    });
    api.respond('GET /clients/lookup', {
      suggestion: buildClientSuggestion({
        phone: '+5491143215678',
        isExactMatch: false,
      }),
    });
    await enterText('Phone', '11 4321-5678');

    await pressButton(/Similar number/);
    await pressButton('Save booking');

    expect(api.getRequests('POST /bookings')[0].body).toMatchObject({
      clientPhone: '+5491143215678',
    });
  });
});

describe('from a conversation', () => {
  it("books the conversation's client without typing", async () => {
    const {api} = await renderFromConversation(buildClientRecord());

    await pressButton('Save booking');

    expect(api.getRequests('POST /bookings')[0].body).toMatchObject({
      clientId: MARINA.id,
      clientName: MARINA.name,
      clientPhone: MARINA.phone,
      conversationId: 'conversation-whatsapp',
    });
  });

  it('returns to the previous screen instead of the Calendar', async () => {
    const {navigation} = await renderFromConversation(buildClientRecord());

    await pressButton('Save booking');

    expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
    expect(navigation.getCurrentRoute()?.params).toBeUndefined();
  });

  it('accepts a stored phone that fails validation', async () => {
    const phone = '+5520955500142';
    const {api} = await renderFromConversation(buildClientRecord({phone}));

    await pressButton('Save booking');

    expect(api.getRequests('POST /bookings')[0].body).toMatchObject({
      clientPhone: phone,
    });
  });

  it('requires a phone for a client who has none', async () => {
    await renderFromConversation(buildInstagramClientRecord());

    await pressButton('Save booking');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter the client’s phone.',
    );
  });

  it('sends the typed phone with the id of a client who has none', async () => {
    const {api} = await renderFromConversation(buildInstagramClientRecord());
    await enterText('Phone', '31 98812-4455');

    await pressButton('Save booking');

    expect(api.getRequests('POST /bookings')[0].body).toMatchObject({
      clientId: 'client-instagram',
      clientPhone: '+5531988124455',
    });
  });

  it("says whose record gets the booking when the phone is another client's", async () => {
    const {api} = await renderFromConversation(buildInstagramClientRecord());
    api.respond('GET /clients/lookup', MARINA_LOOKUP);

    await enterText('Phone', MARINA.phone);

    expect(
      screen.getByText(/This phone belongs to Marina Costa/),
    ).toBeOnTheScreen();
  });

  it('books the remaining client after a merge', async () => {
    const {api} = await renderFromConversation(buildInstagramClientRecord());
    api
      .respond('GET /clients/lookup', MARINA_LOOKUP)
      .respond('POST /clients/client-instagram/merge', buildClientRecord())
      .respond(`GET /clients/${MARINA.id}`, buildClientRecord());
    await enterText('Phone', MARINA.phone);

    await pressButton('Merge records');
    await pressButton('Merge');
    await pressButton('Save booking');

    expect(api.getRequests('POST /bookings')[0].body).toMatchObject({
      clientId: MARINA.id,
      clientName: MARINA.name,
      conversationId: 'conversation-instagram',
    });
  });
});
