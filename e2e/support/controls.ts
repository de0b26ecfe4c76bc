import type {Locator, Page} from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

export function getTextField(page: Page, name: string): Locator {
  return page.getByRole('textbox', {name, exact: true});
}

/** Sets a date or time field, in English. */
export async function pickValue(
  page: Page,
  fieldName: string | RegExp,
  value: string,
): Promise<void> {
  await getButton(page, fieldName).click();
  await page.getByLabel(/^Choose a (date|time)$/).fill(value);
  await getButton(page, 'Done').click();
}
