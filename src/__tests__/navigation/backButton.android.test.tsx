import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {openLink} from '../support';
import {
  CLIENT_MESSAGE,
  CONVERSATION_LINK,
  createInboxApi,
} from '../support/createInboxApi';
import {renderApp} from '../support/renderApp';

async function pressBackButton() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

it('goes to Today from a conversation whose link launched the app', async () => {
  await renderApp({api: createInboxApi(), initialUrl: CONVERSATION_LINK});
  await screen.findByText(CLIENT_MESSAGE);

  await pressBackButton();

  expect(screen.getByRole('tab', {name: 'Today'})).toBeSelected();
});

it('goes to Today from another tab', async () => {
  await renderApp({api: createInboxApi()});
  await openLink('baton://conversations');
  await screen.findByRole('tab', {name: /^Conversations/, selected: true});

  await pressBackButton();

  expect(screen.getByRole('tab', {name: 'Today'})).toBeSelected();
});
