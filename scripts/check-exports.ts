import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { exportNativeBundles, type NativeExport } from './lib/native-export';
import { MOBILE_DIRECTORY } from './lib/paths';
import { runScript, ScriptError } from './lib/processes';

const ASSETS_DIRECTORY = join(MOBILE_DIRECTORY, 'assets');
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const MAP_ASSET_EXTENSIONS = ['.pmtiles', '.pbf', '.geojson'];

function assertHermesBytecode({ platform, bundlePath }: NativeExport): void {
  if (readFileSync(bundlePath).toString('hex', 0, 8) !== HERMES_MAGIC_HEX) {
    throw new ScriptError(`The ${platform} bundle is not Hermes bytecode.`);
  }
}

function assertProductionSourcesOnly({ platform, bundlePath }: NativeExport): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const appSources = sources.filter((source) => source.includes('apps/mobile/') && !source.includes('node_modules'));
  if (appSources.length === 0) {
    throw new ScriptError(`The ${platform} source map lists no module under apps/mobile/.`);
  }
  const forbiddenSources = appSources.filter((source) => /apps\/mobile\/(dev|test)\/|\/__tests__\//.test(source));
  if (forbiddenSources.length > 0) {
    throw new ScriptError(`The ${platform} bundle contains dev or test modules: ${forbiddenSources.join(', ')}`);
  }
}

/** Expo names each exported asset by the MD5 of its content. */
function assertAssetsIncluded({ platform, assetPaths }: NativeExport, extension: string): void {
  const exportedHashes = new Set(assetPaths.map((assetPath) => basename(assetPath)));
  const expectedPaths = readdirSync(ASSETS_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter((assetPath) =>
    assetPath.endsWith(extension),
  );
  if (expectedPaths.length === 0) {
    throw new ScriptError(`${ASSETS_DIRECTORY} has no ${extension} file.`);
  }
  for (const expectedPath of expectedPaths) {
    const content = readFileSync(join(ASSETS_DIRECTORY, expectedPath));
    if (!exportedHashes.has(createHash('md5').update(content).digest('hex'))) {
      throw new ScriptError(`The ${platform} export lacks assets/${expectedPath}.`);
    }
  }
}

runScript(async () => {
  for (const nativeExport of await exportNativeBundles()) {
    assertHermesBytecode(nativeExport);
    assertProductionSourcesOnly(nativeExport);
    MAP_ASSET_EXTENSIONS.forEach((extension) => assertAssetsIncluded(nativeExport, extension));
    console.log(`${nativeExport.platform}: Hermes bytecode, production modules only, map tiles and glyphs included`);
  }
});
