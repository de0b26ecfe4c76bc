import {fireEvent, screen} from '@testing-library/react-native';
import type {QuotedMessage} from '@core/api/generatedApi';
import {buildMessage} from '../../support/fixtures/conversation';
import {pressButton} from '../../support/formControls';
import {renderConversationScreen} from './renderConversations';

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
