import {getButton} from '../support/controls';
import {accounts, expect, test} from '../support/sceneFixtures';

/**
 * A browser has no system text size, so `fontScale` stays 1 and the layouts that depend on it
 * do not adapt. Icons and tab labels do not scale on a phone either.
 */
const LARGE_TEXT_CSS = `
  html { text-size-adjust: 130% !important; }
  [style*='MaterialDesignIcons'], [style*='MaterialDesignIcons'] *,
  [role='tab']:has([style*='MaterialDesignIcons']) { text-size-adjust: 100%; }
`;

test('130% text', async ({page, strings, signIn, capture}) => {
  const {tabs} = strings.common;
  const backButton = getButton(page, strings.components.back);
  await signIn(accounts.owner);
  await page.addStyleTag({content: LARGE_TEXT_CSS});
  await expect(page.getByRole('progressbar')).toBeHidden();
  await capture('large-text-today');

  await getButton(page, strings.today.openSettings).click();
  await capture('large-text-settings');
  await backButton.click();

  await page.getByRole('tab', {name: tabs.Conversations}).click();
  const list = page.getByTestId('conversation-list');
  await expect(list).toBeVisible();
  await capture('large-text-conversations');

  await list.getByText('Marina Costa').click();
  await expect(page.getByTestId('thread')).toBeVisible();
  await capture('large-text-conversation');
  await backButton.click();

  await page.getByRole('tab', {name: tabs.Results}).click();
  await expect(page.getByText(strings.results.chart.title)).toBeVisible();
  await capture('large-text-results');

  await page.getByRole('tab', {name: tabs.Calendar}).click();
  await getButton(page, strings.calendar.newBooking).click();
  await expect(getButton(page, strings.bookings.newBooking.save)).toBeVisible();
  await capture('large-text-new-booking');
});
