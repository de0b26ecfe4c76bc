import {isMonday, startOfISOWeek} from 'date-fns';
import {format, toZonedTime} from 'date-fns-tz';
import {expect, test} from './support/fixtures';
import {importAdSpend, receiveLeads} from './support/resultsData';
import {BUSINESS_TIMEZONE} from './support/TestBusiness';

const AD_ID = '120210000000000007';

test('acceptance 10: cost per lead is 25 for a spend of 100 and 4 ad leads', async ({
  page,
  business,
  signIn,
}) => {
  await receiveLeads(business, 4, AD_ID);
  importAdSpend(business, {campaign: 'Braces', adId: AD_ID, spend: 100});
  await signIn(business.owner);

  await page.getByRole('tab', {name: 'Results'}).click();

  await expect(
    page.getByLabel('Cost per lead, R$25', {exact: true}),
  ).toBeVisible();
  await expect(page.getByText('Ad · R$25 per lead')).toBeVisible();
});

test('touching a bar shows the leads of its day', async ({
  page,
  business,
  signIn,
}) => {
  await receiveLeads(business, 1);
  await signIn(business.owner);
  await page.getByRole('tab', {name: 'Results'}).click();
  await expect(page.getByText(/· 1 lead$/)).toBeVisible();

  await page
    .getByRole('slider', {name: 'Leads over time'})
    .tap({position: {x: 20, y: 60}});

  await expect(page.getByText(/· no leads$/)).toBeVisible();
});

test('acceptance 11: the Analyst counts the 3 leads of this week', async ({
  page,
  business,
  signIn,
}) => {
  const today = toZonedTime(Date.now(), BUSINESS_TIMEZONE);
  const startPattern = isMonday(today)
    ? ''
    : `${startOfISOWeek(today).getDate()} .*– `;
  await receiveLeads(business, 3);
  await signIn(business.owner);
  await page.getByRole('tab', {name: 'Results'}).click();
  await page.getByRole('button', {name: 'Analyst'}).click();

  await page
    .getByLabel('Ask about your business')
    .fill('how many leads this week?');
  await page.getByRole('button', {name: 'Ask', exact: true}).click();

  await expect(page.getByText('You got 3 new leads this week.')).toBeVisible();
  await expect(
    page.getByText(
      new RegExp(`^${startPattern}${format(today, 'd MMM yyyy')}$`),
    ),
  ).toBeVisible();
});
