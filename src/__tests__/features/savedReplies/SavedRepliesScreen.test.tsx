import {fireEvent, screen} from '@testing-library/react-native';
import {SavedRepliesScreen} from '@features/savedReplies';
import {FakeApi, renderWithProviders} from '../../support';
import {renderResponses} from '../../support/formControls';
import {pressTopButton} from '../conversations/renderConversations';

const PARKING = {id: 'reply-1', title: 'Parking', text: 'Parking is free.'};

async function renderSavedReplies(items = [PARKING]) {
  const api = new FakeApi()
    .respond('GET /saved-replies', {items})
    .respond('POST /saved-replies', ({body}) => ({
      id: 'reply-2',
      ...(body as object),
    }))
    .respond('PUT /saved-replies/reply-1', ({body}) => ({
      id: 'reply-1',
      ...(body as object),
    }))
    .respond('DELETE /saved-replies/reply-1', null);
  const result = await renderWithProviders(<SavedRepliesScreen />, {api});
  await renderResponses();
  return result;
}

function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

it('lists a created reply', async () => {
  await renderSavedReplies([]);
  await pressTopButton('New saved reply');
  fillField('Title', 'Hours');
  fillField('Reply', 'We open at 8.');

  await pressTopButton('Save');

  expect(screen.getByText('We open at 8.')).toBeOnTheScreen();
});

it('replaces an edited reply', async () => {
  await renderSavedReplies();
  await pressTopButton(/Parking/);
  fillField('Reply', 'Parking costs 10.');

  await pressTopButton('Save');

  expect(screen.getByRole('button', {name: /Parking/})).toHaveTextContent(
    /Parking costs 10\./,
  );
});

it('deletes a reply after a confirmation', async () => {
  await renderSavedReplies();
  await pressTopButton(/Parking/);

  await pressTopButton('Delete');
  const [dialogButton] = screen.getAllByRole('button', {name: 'Delete'});
  fireEvent.press(dialogButton);
  await renderResponses();

  expect(screen.getByText('No saved replies yet')).toBeOnTheScreen();
});

it('inserts the first-name variable at the cursor', async () => {
  await renderSavedReplies();
  await pressTopButton('New saved reply');
  fillField('Reply', 'Hi !');
  fireEvent(screen.getByLabelText('Reply'), 'selectionChange', {
    nativeEvent: {selection: {start: 3, end: 3}},
  });

  await pressTopButton('Insert first name');

  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Hi {firstName}!');
});

it('names the blank fields instead of saving', async () => {
  const {api} = await renderSavedReplies();
  await pressTopButton('New saved reply');

  await pressTopButton('Save');

  expect(screen.getAllByText(/^Enter (a title|the reply)\.$/)).toHaveLength(2);
  expect(api.getRequests('POST /saved-replies')).toEqual([]);
});

it('keeps the input when the server rejects it', async () => {
  const {api} = await renderSavedReplies();
  api.reject('POST /saved-replies', 409, 'too_many_saved_replies', {
    limit: 200,
  });
  await pressTopButton('New saved reply');
  fillField('Title', 'Hours');
  fillField('Reply', 'We open at 8.');

  await pressTopButton('Save');

  expect(screen.getByText(/up to 200 saved replies/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('We open at 8.');
});

it('asks before discarding changes', async () => {
  await renderSavedReplies();
  await pressTopButton(/Parking/);
  fillField('Title', 'Garage');

  await pressTopButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('disables Save offline, with the reason', async () => {
  const {setNetworkConnected} = await renderSavedReplies();
  await pressTopButton(/Parking/);

  await setNetworkConnected(false);

  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  expect(
    screen.getByText('You need a connection to save changes.'),
  ).toBeOnTheScreen();
});
