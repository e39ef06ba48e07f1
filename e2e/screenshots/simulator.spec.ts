import { capture } from '../support/capture';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';

test('simulator', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto(`${API_URL}/simulator`);
  await capture(page, 'page');
});
