import { addProtocol } from 'maplibre-gl';
import { FileSource, PMTiles, Protocol } from 'pmtiles';

import { GLYPH_ASSETS, GLYPH_FILE_TEMPLATE, TILES_ASSET } from '@/services/map/map-assets';
import type { MapService } from '@/services/map/map-service';

import { BrowserMapView } from './map-view';
import { fetchAsset } from './fetch-asset';

const TILES_FILE_NAME = 'brazil.pmtiles';

/** Metro's asset server ignores range requests, so the archive is read whole. */
async function registerTilesProtocol(): Promise<void> {
  const response = await fetchAsset(TILES_ASSET);
  const protocol = new Protocol();
  protocol.add(new PMTiles(new FileSource(new File([await response.blob()], TILES_FILE_NAME))));
  addProtocol('pmtiles', protocol.tile);
}

async function registerGlyphsProtocol(): Promise<void> {
  const glyphsByUrl = new Map<string, Blob>();
  for (const [fileName, assetModule] of Object.entries(GLYPH_ASSETS)) {
    const response = await fetchAsset(assetModule);
    glyphsByUrl.set(`glyphs://${fileName}`, await response.blob());
  }
  addProtocol('glyphs', async ({ url }) => {
    const glyphs = glyphsByUrl.get(url);
    if (!glyphs) throw new Error(`url=${url} is not a bundled glyph range`);
    return { data: await glyphs.arrayBuffer() };
  });
}

export const map: MapService = {
  MapView: BrowserMapView,

  async loadAssets() {
    await Promise.all([registerTilesProtocol(), registerGlyphsProtocol()]);
    return { tilesUrl: `pmtiles://${TILES_FILE_NAME}`, glyphsUrl: `glyphs://${GLYPH_FILE_TEMPLATE}` };
  },
};
