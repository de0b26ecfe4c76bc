import type {
  Booking,
  Business,
  Client,
  Conversation,
  ConversationEvent,
  MergedClient,
  Message,
  NotificationUpdate,
  TimeBlock,
} from '../api/generatedApi';

/** The payload of each server event. */
export interface RealtimeEvents {
  'booking.updated': Booking;
  'business.updated': Business;
  'client.merged': MergedClient;
  'client.updated': Client;
  'conversation.event': ConversationEvent;
  'conversation.updated': Conversation;
  'message.created': Message;
  'message.state': Message;
  'notifications.updated': NotificationUpdate;
  'time_block.deleted': TimeBlock;
  'time_block.updated': TimeBlock;
}

export type RealtimeEventName = keyof RealtimeEvents;

export type RealtimeListener<Name extends RealtimeEventName> = (
  payload: RealtimeEvents[Name],
) => void;

export interface ConnectionOptions {
  businessId: string;
  getAccessToken(): Promise<string | undefined>;
  /** The server refused the token. The next attempt waits for the returned promise. */
  onRefused(): Promise<unknown>;
  /** Called after every connection. Events sent before it were missed. */
  onSubscribed(): void;
}

export interface RealtimeClient {
  /** Connects, and reconnects with backoff until `disconnect` is called. */
  connect(options: ConnectionOptions): void;
  disconnect(): void;
  /** Returns the function that removes `listener`. Listeners outlive connections. */
  addListener<Name extends RealtimeEventName>(
    eventName: Name,
    listener: RealtimeListener<Name>,
  ): () => void;
}
