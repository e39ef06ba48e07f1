import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MOBILE_DIRECTORY } from './paths';
import { buildExpoCommand, readCommandOutput } from './processes';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = join(MOBILE_DIRECTORY, 'dist');

type Platform = (typeof PLATFORMS)[number];
type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }> };

export type NativeExport = { platform: Platform; bundlePath: string; assetPaths: string[] };

/** Exports the production entry for Android and iOS, with a source map beside each bundle. */
export async function exportNativeBundles(): Promise<NativeExport[]> {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await readCommandOutput(
    buildExpoCommand(MOBILE_DIRECTORY, ['export', ...platformArgs, '--source-maps', '--output-dir', OUTPUT_DIRECTORY]),
  );

  const { fileMetadata }: ExportMetadata = JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  return PLATFORMS.map((platform) => ({
    platform,
    bundlePath: join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle),
    assetPaths: fileMetadata[platform].assets.map((asset) => asset.path),
  }));
}
