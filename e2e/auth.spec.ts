import {expect, test} from './support/fixtures';

test('the session survives a restart', async ({page, business, signIn}) => {
  await signIn(business.owner);

  await page.reload();

  await expect(page.getByRole('tab', {name: 'Today'})).toBeVisible();
});
