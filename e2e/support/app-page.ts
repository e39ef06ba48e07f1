import { appendFileSync } from 'node:fs';

import { expect, type Locator, type Page, type Request } from '@playwright/test';

import { API_URL, LOG_FILE, PREVIEW_URL } from './environment';
import type { TestUser } from './simulator';

/** The status bar and home indicator of a phone with a notch. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

const openRequestsByPage = new WeakMap<Page, Set<Request>>();

function trackOpenRequests(page: Page): void {
  const openRequests = new Set<Request>();
  openRequestsByPage.set(page, openRequests);
  page.on('request', (request) => request.resourceType() === 'xhr' && openRequests.add(request));
  page.on('requestfinished', (request) => openRequests.delete(request));
  page.on('requestfailed', (request) => openRequests.delete(request));
  page.on('domcontentloaded', () => openRequests.clear());
}

/** Configures a browser fake before the app starts, such as `cameraPermission` set to `denied`. */
export async function setDevSetting(page: Page, name: string, value: string): Promise<void> {
  await page.addInitScript((item) => localStorage.setItem(item.key, item.value), { key: `ciranda.dev.${name}`, value });
}

export async function prepareAppPage(page: Page): Promise<void> {
  trackOpenRequests(page);
  // The preview's crash reporter writes to the console.
  page.on('console', (message) => appendFileSync(LOG_FILE, `${message.text()}\n`));
  page.on('pageerror', (error) => appendFileSync(LOG_FILE, `${error.stack}\n`));
  await setDevSetting(page, 'apiUrl', API_URL);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
}

/** Writes the session once, from a file of the preview's origin, so that a later sign-out survives a reload. */
export async function storeSession(page: Page, { id, accessToken, refreshToken }: TestUser): Promise<void> {
  await page.goto(`${PREVIEW_URL}/source-hash.txt`);
  await page.evaluate(
    (session) => localStorage.setItem('ciranda.session', session),
    JSON.stringify({ userId: id, accessToken, refreshToken }),
  );
}

export async function setAppLanguage(page: Page, language: string): Promise<void> {
  await page.evaluate((detail) => dispatchEvent(new CustomEvent('ciranda:language', { detail })), language);
}

/** Waits for open API calls, fonts and the frames that draw them. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await expect.poll(() => openRequestsByPage.get(page)?.size ?? 0).toBe(0);
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** Presses the last match, because a sheet follows the screen that it covers in the document. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

async function pressKeys(page: Page, keypadTestId: string, digits: string): Promise<void> {
  const keypad = page.getByTestId(keypadTestId).filter({ visible: true }).last();
  for (const digit of digits) {
    await keypad.getByRole('button', { name: digit, exact: true }).click();
  }
}

/** Types an amount in centavos: "1790" is R$ 17,90. */
export function pressKeypad(page: Page, digits: string): Promise<void> {
  return pressKeys(page, 'amount-keypad', digits);
}

export function enterPin(page: Page, pin: string): Promise<void> {
  return pressKeys(page, 'pin-keypad', pin);
}

export async function confirmPayment(page: Page, pin: string): Promise<void> {
  await pressButton(page, 'Continuar');
  await enterPin(page, pin);
}

/** Shows `text` to the scanner for `frameCount` frames. The browser's camera fake reads a paste event as a frame. */
export async function scanCode(page: Page, text: string, frameCount = 3): Promise<void> {
  await expect(page.getByTestId('camera')).toBeAttached();
  await page.evaluate(
    (scan) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text', scan.text);
      for (let frameIndex = 0; frameIndex < scan.frameCount; frameIndex += 1) {
        document.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
      }
    },
    { text, frameCount },
  );
}
