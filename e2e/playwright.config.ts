import { defineConfig } from '@playwright/test';

import { buildBaseConfig } from './support/base-config';

export default defineConfig(buildBaseConfig({ isSeeded: false }), {
  projects: [
    { name: 'features', testDir: './tests', teardown: 'logs' },
    { name: 'logs', testDir: '.', testMatch: 'logs.teardown.ts' },
  ],
});
