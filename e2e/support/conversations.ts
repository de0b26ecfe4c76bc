import {randomUUID} from 'node:crypto';
import type {APIRequestContext, Page} from '@playwright/test';
import {getButton} from './controls';
import {API_URL} from './environment';
import type {TestBusiness} from './TestBusiness';

export const MARINA = {name: 'Marina Costa', phone: '+5511955500142'};

interface DeliveredMessage {
  kind: string;
  text: string;
  mimeType: string | null;
}

/** The messages that the fake Graph API has delivered to the business's WhatsApp clients. */
export async function getDeliveredMessages(
  request: APIRequestContext,
  business: TestBusiness,
): Promise<DeliveredMessage[]> {
  const response = await request.get(`${API_URL}/dev/graph/control/messages`, {
    params: {accountId: business.channelAccountIds.whatsapp},
    failOnStatusCode: true,
  });
  const {items}: {items: DeliveredMessage[]} = await response.json();
  return items;
}

export async function getDeliveredTexts(
  request: APIRequestContext,
  business: TestBusiness,
): Promise<string[]> {
  const messages = await getDeliveredMessages(request, business);
  return messages.map(message => message.text);
}

export async function sendAgentMessage(
  business: TestBusiness,
  conversationId: string,
  text: string,
): Promise<void> {
  await business.agentApi.post(
    `/agent/conversations/${conversationId}/messages`,
    {idempotencyKey: randomUUID(), kind: 'text', text},
  );
}

export async function sendText(page: Page, text: string): Promise<void> {
  await page.getByLabel('Message', {exact: true}).fill(text);
  await getButton(page, 'Send').click();
}
