import {fireEvent, screen} from '@testing-library/react-native';
import type {QuotedMessage} from '@core/api/generatedApi';
import {QUOTE_NAVIGATION} from '@features/conversations/conversations.config';
import {advanceTime} from '../../support';
import {
  buildMessage,
  buildMessageRange,
} from '../../support/fixtures/conversation';
import {pressButton} from '../../support/formControls';
import {
  createHistoryApi,
  GET_MESSAGES,
  renderConversationScreen,
} from './renderConversations';

const STORY_URL = 'https://cdn.test/story';

it.each<[Partial<QuotedMessage>, string]>([
  [{sender: 'agent', text: 'Is 15:00 good?'}, 'AI: Is 15:00 good?'],
  [{sender: 'staff', kind: 'image', text: null}, 'Team: Photo'],
  [{isAutomated: true, text: 'See you'}, 'Automatic message: See you'],
  [{deletedAt: '2027-01-08T13:00:00Z'}, 'Client: This message was deleted'],
])('shows the quoted message %j', async (fields, expectedQuote) => {
  await renderConversationScreen({
    messages: [buildMessage({quotedMessage: buildMessage(fields)})],
  });

  expect(screen.getByLabelText(`Reply to ${expectedQuote}`)).toBeOnTheScreen();
});

describe('pressing a quote', () => {
  const QUOTE_LABEL = 'Reply to Client: Message 20';

  /** The last of `messageCount` messages quotes message 20. */
  function renderQuote(messageCount: number) {
    const history = buildMessageRange(1, messageCount);
    history[messageCount - 1].quotedMessage = history[19];
    return renderConversationScreen({api: createHistoryApi(history)});
  }

  async function pressQuote() {
    await pressButton(QUOTE_LABEL);
    await advanceTime(500);
  }

  it('scrolls to the original and highlights it', async () => {
    await renderQuote(50);

    await pressQuote();

    expect(screen.getByTestId('highlighted-message')).toHaveTextContent(
      /^Message 20/,
    );
  });

  it('removes the highlight after its duration', async () => {
    await renderQuote(21);
    await pressQuote();
    expect(screen.getByTestId('highlighted-message')).toBeOnTheScreen();

    await advanceTime(QUOTE_NAVIGATION.highlightDurationMs);

    expect(screen.queryByTestId('highlighted-message')).toBeNull();
  });

  it('loads the pages up to the original', async () => {
    await renderQuote(150);

    await pressQuote();

    expect(screen.getByTestId('highlighted-message')).toHaveTextContent(
      /^Message 20/,
    );
  });

  it('is busy while a page loads', async () => {
    const {api} = await renderQuote(150);
    api.neverRespond(GET_MESSAGES);

    await pressQuote();

    expect(screen.getByRole('button', {name: QUOTE_LABEL})).toBeBusy();
  });

  it('stops after 4 older pages', async () => {
    const {api} = await renderQuote(400);

    await pressQuote();

    expect(
      screen.getByText(/original message is much older/),
    ).toBeOnTheScreen();
    expect(api.getRequests(GET_MESSAGES)).toHaveLength(5);
  });

  it('reports a page that fails to load', async () => {
    const {api} = await renderQuote(150);
    api.isReachable = false;

    await pressQuote();

    expect(screen.getByText(/Couldn’t load the original/)).toBeOnTheScreen();
  });
});

it('opens a story in the photo viewer', async () => {
  const {navigation} = await renderConversationScreen({
    messages: [buildMessage({storyUrl: STORY_URL})],
  });

  await pressButton(/Story/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'PhotoViewer',
    params: {uri: STORY_URL},
  });
});

it('opens a story that is not an image in the video player', async () => {
  const {navigation} = await renderConversationScreen({
    messages: [buildMessage({storyUrl: STORY_URL})],
  });
  fireEvent(screen.getByTestId('story-thumbnail'), 'error');

  await pressButton(/Story/);

  expect(navigation.getCurrentRoute()?.name).toBe('VideoPlayer');
});
