// Metro resolves the import of an asset to its id in the asset registry.

declare module '*.html' {
  const assetId: number;
  export default assetId;
}

declare module '*.onnx' {
  const assetId: number;
  export default assetId;
}

declare module '*.wasm' {
  const assetId: number;
  export default assetId;
}
