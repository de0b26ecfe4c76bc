import {expect, type APIRequestContext} from '@playwright/test';
import type {
  Channel,
  Conversation,
  Credentials,
  TokenPair,
} from '@core/api/generatedApi';
import {ApiClient} from './ApiClient';
import {API_URL} from './environment';
import {postSignedWebhook} from './postSignedWebhook';
import {buildWhatsAppWebhook, type WhatsAppMessage} from './whatsAppWebhook';

/** The sign is inverted in these names: `Etc/GMT+3` is three hours behind UTC. */
function getTimezoneAtNoon(): string {
  const hoursPastNoon = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`;
}

/** The server uses the real clock. At noon, no test crosses midnight and reminders are due. */
export const BUSINESS_TIMEZONE = getTimezoneAtNoon();

export type AgentMode = 'manual' | 'scripted';

/** The response of `POST /dev/businesses`, which openapi.json does not describe. */
interface DevBusiness {
  businessId: string;
  owner: Credentials;
  staff: Credentials;
  agentApiKey: string;
  metaAppSecret: string;
  channelAccountIds: Record<Channel, string>;
}

export async function createUserApi(
  request: APIRequestContext,
  {email, password}: Credentials,
): Promise<ApiClient> {
  const {accessToken} = await new ApiClient(request).post<TokenPair>(
    '/auth/login',
    {email, password},
  );
  return new ApiClient(request, accessToken);
}

export async function createTestBusiness(
  request: APIRequestContext,
  agentMode: AgentMode,
  timezone: string,
) {
  const response = await request.post(`${API_URL}/dev/businesses`, {
    data: {timezone, country: 'BR', agentMode},
    failOnStatusCode: true,
  });
  const business: DevBusiness = await response.json();
  const ownerApi = await createUserApi(request, business.owner);
  const agentApi = new ApiClient(request, business.agentApiKey);

  function postWebhook(payload: object): Promise<void> {
    return postSignedWebhook(request, API_URL, business.metaAppSecret, payload);
  }

  async function searchConversations(search: string): Promise<Conversation[]> {
    const page = await ownerApi.get<{items: Conversation[]}>(
      `/conversations?${new URLSearchParams({search})}`,
    );
    return page.items;
  }

  /** Posts a signed webhook and returns the sender's conversation once it exists. */
  async function receiveWhatsAppMessage(
    message: WhatsAppMessage,
  ): Promise<Conversation> {
    await postWebhook(
      buildWhatsAppWebhook(business.channelAccountIds.whatsapp, message),
    );
    await expect.poll(() => searchConversations(message.phone)).not.toEqual([]);
    const [conversation] = await searchConversations(message.phone);
    return conversation;
  }

  return {
    ...business,
    timezone,
    ownerApi,
    agentApi,
    postWebhook,
    receiveWhatsAppMessage,
  };
}

export type TestBusiness = Awaited<ReturnType<typeof createTestBusiness>>;
