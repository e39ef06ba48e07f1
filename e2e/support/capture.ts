import type { Page } from '@playwright/test';
import { basename, join } from 'node:path';

import { ROOT_DIRECTORY } from '../../scripts/lib/paths';
import { setAppLanguage, waitUntilSettled } from './app-page';
import { PHONE_VIEWPORT } from './base-config';
import { waitUntilMapIsIdle } from './cash-point-map';
import { PREVIEW_URL } from './environment';
import { test } from './fixtures';

const DEFAULT_LANGUAGE = 'pt-BR';
const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };

const themes = (process.env.SCREENSHOT_THEMES ?? 'light,dark').split(',') as ('light' | 'dark')[];
const languages = (process.env.SCREENSHOT_LANGUAGES ?? DEFAULT_LANGUAGE).split(',');
const widths = (process.env.SCREENSHOT_WIDTHS ?? String(PHONE_VIEWPORT.width)).split(',').map(Number);

/**
 * Writes screenshots/<spec>/<name>-<theme>.png. Theme, language and width change in place and are restored, so a spec
 * runs once and always finds the Portuguese labels. A console or public page is captured at its full height.
 */
export async function capture(page: Page, name: string): Promise<void> {
  if (!page.url().startsWith(PREVIEW_URL)) {
    await captureThemes(page, name, { fullPage: true });
    return;
  }

  for (const width of widths) {
    const isDefaultWidth = width === PHONE_VIEWPORT.width;
    await page.setViewportSize(width < PHONE_VIEWPORT.width ? { ...SMALL_PHONE_VIEWPORT, width } : PHONE_VIEWPORT);
    for (const language of languages) {
      await setAppLanguage(page, language);
      const nameParts = [name, language !== DEFAULT_LANGUAGE && language, !isDefaultWidth && width];
      await captureThemes(page, nameParts.filter(Boolean).join('-'), { fullPage: false });
    }
  }
  await setAppLanguage(page, DEFAULT_LANGUAGE);
  await page.setViewportSize(PHONE_VIEWPORT);
}

async function captureThemes(page: Page, name: string, options: { fullPage: boolean }): Promise<void> {
  const outputDirectory = join(ROOT_DIRECTORY, 'screenshots', basename(test.info().file, '.spec.ts'));
  for (const theme of themes) {
    await page.emulateMedia({ colorScheme: theme });
    await waitUntilSettled(page);
    if (await page.getByTestId('map').isVisible()) await waitUntilMapIsIdle(page);
    await page.screenshot({ path: join(outputDirectory, `${name}-${theme}.png`), animations: 'disabled', ...options });
  }
  await page.emulateMedia({ colorScheme: 'light' });
}
