import { Asset } from "expo-asset";
import { File, FileMode } from "expo-file-system";
import { STREET_ATTRIBUTION, type TileArchive } from "../mapHost";

export function createTileArchive(assetId: number): TileArchive {
  return {
    attribution: STREET_ATTRIBUTION,
    async readBytes(offset, length) {
      // Android copies the asset out of the APK on the first call; later calls resolve at once.
      const { localUri } = await Asset.fromModule(assetId).downloadAsync();
      if (localUri === null) throw new Error(`Tile archive asset ${assetId} has no localUri`);

      // The default mode also requests write access, which iOS denies inside the app bundle.
      const handle = new File(localUri).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}
