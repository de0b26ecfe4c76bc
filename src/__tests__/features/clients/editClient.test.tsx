import {screen} from '@testing-library/react-native';

import {
  buildClientRecord,
  buildInstagramClientRecord,
  MARINA,
} from '../../support/fixtures/client';
import {enterText, getButton, pressButton} from '../../support/formControls';
import {renderClientScreen, UPDATE_ROUTE} from './renderClientScreen';

const MERGE_ROUTE = 'POST /clients/client-instagram/merge';

async function openEditor(client = buildClientRecord()) {
  const context = await renderClientScreen(client);
  await pressButton('Edit');
  return context;
}

async function saveDuplicatePhone() {
  const context = await openEditor(buildInstagramClientRecord());
  context.api
    .reject(UPDATE_ROUTE, 409, 'phone_in_use', {client: MARINA})
    .respond(MERGE_ROUTE, buildClientRecord())
    .respond(`GET /clients/${MARINA.id}`, buildClientRecord());
  await enterText('Phone', '11 95550-0142');
  await pressButton('Save');
  return context;
}

describe('editing', () => {
  it('shows the saved name', async () => {
    await openEditor();

    await enterText('Name', 'Marina C. Queiroz');
    await pressButton('Save');

    expect(
      screen.getByRole('heading', {name: 'Marina C. Queiroz'}),
    ).toBeOnTheScreen();
  });

  it('sends only the edited fields', async () => {
    const {api} = await openEditor();

    await enterText('Phone', '(31) 98812-4455');
    await pressButton('Save');

    expect(api.getRequests(UPDATE_ROUTE)[0].body).toEqual({
      phone: '+5531988124455',
    });
  });

  it('saves a note on a client with a one-letter name and no phone', async () => {
    await openEditor({...buildInstagramClientRecord(), name: 'M'});

    await enterText('Team note', 'Prefers afternoons.');
    await pressButton('Save');

    expect(getButton('Prefers afternoons.')).toBeOnTheScreen();
  });

  it.each([
    ['Name', 'M', /Name must be 2–80 characters/],
    ['Phone', '', /Enter the client’s phone/],
    ['Phone', '98812-4455', /with its area code/],
  ])('rejects the %s %j', async (label, text, message) => {
    const {api} = await openEditor();

    await enterText(label, text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(api.getRequests(UPDATE_ROUTE)).toEqual([]);
  });

  it('asks before discarding edits', async () => {
    await openEditor();
    await enterText('Team note', 'Prefers afternoons.');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('disables Save offline and says why', async () => {
    const {setNetworkConnected} = await openEditor();

    await setNetworkConnected(false);

    expect(getButton('Save')).toBeDisabled();
    expect(
      screen.getByText('You’re offline. Reconnect to save.'),
    ).toBeOnTheScreen();
  });
});

describe("another client's phone", () => {
  it('offers a merge without performing it', async () => {
    const {api} = await saveDuplicatePhone();

    expect(screen.getByText('Same person as Marina Costa?')).toBeOnTheScreen();
    expect(api.getRequests(MERGE_ROUTE)).toEqual([]);
  });

  it('is only an error for a WhatsApp client with a phone', async () => {
    const {api} = await openEditor();
    api.reject(UPDATE_ROUTE, 409, 'phone_in_use', {
      client: {id: 'client-rita', name: 'Rita Souza', phone: '+5531988124455'},
    });

    await enterText('Phone', '31 98812-4455');
    await pressButton('Save');

    expect(
      screen.getByText('Rita Souza already has this phone.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Merge records')).toBeNull();
  });

  it('shows the remaining record after a merge', async () => {
    const {api} = await saveDuplicatePhone();

    await pressButton('Merge records');
    await pressButton('Merge');

    expect(api.getRequests(MERGE_ROUTE)[0].body).toEqual({
      targetClientId: MARINA.id,
    });
    expect(
      screen.getByRole('heading', {name: 'Marina Costa'}),
    ).toBeOnTheScreen();
  });

  it('saves a typed note before the merge', async () => {
    const {api} = await saveDuplicatePhone();
    await enterText('Team note', 'Asked about whitening.');
    await pressButton('Save');
    api.respond(UPDATE_ROUTE, buildInstagramClientRecord());

    await pressButton('Merge records');
    await pressButton('Merge');

    expect(api.getRequests(UPDATE_ROUTE).pop()?.body).toEqual({
      note: 'Asked about whitening.',
    });
    expect(api.getRequests(MERGE_ROUTE)).toHaveLength(1);
  });

  it('keeps the form when the merge fails', async () => {
    const {api} = await saveDuplicatePhone();
    api.reject(MERGE_ROUTE, 404, 'not_found');

    await pressButton('Merge records');
    await pressButton('Merge');

    expect(screen.getByText('This item no longer exists.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('11 95550-0142');
  });
});
