import {createHmac} from 'node:crypto';
import type {APIRequestContext} from '@playwright/test';

export async function postSignedWebhook(
  request: APIRequestContext,
  serverUrl: string,
  appSecret: string,
  payload: object,
): Promise<void> {
  const body = JSON.stringify(payload);
  const signature = createHmac('sha256', appSecret).update(body).digest('hex');
  await request.post(`${serverUrl}/webhooks/meta`, {
    data: body,
    headers: {
      'Content-Type': 'application/json',
      'X-Hub-Signature-256': `sha256=${signature}`,
    },
    failOnStatusCode: true,
  });
}
