import { defineConfig } from '@playwright/test';

import { buildBaseConfig } from './support/base-config';

export default defineConfig(buildBaseConfig({ isSeeded: false }), { testDir: './tests' });
