// Metro resolves the import of an asset to its id in the asset registry.

declare module '*.html' {
  const assetId: number;
  export default assetId;
}

declare module '*.onnx' {
  export { default } from '*.html';
}

declare module '*.wasm' {
  export { default } from '*.html';
}
