import type { Page } from '@playwright/test';

export const WRONG_PIN = '000111';

const PAYMENT_URL = '**/merchants/*/pay';
const LOOKUP_URL = '**/payments/*';

/** Lets a merchant payment reach the server, but drops its response and every lookup until `page.unrouteAll`. */
export async function dropPaymentResponses(page: Page): Promise<void> {
  await page.route(LOOKUP_URL, (route) => route.abort());
  await page.route(PAYMENT_URL, async (route) => {
    await route.fetch();
    await route.abort();
  });
}
