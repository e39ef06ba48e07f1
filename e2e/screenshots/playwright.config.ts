import { defineConfig } from '@playwright/test';

import { buildBaseConfig } from '../support/base-config';

export default defineConfig(buildBaseConfig({ isSeeded: true }), { timeout: 300_000, use: { deviceScaleFactor: 2 } });
