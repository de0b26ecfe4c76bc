import {addDays, format, parseISO} from 'date-fns';
import {fromZonedTime} from 'date-fns-tz';
import type {ConversationEvent, Message} from '@core/api/generatedApi';
import {getZonedDate} from '@shared/utils/dateFormatters';
import type {QueuedMessage} from './sendQueueSlice';
import type {Thread} from './thread';

/** A row of the thread. */
export type ThreadItem = {key: string} & (
  | {type: 'day'; date: string}
  | {type: 'message'; message: Message}
  | {type: 'queued'; message: QueuedMessage}
  | {type: 'event'; event: ConversationEvent}
);

interface TimedItem {
  timestamp: number;
  item: ThreadItem;
}

function getStoredItems({messages, events}: Thread): TimedItem[] {
  const messageItems = messages.map<TimedItem>(message => ({
    timestamp: Date.parse(message.sentAt),
    // A queued message keeps its key, and so its position, once the server stores it.
    item: {type: 'message', key: message.idempotencyKey ?? message.id, message},
  }));
  const eventItems = events.map<TimedItem>(event => ({
    timestamp: Date.parse(event.createdAt),
    item: {type: 'event', key: event.id, event},
  }));
  return [...messageItems, ...eventItems].sort(
    (first, second) => first.timestamp - second.timestamp,
  );
}

function getNextDayStart(date: string, timezone: string): number {
  const nextDate = format(addDays(parseISO(date), 1), 'yyyy-MM-dd');
  return fromZonedTime(`${nextDate}T00:00`, timezone).getTime();
}

/** Converts to `timezone` once per day and not per item, because the conversion is slow. */
function insertDaySeparators(
  timedItems: TimedItem[],
  timezone: string,
): ThreadItem[] {
  const items: ThreadItem[] = [];
  let currentDate = '';
  let nextDayStart = -Infinity;
  for (const {timestamp, item} of timedItems) {
    const date =
      timestamp < nextDayStart
        ? currentDate
        : getZonedDate(timestamp, timezone);
    if (date !== currentDate) {
      items.push({type: 'day', key: date, date});
      currentDate = date;
      nextDayStart = getNextDayStart(date, timezone);
    }
    items.push(item);
  }
  return items;
}

/** Returns the rows of `thread`, oldest first, followed by `queuedMessages`. */
export function buildThreadItems(
  thread: Thread | undefined,
  queuedMessages: QueuedMessage[],
  timezone: string,
): ThreadItem[] {
  const storedItems = thread ? getStoredItems(thread) : [];
  const queuedItems = queuedMessages
    .filter(
      ({idempotencyKey}) =>
        !storedItems.some(({item}) => item.key === idempotencyKey),
    )
    .map<TimedItem>(message => ({
      timestamp: Date.parse(message.queuedAt),
      item: {type: 'queued', key: message.idempotencyKey, message},
    }));
  const items = insertDaySeparators([...storedItems, ...queuedItems], timezone);

  // The list anchors its scroll position to the top row. A separator there would move
  // up when an older page continues its day, and the visible rows would jump.
  return thread?.nextCursor ? items.slice(1) : items;
}
