import tilesAsset from '@assets/map/brazil.pmtiles';
import regularGlyphsAsset from '@assets/map/glyphs/NotoSans-Regular-0-255.pbf';
import semiBoldGlyphsAsset from '@assets/map/glyphs/NotoSans-SemiBold-0-255.pbf';

export const TILES_ASSET = tilesAsset;

export const GLYPH_FILE_TEMPLATE = '{fontstack}-{range}.pbf';

/** Only the range 0-255 is bundled. A label outside Latin-1 stops its whole tile from rendering on a phone. */
export const GLYPH_ASSETS: Record<string, number> = {
  'NotoSans-Regular-0-255.pbf': regularGlyphsAsset,
  'NotoSans-SemiBold-0-255.pbf': semiBoldGlyphsAsset,
};
