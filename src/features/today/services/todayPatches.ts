import {compareAsc, compareDesc, isAfter} from 'date-fns';
import type {Booking, Conversation, Today} from '@core/api/generatedApi';

interface Versioned {
  id: string;
  updatedAt: string;
}

function containsNewerVersion(items: Versioned[], {id, updatedAt}: Versioned) {
  return items.some(
    item => item.id === id && isAfter(item.updatedAt, updatedAt),
  );
}

/** Returns `items` with `item` added or replaced if `isMember`, and without it otherwise. */
function setMembership<Item extends Versioned>(
  items: Item[],
  item: Item,
  isMember: boolean,
): Item[] {
  const otherItems = items.filter(({id}) => id !== item.id);
  return isMember ? [...otherItems, item] : otherItems;
}

export function getWaitStart(conversation: Conversation): string {
  return conversation.waitingSince ?? conversation.lastMessageAt;
}

export function applyConversationUpdate(
  today: Today,
  conversation: Conversation,
): void {
  const {waitingConversations: waiting, missedConversations: missed} = today;
  if (containsNewerVersion([...waiting, ...missed], conversation)) {
    return;
  }

  // Past the end of a truncated list, a conversation may already be in `waitingCount`.
  const isInRange =
    today.waitingCount === waiting.length ||
    waiting.some(({id}) => id === conversation.id);
  today.waitingConversations = setMembership(
    waiting,
    conversation,
    isInRange && conversation.status === 'waiting',
  ).sort((a, b) => compareAsc(getWaitStart(a), getWaitStart(b)));
  today.waitingCount += today.waitingConversations.length - waiting.length;
  today.missedConversations = setMembership(
    missed,
    conversation,
    conversation.isMissed,
  ).sort((a, b) => compareDesc(a.lastMessageAt, b.lastMessageAt));
  today.missedCount += today.missedConversations.length - missed.length;
}

export function applyBookingUpdate(today: Today, booking: Booking): void {
  const {upcomingBookings: upcoming, unmarkedBookings: unmarked} = today;
  if (containsNewerVersion([...upcoming, ...unmarked], booking)) {
    return;
  }

  const isScheduled = booking.status === 'scheduled';
  const isFuture = isAfter(booking.start, Date.now());
  today.upcomingBookings = setMembership(
    upcoming,
    booking,
    isScheduled && isFuture,
  ).sort((a, b) => compareAsc(a.start, b.start));
  today.unmarkedBookings = setMembership(
    unmarked,
    booking,
    isScheduled && !isFuture,
  );
}
