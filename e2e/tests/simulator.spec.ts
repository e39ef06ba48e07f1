import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

test('the simulator page creates a user and shows the login', async ({ page }) => {
  await page.goto(`${API_URL}/simulator`);
  const section = page.locator('#users');

  await section.getByLabel('Name').fill('Beatriz Campos');
  await section.getByLabel('Balance').fill('19.90');
  await section.getByRole('button', { name: 'Create user' }).click();

  await expect(section.getByRole('status')).toContainText('Beatriz Campos signs in with (21) 99');
});

test('the simulator page advances the clock', async ({ page }) => {
  await page.goto(`${API_URL}/simulator`);

  await page.getByRole('button', { name: 'Advance' }).click();

  await expect(page.getByText('0:31:00 ahead')).toBeVisible();
});
