import type {Locator, Page} from '@playwright/test';
import {getButton} from './controls';
import {MARINA} from './conversations';
import type {TestBusiness} from './TestBusiness';

export const CLIENT_MESSAGE = {...MARINA, text: 'I was charged twice'};

/** The banner with which the preview displays a notification. */
export function getNotification(page: Page): Locator {
  return getButton(page, 'Notification');
}

export function escalateConversation(
  {agentApi}: TestBusiness,
  conversationId: string,
): Promise<void> {
  return agentApi.post(`/agent/conversations/${conversationId}/escalate`, {
    reason: 'Asks about a refund',
    summary: 'Says her card has two charges.',
  });
}
