// Metro resolves an image import to a numeric asset identifier.
declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}
