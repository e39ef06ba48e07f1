import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { MOBILE_DEV_DIRECTORY, MOBILE_DIRECTORY, ROOT_DIRECTORY } from '../../scripts/lib/paths';
import { buildExpoCommand, runCommand } from '../../scripts/lib/processes';

export const PREVIEW_DIRECTORY = join(MOBILE_DEV_DIRECTORY, 'dist');

const SOURCE_HASH_PATH = join(PREVIEW_DIRECTORY, 'source-hash.txt');
const UNBUNDLED_DIRECTORY_NAMES = new Set(['.expo', '__tests__', 'android', 'dist', 'ios', 'node_modules', 'test']);

function listSourceFiles(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const entryPath = join(directory, entry.name);
    if (!entry.isDirectory()) {
      return [entryPath];
    }
    return UNBUNDLED_DIRECTORY_NAMES.has(entry.name) ? [] : listSourceFiles(entryPath);
  });
}

function calculateSourceHash(): string {
  const hash = createHash('sha256');
  for (const filePath of [join(ROOT_DIRECTORY, 'package-lock.json'), ...listSourceFiles(MOBILE_DIRECTORY)]) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Exports the browser preview, unless the last export was made from the same sources. */
export async function exportPreview(): Promise<void> {
  const sourceHash = calculateSourceHash();
  if (existsSync(SOURCE_HASH_PATH) && readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash) {
    return;
  }
  const exportArgs = ['export', '--platform', 'web', '--no-minify', '--max-workers', '2'];
  await runCommand(buildExpoCommand(MOBILE_DEV_DIRECTORY, [...exportArgs, '--output-dir', PREVIEW_DIRECTORY]));
  writeFileSync(SOURCE_HASH_PATH, sourceHash);
}
