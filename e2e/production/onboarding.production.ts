import {randomUUID} from 'node:crypto';
import {expect, test} from '@playwright/test';
import type {Conversation} from '@core/api/generatedApi';
import {submitNewPassword, waitForPasswordLink} from '../support/accountPages';
import {ApiClient} from '../support/ApiClient';
import {
  generateAgentCredential,
  openLink,
  signInToBackOffice,
  submitForm,
} from '../support/backOffice';
import {postSignedWebhook} from '../support/postSignedWebhook';
import {buildWhatsAppWebhook} from '../support/whatsAppWebhook';
import {
  getDeployment,
  readProductionLogs,
  runFlaskCommand,
  signInThroughHostedLogin,
} from './deployment';

const PROVIDER = {email: 'rita@provider.example', password: randomUUID()};
const OWNER = {email: 'helena@sorriso.example', password: randomUUID()};
const PHONE_NUMBER_ID = '106540352242922';
const CHANNEL_TOKEN = `EAAG${randomUUID()}`;
const CLIENT_MESSAGE = {
  name: 'Marina Queiroz',
  phone: '+5531988124455',
  text: 'Is there a free time tomorrow?',
};

test('the provider turns an empty database into a working business', async ({
  page,
  request,
}) => {
  const {webUrl, graphApiUrl, fakeServicesUrl, environment} = getDeployment();
  const fetchText = async (url: string) => (await request.get(url)).text();
  const listStoredFiles = () =>
    fetchText(`${environment.S3_ENDPOINT_URL}/${environment.S3_BUCKET}`);

  await test.step('create the first provider account', async () => {
    const {email, password} = PROVIDER;
    runFlaskCommand('create-provider-account', email, '--password', password);
    await signInToBackOffice(page, webUrl, PROVIDER);
    await expect(page.getByText('No businesses yet')).toBeVisible();
  });

  await test.step('create the business', async () => {
    await openLink(page, 'New business');
    await page.getByLabel('Country').selectOption('BR');
    await page.getByLabel('Timezone').selectOption('America/Sao_Paulo');
    await page.getByLabel('Currency').selectOption('BRL');
    await submitForm(page, 'Save', {
      Name: 'Sorriso Clinic',
      'Agent URL': `${fakeServicesUrl}/agent`,
    });
    await openLink(page, 'Add professional');
    await submitForm(page, 'Save', {Name: 'Dr. Paula', Saturday: '9-13'});
    await openLink(page, 'Link channel');
    await submitForm(page, 'Save', {
      'Account ID': PHONE_NUMBER_ID,
      'WhatsApp Business Account ID': '102290129340398',
      'Access token': CHANNEL_TOKEN,
    });
  });

  const agentApiKey =
    await test.step('generate the agent credentials', async () => {
      await generateAgentCredential(page, 'Signing secret');
      return generateAgentCredential(page, 'API key');
    });

  const invitationLink = await test.step('invite the owner', async () => {
    await openLink(page, 'Invite user');
    await page.getByLabel('Role').selectOption('owner');
    await submitForm(page, 'Send invitation', {
      Name: 'Helena Dias',
      'E-mail': OWNER.email,
    });
    return waitForPasswordLink(request, `${fakeServicesUrl}/control/emails`);
  });

  const accessToken =
    await test.step('set the password and sign in', async () => {
      const ownerPage = await page.context().newPage();
      await submitNewPassword(ownerPage, invitationLink, OWNER.password);
      const token = await signInThroughHostedLogin(ownerPage, OWNER);
      await ownerPage.close();
      return token;
    });
  const ownerApi = new ApiClient(request, accessToken, webUrl);

  const conversation = await test.step('receive a signed webhook', async () => {
    await postSignedWebhook(
      request,
      webUrl,
      environment.META_APP_SECRET,
      buildWhatsAppWebhook(PHONE_NUMBER_ID, CLIENT_MESSAGE),
    );
    const listConversations = async () =>
      (await ownerApi.get<{items: Conversation[]}>('/conversations')).items;
    await expect.poll(listConversations).toMatchObject([
      {
        client: {name: CLIENT_MESSAGE.name},
        lastMessage: {text: CLIENT_MESSAGE.text},
      },
    ]);
    return (await listConversations())[0];
  });
  const conversationPath = `/conversations/${conversation.id}`;

  await test.step('deliver it to the agent, which escalates', async () => {
    await expect
      .poll(() => fetchText(`${fakeServicesUrl}/control/agent-events`))
      .toContain(CLIENT_MESSAGE.text);
    await new ApiClient(request, agentApiKey, webUrl).post(
      `/agent${conversationPath}/escalate`,
      {reason: 'Asked for a person', summary: 'Wants a booking'},
    );
  });

  await test.step('reply with a photo', async () => {
    const file = {
      name: 'photo.png',
      mimeType: 'image/png',
      buffer: await page.screenshot(),
    };
    const upload = await request.post(`${webUrl}/api/v1/media`, {
      headers: {Authorization: `Bearer ${accessToken}`},
      multipart: {file},
    });
    await ownerApi.post(`${conversationPath}/take-over`);
    await ownerApi.post(`${conversationPath}/messages`, {
      idempotencyKey: randomUUID(),
      kind: 'image',
      mediaId: (await upload.json()).mediaId,
    });
    await expect
      .poll(() =>
        fetchText(
          `${graphApiUrl}/control/messages?accountId=${PHONE_NUMBER_ID}`,
        ),
      )
      .toContain('image/');
    expect(await listStoredFiles()).toContain('<Key>');
  });

  await test.step('erase the client', async () => {
    await openLink(page, 'Client erasure');
    await page.getByLabel('Business').selectOption('Sorriso Clinic');
    await submitForm(page, 'Search', {'Name or phone': CLIENT_MESSAGE.phone});
    await openLink(page, 'Erase');
    await submitForm(page, 'Erase permanently');
    await expect.poll(listStoredFiles).not.toContain('<Key>');
  });

  await test.step('find no personal data or secret in the logs', () => {
    const logs = readProductionLogs();
    const sensitiveValues = [
      CLIENT_MESSAGE.text,
      CLIENT_MESSAGE.phone.slice(-8),
      CHANNEL_TOKEN,
      OWNER.password,
      accessToken,
      agentApiKey,
      new URL(invitationLink).search,
    ];
    expect(logs).toContain('"route": "/webhooks/meta"');
    expect(sensitiveValues.filter(value => logs.includes(value))).toEqual([]);
  });
});
