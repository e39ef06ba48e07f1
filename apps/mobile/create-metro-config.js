const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const MAP_ASSET_EXTENSIONS = ['pmtiles', 'pbf', 'geojson'];

/** Builds the Metro configuration shared by the production project and the dev project. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push(...MAP_ASSET_EXTENSIONS);
  return withNativeWind(config, {
    input: require.resolve('./global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
