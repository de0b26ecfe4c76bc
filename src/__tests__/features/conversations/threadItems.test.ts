import type {Message} from '@core/api/generatedApi';
import {messageQueued} from '@features/conversations/services/sendQueueSlice';
import {createThread} from '@features/conversations/services/thread';
import {
  buildThreadItems,
  type ThreadItem,
} from '@features/conversations/services/threadItems';
import {
  buildConversationEvent,
  buildMessage,
  buildMessagePage,
  buildMessageRange,
  getInstant,
} from '../../support/fixtures/conversation';

const TIMEZONE = 'America/Sao_Paulo';

function buildThread(messages: Message[]) {
  return createThread(buildMessagePage(messages));
}

function getKeys(items: ThreadItem[]) {
  return items.map(item => item.key);
}

it('separates days at midnight in the business timezone', () => {
  const thread = buildThread([
    buildMessage({id: 'noon', sentAt: '2027-01-07T15:00:00Z'}),
    buildMessage({id: 'before-midnight', sentAt: '2027-01-08T02:59:59Z'}),
    buildMessage({id: 'midnight', sentAt: '2027-01-08T03:00:00Z'}),
  ]);

  expect(getKeys(buildThreadItems(thread, [], TIMEZONE))).toEqual([
    '2027-01-07',
    'noon',
    'before-midnight',
    '2027-01-08',
    'midnight',
  ]);
});

it('places an event between messages by its time', () => {
  const thread = {
    ...buildThread([
      buildMessage({id: 'first', sentAt: getInstant(-3)}),
      buildMessage({id: 'second', sentAt: getInstant(-1)}),
    ]),
    events: [buildConversationEvent({id: 'event', createdAt: getInstant(-2)})],
  };

  expect(getKeys(buildThreadItems(thread, [], TIMEZONE))).toEqual([
    '2027-01-08',
    'first',
    'event',
    'second',
  ]);
});

it('omits the first separator while an older page may continue its day', () => {
  const [firstItem] = buildThreadItems(
    buildThread(buildMessageRange(1, 60)),
    [],
    TIMEZONE,
  );

  expect(firstItem.key).toBe('message-11');
});

it('lists queued messages last even if the device clock is behind', () => {
  const {payload: queuedMessage} = messageQueued('conversation-marina', {
    kind: 'text',
    text: 'Hello',
  });
  const thread = buildThread([buildMessage({sentAt: getInstant(24 * 60)})]);

  const items = buildThreadItems(thread, [queuedMessage], TIMEZONE);

  expect(items.map(item => item.type)).toEqual(['day', 'message', 'queued']);
});

it('omits a queued message that the thread already holds', () => {
  const {payload: queuedMessage} = messageQueued('conversation-marina', {
    kind: 'text',
    text: 'Hello',
  });
  const thread = buildThread([
    buildMessage({idempotencyKey: queuedMessage.idempotencyKey}),
  ]);

  const items = buildThreadItems(thread, [queuedMessage], TIMEZONE);

  expect(items.map(item => item.type)).toEqual(['day', 'message']);
});
