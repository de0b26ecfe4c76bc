/** Pure updates of a cached thread. Unchanged messages and events keep their identity. */

import {copyWithStructuralSharing} from '@reduxjs/toolkit/query/react';
import type {
  Booking,
  ConversationEvent,
  Message,
  MessagePage,
} from '@core/api/generatedApi';
import {compareInstants, isOutdated} from './instants';

type SortKey = Pick<Message, 'sentAt' | 'sequenceNumber'>;

/** A contiguous range of a conversation's history that ends at its newest message. */
export interface Thread {
  /** Oldest first. */
  messages: Message[];
  events: ConversationEvent[];
  /** The cursor of the page before `messages`, or null at the start of the history. */
  nextCursor: string | null;
  /** The bounds of the last fetched first page. Events after it may have been missed. */
  latestPage: {oldest?: SortKey; newest?: SortKey; nextCursor: string | null};
  /** True until the user opens a thread that was prefetched. */
  isPrefetched?: boolean;
}

function compareMessages(first: SortKey, second: SortKey): number {
  return (
    compareInstants(first.sentAt, second.sentAt) ||
    first.sequenceNumber - second.sequenceNumber
  );
}

/** Staff deleted the message after it failed. A message that a client deleted stays visible. */
function isDiscarded(message: Message): boolean {
  return message.deliveryState === 'failed' && message.deletedAt !== null;
}

function mergeMessages(cached: Message[], incoming: Message[]): Message[] {
  const messagesById = new Map(cached.map(message => [message.id, message]));
  for (const message of incoming) {
    const previous = messagesById.get(message.id);
    if (isDiscarded(message)) {
      messagesById.delete(message.id);
    } else if (!previous || !isOutdated(message, previous)) {
      messagesById.set(
        message.id,
        copyWithStructuralSharing(previous, message),
      );
    }
  }
  return [...messagesById.values()].sort(compareMessages);
}

function mergeEvents(
  cached: ConversationEvent[],
  incoming: ConversationEvent[],
): ConversationEvent[] {
  const eventsById = new Map(cached.map(event => [event.id, event]));
  for (const event of incoming) {
    eventsById.set(
      event.id,
      copyWithStructuralSharing(eventsById.get(event.id), event),
    );
  }
  return [...eventsById.values()];
}

export function createThread({items, events, nextCursor}: MessagePage): Thread {
  return {
    messages: [...items].reverse(),
    events,
    nextCursor,
    latestPage: {oldest: items.at(-1), newest: items.at(0), nextCursor},
  };
}

/** Removes everything before the latest page. */
export function dropOlderPages(thread: Thread): Thread {
  const {oldest, nextCursor} = thread.latestPage;
  if (!oldest || nextCursor === null) {
    return {...thread, nextCursor};
  }
  return {
    ...thread,
    messages: thread.messages.filter(
      message => compareMessages(message, oldest) >= 0,
    ),
    events: thread.events.filter(
      event => compareInstants(event.createdAt, oldest.sentAt) >= 0,
    ),
    nextCursor,
  };
}

/**
 * Merges a refetched first page. If it does not overlap the previous one, messages between
 * them may be missing, so the older pages are dropped and load again on scrolling.
 */
export function mergeLatestPage(cached: Thread, fetched: Thread): Thread {
  const merged = {
    ...cached,
    messages: mergeMessages(cached.messages, fetched.messages),
    events: mergeEvents(cached.events, fetched.events),
    latestPage: fetched.latestPage,
  };
  const {newest} = cached.latestPage;
  const {oldest} = fetched.latestPage;
  const hasOverlap = newest && oldest && compareMessages(oldest, newest) <= 0;
  return hasOverlap ? merged : dropOlderPages(merged);
}

/** Ignores `page` if a refetch has replaced the `cursor` that requested it. */
export function prependPage(
  thread: Thread,
  cursor: string,
  page: MessagePage,
): Thread {
  if (thread.nextCursor !== cursor) {
    return thread;
  }
  return {
    ...thread,
    messages: mergeMessages(thread.messages, page.items),
    events: mergeEvents(thread.events, page.events),
    nextCursor: page.nextCursor,
  };
}

/** False if `message` belongs to a page that `thread` has not loaded. */
export function isInLoadedRange(thread: Thread, message: Message): boolean {
  const oldest = thread.messages.at(0);
  return (
    thread.nextCursor === null ||
    !oldest ||
    compareMessages(message, oldest) >= 0
  );
}

/** False if the message is missing or only a socket event added it: earlier ones may have been missed. */
export function hasFetchedMessage(thread: Thread, messageId: string): boolean {
  const {newest} = thread.latestPage;
  const message = thread.messages.find(({id}) => id === messageId);
  return Boolean(message && newest && compareMessages(message, newest) <= 0);
}

export function applyMessage(thread: Thread, message: Message): Thread {
  return isInLoadedRange(thread, message)
    ? {...thread, messages: mergeMessages(thread.messages, [message])}
    : thread;
}

/**
 * Removes the messages that the server omitted from `fetched`. Only `previousMessages`, which
 * were cached before the request, qualify: the response may predate any other message.
 */
export function removeOmittedMessages(
  thread: Thread,
  previousMessages: Message[],
  fetched: Thread,
): Thread {
  const fetchedIds = new Set(fetched.messages.map(({id}) => id));
  const omittedMessages = previousMessages.filter(
    message => isInLoadedRange(fetched, message) && !fetchedIds.has(message.id),
  );
  if (omittedMessages.length === 0) {
    return thread;
  }
  return {
    ...thread,
    // The comparison is by identity, so a message that changed during the request stays.
    messages: thread.messages.filter(item => !omittedMessages.includes(item)),
  };
}

export function removeMessage(thread: Thread, messageId: string): Thread {
  return {
    ...thread,
    messages: thread.messages.filter(({id}) => id !== messageId),
  };
}

export function applyEvent(thread: Thread, event: ConversationEvent): Thread {
  return {...thread, events: mergeEvents(thread.events, [event])};
}

export function applyBooking(
  thread: Thread,
  {id, start, status}: Pick<Booking, 'id' | 'start' | 'status'>,
): Thread {
  const events = thread.events.map(event =>
    event.booking?.id === id
      ? {...event, booking: {...event.booking, start, status}}
      : event,
  );
  return {...thread, events};
}
