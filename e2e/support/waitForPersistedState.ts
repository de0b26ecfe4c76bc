import {expect, type Page} from '@playwright/test';

export async function readPersistedState(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({indexedDB: true}));
}

/** The store is persisted asynchronously, so a reload right after a change would lose it. */
export async function waitForPersistedState(
  page: Page,
  pattern: RegExp,
): Promise<void> {
  await expect.poll(() => readPersistedState(page)).toMatch(pattern);
}
