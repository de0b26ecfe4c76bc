import {randomInt, randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import type {Conversation, ConversationPage} from '@core/api/generatedApi';
import type {TestBusiness} from './TestBusiness';

/** Posts the business's first Instagram message and returns its conversation. */
export async function receiveInstagramMessage(
  business: TestBusiness,
  text: string,
): Promise<Conversation> {
  const accountId = business.channelAccountIds.instagram;
  const event = {
    sender: {id: String(randomInt(10 ** 12))},
    recipient: {id: accountId},
    timestamp: Date.now(),
    message: {mid: randomUUID(), text},
  };
  await business.postWebhook({
    object: 'instagram',
    entry: [{id: accountId, messaging: [event]}],
  });

  const getConversations = async () => {
    const {items} =
      await business.ownerApi.get<ConversationPage>('/conversations');
    return items.filter(({channel}) => channel === 'instagram');
  };
  await expect.poll(getConversations).toHaveLength(1);
  const [conversation] = await getConversations();
  return conversation;
}
