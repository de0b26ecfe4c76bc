import {getButton} from './support/controls';
import {sendText} from './support/conversations';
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

test('a client who asks for a person is answered by staff, then by the agent again', async ({
  page,
  context,
  business,
  signIn,
}) => {
  await signIn(business.staff);
  const simulator = await context.newPage();
  await simulator.goto(
    `${API_URL}/dev/client?businessId=${business.businessId}`,
  );
  const lastMessage = simulator.getByRole('listitem').last();

  await getButton(simulator, /talk to a person/).click();
  await page
    .getByRole('region', {name: 'Waiting for team'})
    .getByText('Lia Campos')
    .click();
  await getButton(page, 'Take over').click();
  await sendText(page, 'Hello, Lia');
  await expect(lastMessage).toContainText('Hello, Lia');
  await getButton(page, 'Return to agent').click();
  await expect(page.getByTestId('handler-badge')).toContainText('AI');
  await getButton(simulator, /How much is a cleaning/).click();

  await expect(lastMessage).toContainText('a cleaning is');
});
