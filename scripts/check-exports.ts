import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { MOBILE_DIRECTORY } from './lib/paths';
import { buildExpoCommand, runCommand, runScript, ScriptError } from './lib/processes';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = join(MOBILE_DIRECTORY, 'dist');
const ASSETS_DIRECTORY = join(MOBILE_DIRECTORY, 'assets');
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const MAP_ASSET_EXTENSIONS = ['.pmtiles', '.pbf', '.geojson'];
const NON_PRODUCTION_SOURCE = /^\/(apps\/mobile\/)?(dev|test)\/|^(?!.*node_modules).*\/__tests__\//;

type Platform = (typeof PLATFORMS)[number];
type PlatformExport = { bundle: string; assets: { path: string }[] };

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function assertHermesBytecode(platform: Platform, bundle: Buffer): void {
  if (!bundle.toString('hex', 0, 8).startsWith(HERMES_MAGIC_HEX)) {
    throw new ScriptError(`The ${platform} bundle is not Hermes bytecode.`);
  }
}

function assertProductionSourcesOnly(platform: Platform, { bundle }: PlatformExport): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.some((source) => /^\/(apps\/mobile\/)?src\//.test(source))) {
    throw new ScriptError(`The ${platform} source map lists no module of src/, so its paths cannot be checked.`);
  }
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new ScriptError(`The ${platform} bundle contains dev or test modules: ${forbiddenSources.join(', ')}`);
  }
}

/** Expo names each exported asset by the MD5 of its content. */
function assertMapAssetsIncluded(platform: Platform, { assets }: PlatformExport): void {
  const exportedHashes = new Set(assets.map((asset) => basename(asset.path)));
  const assetPaths = readdirSync(ASSETS_DIRECTORY, { recursive: true, encoding: 'utf8' });
  for (const extension of MAP_ASSET_EXTENSIONS) {
    const mapAssetPaths = assetPaths.filter((assetPath) => assetPath.endsWith(extension));
    if (mapAssetPaths.length === 0) {
      throw new ScriptError(`${ASSETS_DIRECTORY} has no ${extension} file.`);
    }
    for (const assetPath of mapAssetPaths) {
      const content = readFileSync(join(ASSETS_DIRECTORY, assetPath));
      if (!exportedHashes.has(createHash('md5').update(content).digest('hex'))) {
        throw new ScriptError(`The ${platform} export lacks assets/${assetPath}.`);
      }
    }
  }
}

runScript(async () => {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runCommand(
    buildExpoCommand(MOBILE_DIRECTORY, ['export', ...platformArgs, '--source-maps', '--output-dir', OUTPUT_DIRECTORY]),
  );

  const { fileMetadata } = readJson<{ fileMetadata: Record<Platform, PlatformExport> }>('metadata.json');
  for (const platform of PLATFORMS) {
    const platformExport = fileMetadata[platform];
    const bundle = readFileSync(join(OUTPUT_DIRECTORY, platformExport.bundle));
    assertHermesBytecode(platform, bundle);
    assertProductionSourcesOnly(platform, platformExport);
    assertMapAssetsIncluded(platform, platformExport);
    console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB of Hermes bytecode, production modules only`);
  }
});
