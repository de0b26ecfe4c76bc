import {
  applyMessage,
  createThread,
  dropOlderPages,
  mergeLatestPage,
  prependPage,
} from '@features/conversations/services/thread';
import {
  buildMessage,
  buildMessagePage,
  buildMessageRange,
  getInstant,
} from '../../support/fixtures/conversation';

function fetchLatestPage(messageCount: number) {
  return createThread(buildMessagePage(buildMessageRange(1, messageCount)));
}

/** Holds messages 21 to 120 of 120. */
function loadTwoPages() {
  return prependPage(
    fetchLatestPage(120),
    '70',
    buildMessagePage(buildMessageRange(1, 120), '70'),
  );
}

describe('mergeLatestPage', () => {
  it('keeps the older pages when the new page overlaps the previous one', () => {
    const thread = mergeLatestPage(loadTwoPages(), fetchLatestPage(130));

    expect(thread).toMatchObject({
      messages: buildMessageRange(21, 130),
      nextCursor: '20',
    });
  });

  it('drops the older pages when more than a page was missed', () => {
    const thread = mergeLatestPage(loadTwoPages(), fetchLatestPage(180));

    expect(thread).toMatchObject({
      messages: buildMessageRange(131, 180),
      nextCursor: '130',
    });
  });

  it('detects missed messages that precede a page of socket events', () => {
    const cached = buildMessageRange(126, 180).reduce(
      applyMessage,
      loadTwoPages(),
    );

    expect(mergeLatestPage(cached, fetchLatestPage(180)).messages).toEqual(
      buildMessageRange(131, 180),
    );
  });

  it('keeps a message that arrived during the request', () => {
    const cached = buildMessageRange(4, 4).reduce(
      applyMessage,
      fetchLatestPage(3),
    );

    expect(mergeLatestPage(cached, fetchLatestPage(3)).messages).toEqual(
      buildMessageRange(1, 4),
    );
  });
});

describe('applyMessage', () => {
  it('ignores a state that is older than the cached one', () => {
    const thread = createThread(
      buildMessagePage([buildMessage({deliveryState: 'delivered'})]),
    );

    const {messages} = applyMessage(
      thread,
      buildMessage({deliveryState: 'pending', updatedAt: getInstant(-1)}),
    );

    expect(messages).toMatchObject([{deliveryState: 'delivered'}]);
  });

  it('ignores a message of a page that is not loaded', () => {
    const thread = fetchLatestPage(120);

    expect(applyMessage(thread, buildMessageRange(5, 5)[0])).toBe(thread);
  });

  it('moves a retried message to the end', () => {
    const thread = fetchLatestPage(3);

    const {messages} = applyMessage(thread, {
      ...thread.messages[0],
      sentAt: getInstant(0),
    });

    expect(messages.map(message => message.sequenceNumber)).toEqual([2, 3, 1]);
  });

  it('removes a failed message that a colleague deleted', () => {
    const message = buildMessage({
      deliveryState: 'failed',
      deletedAt: getInstant(0),
    });

    expect(applyMessage(fetchLatestPage(1), message).messages).toEqual([]);
  });
});

it('ignores an older page whose cursor was replaced during the request', () => {
  const thread = fetchLatestPage(180);

  expect(
    prependPage(
      thread,
      '70',
      buildMessagePage(buildMessageRange(1, 180), '70'),
    ),
  ).toBe(thread);
});

it('restores the first cursor when the older pages are dropped', () => {
  expect(dropOlderPages(loadTwoPages())).toEqual(fetchLatestPage(120));
});
