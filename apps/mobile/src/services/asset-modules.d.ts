declare module '*.pmtiles' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.pbf' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.geojson' {
  const assetModule: number;
  export default assetModule;
}
