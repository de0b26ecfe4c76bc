import type {Page, Route} from '@playwright/test';

/** The latest stub of a `path` answers. A `body` of null leaves the request pending. */
export async function stubApi(
  page: Page,
  path: string,
  body: object | null,
  status = 200,
): Promise<void> {
  await page.route(
    url => url.pathname === `/api/v1${path}`,
    route => body && route.fulfill({status, json: body}),
  );
}

export function stubApiError(
  page: Page,
  path: string,
  status: number,
  code: string,
  details: object = {},
): Promise<void> {
  return stubApi(page, path, {code, message: code, details}, status);
}

/** Resolves with the next request to `path`, which stays pending until the caller answers it. */
export function interceptApiRequest(page: Page, path: string): Promise<Route> {
  return new Promise(resolve => {
    page.route(`**/api/v1${path}`, resolve);
  });
}
