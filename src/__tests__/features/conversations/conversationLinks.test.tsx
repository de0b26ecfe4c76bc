import {screen} from '@testing-library/react-native';
import {openLink} from '../../support';
import {buildConversation} from '../../support/fixtures/conversation';
import {pressButton} from '../../support/formControls';
import {renderApp} from '../../support/renderApp';
import {ASSIGNED_TO_COLLEAGUE, createThreadApi} from './renderConversations';

it('closes the take-over dialog when a link opens another conversation', async () => {
  const api = createThreadApi({conversation: ASSIGNED_TO_COLLEAGUE}).respond(
    'GET /conversations/conversation-caio',
    buildConversation({
      ...ASSIGNED_TO_COLLEAGUE,
      id: 'conversation-caio',
      client: {id: 'client-caio', name: 'Caio Lopes', phone: null},
    }),
  );
  await renderApp({
    api,
    initialUrl: 'baton://conversations/conversation-marina',
  });
  await screen.findByText('Marina Costa');
  await pressButton('Take over anyway');
  expect(screen.getByText(/^Take over from/)).toBeOnTheScreen();

  await openLink('baton://conversations/conversation-caio');

  expect(await screen.findByText('Caio Lopes')).toBeOnTheScreen();
  expect(screen.queryByText(/^Take over from/)).toBeNull();
});
