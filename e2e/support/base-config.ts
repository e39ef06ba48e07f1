import type { PlaywrightTestConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { ROOT_DIRECTORY } from '../../scripts/lib/paths';
import { API_URL, PREVIEW_URL } from './environment';

const CHROMIUM_FILE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const CHROMIUM_ARGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--no-first-run',
  // The cash-point map needs WebGL, also without a GPU.
  '--use-angle=swiftshader',
  '--enable-unsafe-swiftshader',
  // Compositing every frame through SwiftShader costs ten times the CPU.
  '--disable-gpu-compositing',
];

export const PHONE_VIEWPORT = { width: 390, height: 844 };

function findChromium(): string {
  const candidatePaths = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => CHROMIUM_FILE_NAMES.map((fileName) => join(directory, fileName)));
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return chromiumPath;
}

export function buildBaseConfig({ isSeeded }: { isSeeded: boolean }): PlaywrightTestConfig {
  return {
    // The server has one clock and one set of partner faults, which each test may change and which are reset after it.
    workers: 1,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    outputDir: join(ROOT_DIRECTORY, 'test-results'),
    timeout: 120_000,
    expect: { timeout: 15_000 },
    use: {
      baseURL: PREVIEW_URL,
      viewport: PHONE_VIEWPORT,
      locale: 'pt-BR',
      timezoneId: 'America/Sao_Paulo',
      permissions: ['clipboard-read', 'clipboard-write'],
      contextOptions: { reducedMotion: 'reduce' },
      actionTimeout: 15_000,
      screenshot: 'only-on-failure',
      launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS },
    },
    webServer: {
      command: `node --import tsx e2e/support/serve.ts ${isSeeded ? '--seed' : ''}`,
      cwd: ROOT_DIRECTORY,
      url: `${API_URL}/simulator/clock`,
      timeout: 600_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
  };
}
