import {expect, type Page} from '@playwright/test';

/** The store is persisted asynchronously, so a reload right after a change would lose it. */
export async function waitForPersistedState(
  page: Page,
  pattern: RegExp,
): Promise<void> {
  await expect
    .poll(() =>
      page.evaluate<string>("localStorage.getItem('persist:root') ?? ''"),
    )
    .toMatch(pattern);
}
