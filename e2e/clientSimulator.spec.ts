import {API_URL} from './support/environment';
import {expect, test} from './support/fixtures';

test.use({agentMode: 'scripted'});

for (const channel of ['WhatsApp', 'Instagram', 'Messenger']) {
  test(`the client simulator shows the agent's answer on ${channel}`, async ({
    page,
    business,
  }) => {
    await page.goto(`${API_URL}/dev/client?businessId=${business.businessId}`);
    await page.getByRole('radio', {name: channel}).check();

    await page
      .getByRole('textbox', {name: 'Message'})
      .fill('How much is a cleaning?');
    await page.getByRole('button', {name: 'Send', exact: true}).click();

    await expect(page.getByRole('listitem')).toContainText([
      'How much is a cleaning?',
      'a cleaning is',
    ]);
  });
}
