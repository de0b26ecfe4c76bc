import type {Conversation} from '@core/api/generatedApi';
import {
  applyClient,
  applyConversation,
  countWaitingConversations,
  getListedConversations,
  matchesFilter,
  type ConversationList,
} from '@features/conversations/services/conversationList';
import {
  buildConversation,
  buildConversationPage,
  getInstant,
} from '../../support/fixtures/conversation';

const ALL = {filter: 'all', search: ''} as const;

function buildRow(
  id: string,
  minutes: number,
  overrides?: Partial<Conversation>,
) {
  return buildConversation({
    id,
    lastMessageAt: getInstant(minutes),
    ...overrides,
  });
}

function buildList(
  pages: Conversation[][],
  {hasNextPage = false} = {},
): ConversationList {
  return {
    pages: pages.map((items, index) =>
      buildConversationPage(items, {
        nextCursor: hasNextPage || index < pages.length - 1 ? 'cursor' : null,
        waitingCount: 70,
      }),
    ),
    pageParams: pages.map(() => null),
  };
}

function getIds(list: ConversationList) {
  return getListedConversations(list).map(({id}) => id);
}

describe('matchesFilter', () => {
  it.each([
    ['open', 'agent', ['all', 'agent']],
    ['open', 'human', ['all', 'human']],
    ['waiting', 'agent', ['all', 'waiting', 'agent']],
    ['waiting', 'human', ['all', 'waiting', 'human']],
    ['closed', 'agent', ['all', 'closed']],
  ] as const)(
    'lists status %s with handler %s under %j',
    (status, handler, expectedFilters) => {
      const conversation = buildConversation({status, handler});
      const filters = ['all', 'waiting', 'human', 'agent', 'closed'] as const;

      expect(
        filters.filter(filter => matchesFilter(conversation, filter)),
      ).toEqual(expectedFilters);
    },
  );
});

describe('applyConversation', () => {
  it('moves a conversation from a later page to the top', () => {
    const list = buildList([
      [buildRow('a', -1)],
      [buildRow('b', -2), buildRow('c', -3)],
    ]);

    expect(getIds(applyConversation(list, ALL, buildRow('c', 0)))).toEqual([
      'c',
      'a',
      'b',
    ]);
  });

  it('orders equal timestamps by descending id', () => {
    const list = buildList([[buildRow('c', -1), buildRow('a', -1)]]);

    expect(getIds(applyConversation(list, ALL, buildRow('b', -1)))).toEqual([
      'c',
      'b',
      'a',
    ]);
  });

  it('keeps the last loaded row when it is updated in place', () => {
    const list = buildList([[buildRow('a', -1), buildRow('b', -2)]], {
      hasNextPage: true,
    });

    expect(getIds(applyConversation(list, ALL, buildRow('b', -2)))).toEqual([
      'a',
      'b',
    ]);
  });

  it('omits a conversation of a page that is not loaded', () => {
    const list = buildList([[buildRow('a', -1)]], {hasNextPage: true});

    expect(getIds(applyConversation(list, ALL, buildRow('b', -60)))).toEqual([
      'a',
    ]);
  });

  it('removes a conversation that no longer matches the filter', () => {
    const list = buildList([[buildRow('a', -1, {status: 'waiting'})]]);

    expect(
      getIds(
        applyConversation(list, {...ALL, filter: 'waiting'}, buildRow('a', -1)),
      ),
    ).toEqual([]);
  });

  it('adds no row to search results', () => {
    const list = buildList([[buildRow('a', -1)]]);

    expect(
      getIds(
        applyConversation(list, {...ALL, search: 'tom'}, buildRow('b', 0)),
      ),
    ).toEqual(['a']);
  });

  it('ignores an update that is older than the cached row', () => {
    const list = buildList([[buildRow('a', -1)]]);

    expect(
      applyConversation(
        list,
        ALL,
        buildRow('a', -5, {updatedAt: getInstant(-5)}),
      ),
    ).toBe(list);
  });
});

it('renames only the conversations of the updated client', () => {
  const list = buildList([
    [buildRow('a', -1, {clientId: 'client-tom'}), buildRow('b', -2)],
  ]);

  const updatedList = applyClient(list, {
    id: 'client-tom',
    name: 'Tom',
    phone: null,
  });

  expect(
    getListedConversations(updatedList).map(({client}) => client.name),
  ).toEqual(['Tom', 'Marina Costa']);
});

it("uses the server's waiting count while pages are missing", () => {
  expect(
    countWaitingConversations(
      buildList([[buildRow('a', -1)]], {hasNextPage: true}),
    ),
  ).toBe(70);
});
