import type { Page } from '@playwright/test';

/** Answers with 503 and a Retry-After so long that only "Retry" repeats the request. */
export async function failRequests(
  page: Page,
  urlPattern: string,
): Promise<void> {
  await page.route(urlPattern, route =>
    route.fulfill({
      status: 503,
      headers: { 'retry-after': '3600' },
      json: { code: 'unavailable', message: 'Unavailable' },
    }),
  );
}
