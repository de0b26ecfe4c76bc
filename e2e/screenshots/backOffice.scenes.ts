import {waitForPasswordLink} from '../support/accountPages';
import {
  DESKTOP_BROWSER,
  openLink,
  signInToBackOffice,
  submitForm,
} from '../support/backOffice';
import {API_URL} from '../support/environment';
import {accounts, test} from '../support/sceneFixtures';
import {buildWhatsAppWebhook} from '../support/whatsAppWebhook';

const LIST_NAMES = [
  'businesses',
  'users',
  'professionals',
  'services',
  'channels',
  'webhooks',
  'deliveries',
  'emails',
  'accounts',
];
const MESSAGE = {name: 'Marina Queiroz', phone: '+5531988124455', text: 'Hi'};

test.use(DESKTOP_BROWSER);

test.beforeEach(async ({page, business}) => {
  await signInToBackOffice(page, API_URL, accounts.provider);
  await page.goto(`${API_URL}/admin/businesses/${business.businessId}`);
});

test('lists', async ({page, context, business, capture}) => {
  await business.postWebhook(buildWhatsAppWebhook('106540352242922', MESSAGE));
  await capture('admin-business');
  for (const name of LIST_NAMES) {
    await page.goto(`${API_URL}/admin/${name}/`);
    await capture(`admin-${name}`);
  }
  await openLink(page, 'Overview');
  await capture('admin-overview');
  await context.clearCookies();
  await page.reload();
  await capture('admin-sign-in');
});

test('forms', async ({page, capture}) => {
  await openLink(page, 'Edit business');
  await capture('admin-business-form');
  await openLink(page, 'Cancel');

  await openLink(page, 'Add professional');
  await submitForm(page, 'Save', {Name: 'Bia Rocha', Monday: '9-5'});
  await capture('admin-professional-form');
  await openLink(page, 'Cancel');

  await openLink(page, 'Link channel');
  await submitForm(page, 'Save', {'Account ID': '+55 11 98812-4455'});
  await capture('admin-channel-form');
  await openLink(page, 'Cancel');

  await openLink(page, /^Cleaning/);
  await capture('admin-service-form');
  await openLink(page, 'Cancel');

  await openLink(page, 'Upload ad spend');
  await capture('admin-ad-spend');
  await openLink(page, 'Cancel');

  await openLink(page, /^API key/);
  await capture('admin-api-key-rotation');
  await submitForm(page, 'Rotate');
  await capture('admin-api-key');

  await openLink(page, 'Done');
  await page.setViewportSize({width: 390, height: 900});
  await capture('admin-business-narrow');
});

test('users', async ({page, request, business, capture}) => {
  const email = `invited-${business.staff.email}`;
  await openLink(page, 'Invite user');
  await submitForm(page, 'Send invitation', {
    Name: 'Helena Dias',
    'E-mail': email,
  });
  await openLink(page, /^Helena Dias/);
  await capture('admin-user-form');
  await openLink(page, 'Remove user');
  await capture('admin-user-removal');

  const mailboxUrl = `${API_URL}/dev/mail/messages?recipient=${email}`;
  await page.goto(await waitForPasswordLink(request, mailboxUrl));
  await capture('page-invitation');
  const {items} = await (await request.get(mailboxUrl)).json();
  await page.goto(`data:text/html,${encodeURIComponent(items[0].htmlBody)}`);
  await capture('email-invitation');
});

test('client erasure', async ({page, business, capture}) => {
  await business.receiveWhatsAppMessage(MESSAGE);
  await openLink(page, 'Client erasure');
  await page.getByLabel('Business').selectOption(business.businessId);
  await submitForm(page, 'Search', {'Name or phone': 'marina'});
  await capture('admin-client-search');
  await openLink(page, 'Erase');
  await capture('admin-client-erasure');
});
