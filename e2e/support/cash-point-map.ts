import { expect, type Page } from '@playwright/test';

import type { TestUser } from './simulator';

/** Makes the map open where an earlier visit of `user` left it. */
export async function storeMapCamera(page: Page, user: TestUser, latitude: number, longitude: number, zoom: number) {
  await page.addInitScript((item) => localStorage.setItem(item.key, item.value), {
    key: `ciranda.user.${user.id}.mapCamera`,
    value: JSON.stringify({ center: { latitude, longitude }, zoom }),
  });
}

export async function waitUntilMapIsIdle(page: Page): Promise<void> {
  await expect(page.getByTestId('map')).toHaveAttribute('aria-busy', 'false', { timeout: 30_000 });
}
