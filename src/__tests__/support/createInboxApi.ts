import {FakeApi} from './FakeApi';
import {TOKENS} from './fixtures/account';
import {
  buildConversation,
  buildConversationPage,
  buildMessage,
  buildMessagePage,
} from './fixtures/conversation';
import {buildToday} from './fixtures/today';

export const CONVERSATION_LINK = 'baton://conversations/conversation-marina';
export const CLIENT_MESSAGE = 'Do you open on Saturdays?';

/** Serves sign-in, Today and one conversation that the fixture user has taken over. */
export function createInboxApi(): FakeApi {
  const conversation = buildConversation({
    handler: 'human',
    assignedUserId: 'user-ana',
    assignedUserName: 'Ana Lima',
  });
  return new FakeApi()
    .respond('POST /auth/login', TOKENS)
    .respond('GET /today', buildToday())
    .respond('GET /conversations', ({query}) =>
      buildConversationPage(query.filter === 'waiting' ? [] : [conversation]),
    )
    .respond('GET /conversations/{id}', {
      ...conversation,
      nextBookingStart: null,
    })
    .respond(
      'GET /conversations/{id}/messages',
      buildMessagePage([buildMessage({text: CLIENT_MESSAGE})]),
    );
}
