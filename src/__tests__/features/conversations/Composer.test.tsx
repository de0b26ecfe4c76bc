import {act, fireEvent, screen} from '@testing-library/react-native';
import {FakeApi} from '../../support';
import {buildConversation} from '../../support/fixtures/conversation';
import {renderResponses} from '../../support/formControls';
import {
  ASSIGNED_TO_USER,
  buildStoredMessage,
  POST_MESSAGE,
  pressTopButton,
  renderConversationScreen,
  sendText,
} from './renderConversations';

function typeMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

it('sends the trimmed text and clears the input', async () => {
  const api = new FakeApi().respond(POST_MESSAGE, buildStoredMessage);
  await renderConversationScreen({api, conversation: ASSIGNED_TO_USER});

  await sendText(' Hello\n');

  expect(api.getRequests(POST_MESSAGE)).toMatchObject([
    {body: {kind: 'text', text: 'Hello'}},
  ]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('does not send blank text', async () => {
  await renderConversationScreen({conversation: ASSIGNED_TO_USER});

  typeMessage(' \n ');

  expect(
    screen.queryByRole('button', {name: 'Send', disabled: false}),
  ).toBeNull();
});

it("refuses text over the channel's limit and names the limit", async () => {
  await renderConversationScreen({
    conversation: {
      ...ASSIGNED_TO_USER,
      channel: 'instagram',
      textLimit: 1000,
      textLimitUnit: 'bytes',
    },
  });

  typeMessage('ã'.repeat(501));

  expect(
    screen.getByText('Too long for Instagram: 1,002 / 1,000'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

it('keeps a separate draft for each conversation', async () => {
  const api = new FakeApi().respond(
    'GET /conversations/other',
    buildConversation({...ASSIGNED_TO_USER, id: 'other'}),
  );
  const {navigation} = await renderConversationScreen({
    api,
    conversation: ASSIGNED_TO_USER,
  });
  const openConversation = async (conversationId: string) => {
    await act(async () =>
      navigation.navigate('Conversation', {conversationId}),
    );
    await renderResponses();
  };
  typeMessage('Let me check');

  await openConversation('other');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  await openConversation('conversation-marina');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Let me check');
});

it("appends a searched saved reply with the client's first name", async () => {
  const api = new FakeApi().respond('GET /saved-replies', {
    items: [
      {id: 'reply-1', title: 'Refund', text: '{firstName}, it takes 3 days.'},
      {id: 'reply-2', title: 'Parking', text: '{firstName}, parking is free.'},
    ],
  });
  await renderConversationScreen({api, conversation: ASSIGNED_TO_USER});
  typeMessage('Done!');

  await pressTopButton('Saved replies');
  fireEvent.changeText(screen.getByLabelText('Search replies'), 'refund');
  await pressTopButton(/^Marina, /);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    'Done! Marina, it takes 3 days.',
  );
});
