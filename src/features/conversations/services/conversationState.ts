import {differenceInMinutes} from 'date-fns';
import type {Conversation} from '@core/api/generatedApi';
import {REPLY_WINDOW_WARNING_MINUTES} from '../conversations.config';

export type Responder = 'agent' | 'currentUser' | 'colleague';

export type MenuAction = 'book' | 'note' | 'instruct' | 'close';

export interface ReplyWindow {
  state: 'open' | 'closing' | 'closed';
  remainingMinutes: number;
}

/** After a reply from Meta's own apps the handler is human but unassigned, and anyone can write. */
export function getResponder(
  {handler, assignedUserId}: Conversation,
  currentUserId: string,
): Responder {
  if (handler === 'agent') {
    return 'agent';
  }
  return assignedUserId === null || assignedUserId === currentUserId
    ? 'currentUser'
    : 'colleague';
}

/** `endsAt` is null if the client has never written. */
export function getReplyWindow(endsAt: string | null, now: Date): ReplyWindow {
  const remainingMinutes = differenceInMinutes(endsAt ?? now, now, {
    roundingMethod: 'ceil',
  });
  if (remainingMinutes <= 0) {
    return {state: 'closed', remainingMinutes: 0};
  }
  const isClosing = remainingMinutes <= REPLY_WINDOW_WARNING_MINUTES;
  return {state: isClosing ? 'closing' : 'open', remainingMinutes};
}

/** A colleague's conversation must be taken over before it can be returned or closed. */
export function getMenuActions(
  conversation: Conversation,
  responder: Responder,
): MenuAction[] {
  const actions: MenuAction[] = ['book', 'note'];
  if (responder === 'colleague' || conversation.status === 'closed') {
    return actions;
  }
  if (responder === 'currentUser' || conversation.needsAttention) {
    actions.push('instruct');
  }
  return [...actions, 'close'];
}
