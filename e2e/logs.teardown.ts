import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { LOG_FILE } from './support/environment';

// The look-arounds exclude digits inside an id or a timestamp.
const SECRET_PATTERNS = {
  CPF: /(?<![\w.+-])\d{3}\.?\d{3}\.?\d{3}-?\d{2}(?![\w-])/,
  'test PIN': /(?<![\w.-])271828(?![\w-])/,
  token: /eyJ[\w-]+\.[\w-]+/,
  'card number': /(?<![\w.-])(\d{4} ?){3}\d{4}(?![\w-])/,
};

for (const [secretName, pattern] of Object.entries(SECRET_PATTERNS)) {
  test(`no log line or crash report of the run contains a ${secretName}`, async () => {
    const lines = (await readFile(LOG_FILE, 'utf8')).split('\n');

    expect(lines).toContainEqual(expect.stringContaining('Request finished'));
    expect(lines.filter((line) => pattern.test(line))).toEqual([]);
  });
}
