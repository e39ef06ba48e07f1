import { Directory, File, Paths } from 'expo-file-system';

import { openBundledFile } from './bundled-file';
import { GLYPH_ASSETS, GLYPH_FILE_TEMPLATE, TILES_ASSET } from '../map/map-assets';
import type { MapService } from '../map/map-service';
import { NativeMapView } from './map-view';

/** MapLibre finds glyphs by file name, and bundled assets are named by hash, so they are copied to a directory. */
async function copyGlyphs(): Promise<Directory> {
  const directory = new Directory(Paths.cache, 'map-glyphs');
  directory.create({ idempotent: true });
  for (const [fileName, assetModule] of Object.entries(GLYPH_ASSETS)) {
    const glyphFile = await openBundledFile(assetModule);
    await glyphFile.copy(new File(directory, fileName), { overwrite: true });
  }
  return directory;
}

export const map: MapService = {
  MapView: NativeMapView,

  async loadAssets() {
    const [tilesFile, glyphDirectory] = await Promise.all([openBundledFile(TILES_ASSET), copyGlyphs()]);
    return {
      // `pmtiles://asset://` crashes on Android (maplibre-native issue 4360), so the URL names a plain file.
      tilesUrl: `pmtiles://${tilesFile.uri}`,
      // A directory's URI ends with a slash. Paths.join would percent-encode the template's braces.
      glyphsUrl: `${glyphDirectory.uri}${GLYPH_FILE_TEMPLATE}`,
    };
  },
};
