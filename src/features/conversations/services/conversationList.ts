/** Pure updates of a cached conversation list. Unchanged conversations keep their identity. */

import type {InfiniteData} from '@reduxjs/toolkit/query/react';
import type {
  Conversation,
  ClientSummary,
  ConversationFilter,
  ConversationPage,
} from '@core/api/generatedApi';
import {compareInstants, isOutdated} from './instants';

export interface ConversationListArgs {
  filter: ConversationFilter;
  search: string;
}

export type ConversationList = InfiniteData<ConversationPage, string | null>;

export function matchesFilter(
  {status, handler}: Conversation,
  filter: ConversationFilter,
): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'waiting':
    case 'closed':
      return status === filter;
    case 'human':
    case 'agent':
      return status !== 'closed' && handler === filter;
  }
}

export function getListedConversations(list: ConversationList): Conversation[] {
  return list.pages.flatMap(page => page.items);
}

function compareNewestFirst(first: Conversation, second: Conversation): number {
  return (
    compareInstants(second.lastMessageAt, first.lastMessageAt) ||
    Number(second.id > first.id) - Number(second.id < first.id)
  );
}

/** Returns -1 if `conversation` sorts after the loaded pages. */
function findPageIndex(
  list: ConversationList,
  conversation: Conversation,
): number {
  return list.pages.findIndex(
    page =>
      page.nextCursor === null ||
      page.items.some(item => compareNewestFirst(conversation, item) <= 0),
  );
}

/** Inserts, moves or removes `conversation`, as the server would list it for `args`. */
export function applyConversation(
  list: ConversationList,
  args: ConversationListArgs,
  conversation: Conversation,
): ConversationList {
  const cached = getListedConversations(list).find(
    ({id}) => id === conversation.id,
  );
  const isMatch = matchesFilter(conversation, args.filter);
  if (cached && isOutdated(conversation, cached)) {
    return list;
  }
  // Only the server matches search text, so a search gains rows on its next refetch.
  if (!cached && (!isMatch || args.search !== '')) {
    return list;
  }

  const targetPageIndex = isMatch ? findPageIndex(list, conversation) : -1;
  const pages = list.pages.map((page, pageIndex) => {
    const items = page.items.filter(item => item !== cached);
    if (pageIndex === targetPageIndex) {
      items.push(conversation);
      items.sort(compareNewestFirst);
    }
    return {...page, items};
  });
  return {...list, pages};
}

export function applyClient(
  list: ConversationList,
  client: ClientSummary,
): ConversationList {
  const pages = list.pages.map(page => ({
    ...page,
    items: page.items.map(item =>
      item.clientId === client.id ? {...item, client} : item,
    ),
  }));
  return {...list, pages};
}

/** Counts the rows of the waiting list, which events keep current, if all of them are loaded. */
export function countWaitingConversations(
  waitingList: ConversationList,
): number {
  const isComplete = waitingList.pages.some(page => page.nextCursor === null);
  return isComplete
    ? getListedConversations(waitingList).length
    : waitingList.pages[0].waitingCount;
}
