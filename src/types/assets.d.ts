declare module "*.otf" {
  const assetId: number;
  export default assetId;
}

declare module "*.ttf" {
  const assetId: number;
  export default assetId;
}

declare module "*.wav" {
  const assetId: number;
  export default assetId;
}
