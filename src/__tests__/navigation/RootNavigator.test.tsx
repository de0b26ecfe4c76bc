import {fireEvent, screen} from '@testing-library/react-native';
import {openLink} from '../support';
import {
  CLIENT_MESSAGE,
  CONVERSATION_LINK,
  createInboxApi,
} from '../support/createInboxApi';
import {buildConversationPage} from '../support/fixtures/conversation';
import {buildWaitingConversation} from '../support/fixtures/today';
import {renderApp} from '../support/renderApp';
import {submitSignInForm} from '../support/submitSignInForm';

describe('tabs', () => {
  it.each([
    ['owner', ['Today', 'Conversations', 'Calendar', 'Results']],
    ['staff', ['Today', 'Conversations', 'Calendar']],
  ] as const)('match the %s role', async (role, expectedLabels) => {
    await renderApp({api: createInboxApi(), user: {role}});

    const labels = screen
      .getAllByRole('tab')
      .map(tab => tab.props.accessibilityLabel);
    expect(labels).toEqual(expectedLabels);
  });

  it('change on press', async () => {
    await renderApp({api: createInboxApi()});

    fireEvent.press(screen.getByRole('tab', {name: 'Conversations'}));

    await screen.findByText('Marina Costa');
    expect(screen.getByRole('tab', {name: 'Conversations'})).toBeSelected();
  });

  it('announce the number of waiting clients', async () => {
    const conversations = ['Marina', 'Diego', 'Helen'].map(name =>
      buildWaitingConversation(name, 5),
    );
    const api = createInboxApi().respond(
      'GET /conversations',
      buildConversationPage(conversations, {waitingCount: 3}),
    );

    await renderApp({api});

    expect(
      await screen.findByRole('tab', {name: 'Conversations, 3 waiting'}),
    ).toBeOnTheScreen();
  });
});

describe('a link', () => {
  it('opens its screen while signed in', async () => {
    await renderApp({api: createInboxApi()});

    await openLink(CONVERSATION_LINK);

    expect(await screen.findByText(CLIENT_MESSAGE)).toBeOnTheScreen();
  });

  it('that launched the app leads back to Today', async () => {
    await renderApp({api: createInboxApi(), initialUrl: CONVERSATION_LINK});
    await screen.findByText(CLIENT_MESSAGE);

    fireEvent.press(screen.getByRole('button', {name: 'Back'}));

    expect(await screen.findByText('Waiting for team')).toBeOnTheScreen();
  });

  it('that launched the app signed out opens after sign-in', async () => {
    await renderApp({
      api: createInboxApi(),
      initialUrl: CONVERSATION_LINK,
      isSignedIn: false,
    });

    await submitSignInForm();

    expect(await screen.findByText(CLIENT_MESSAGE)).toBeOnTheScreen();
  });

  it('opened on the sign-in screen opens after sign-in', async () => {
    await renderApp({api: createInboxApi(), isSignedIn: false});

    await openLink(CONVERSATION_LINK);
    await submitSignInForm();

    expect(await screen.findByText(CLIENT_MESSAGE)).toBeOnTheScreen();
  });

  it('to no screen is ignored after sign-in', async () => {
    await renderApp({api: createInboxApi(), isSignedIn: false});

    await openLink('baton://unknown/path');
    await submitSignInForm();

    expect(await screen.findByText('Waiting for team')).toBeOnTheScreen();
  });
});
