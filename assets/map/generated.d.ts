// The types of generated.js, which scripts/map/prepareMapAssets.ts writes when Metro starts.

export const mapPageHtml: string;

/** Null when MAP_TILES_PATH was not set. */
export const tileArchiveAssetId: number | null;
