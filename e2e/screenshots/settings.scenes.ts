import {getButton} from '../support/controls';
import {
  CLIENT_MESSAGE,
  escalateConversation,
  getNotification,
} from '../support/notifications';
import {expect, test} from '../support/sceneFixtures';

test('settings of an owner', async ({
  page,
  business,
  signIn,
  strings,
  capture,
}) => {
  const {appearance, language, notifications, pauseAgent} = strings.settings;
  const sheets = {
    language: language.title,
    appearance: appearance.title,
    time: notifications.summaryTime,
  };
  await signIn(business.owner);
  await getButton(page, strings.today.openSettings).click();
  await expect(page.getByText(notifications.summaryTime)).toBeVisible();
  await capture('settings');

  await page.getByText(/^Baton, /).scrollIntoViewIfNeeded();
  await capture('settings-scrolled');

  for (const [name, title] of Object.entries(sheets)) {
    await getButton(page, new RegExp(title)).click();
    await capture(`settings-${name}`);
    await page.keyboard.press('Escape');
    await expect(page.locator('[aria-modal]')).toHaveCount(0);
  }

  await page.getByRole('switch', {name: pauseAgent.title}).click();
  await expect(page.getByText(pauseAgent.confirmMessage)).toBeVisible();
  await capture('settings-pause-agent');
});

test('settings of staff without the permission', async ({
  page,
  context,
  business,
  signIn,
  strings,
  capture,
}) => {
  await page.addInitScript(
    "localStorage.setItem('notificationPermission', 'denied')",
  );
  await signIn(business.staff);
  await getButton(page, strings.today.openSettings).click();
  await expect(
    page.getByText(strings.settings.notificationsOff.title),
  ).toBeVisible();
  await capture('settings-notifications-off');

  await context.setOffline(true);
  await expect(page.getByRole('switch').first()).toBeDisabled();
  await capture('settings-offline');
});

test('notification banner', async ({page, business, signIn, capture}) => {
  await signIn(business.staff);
  const {id} = await business.receiveWhatsAppMessage(CLIENT_MESSAGE);
  await escalateConversation(business, id);
  await expect(getNotification(page)).toBeVisible();
  await capture('notification');
});
