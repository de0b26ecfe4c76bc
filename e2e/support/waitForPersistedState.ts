import {expect, type Page} from '@playwright/test';

/** The store is persisted asynchronously, so a reload right after a change would lose it. */
export async function waitForPersistedState(
  page: Page,
  pattern: RegExp,
): Promise<void> {
  const readStorage = async () =>
    JSON.stringify(await page.context().storageState({indexedDB: true}));
  await expect.poll(readStorage).toMatch(pattern);
}
