import axios from "axios";
import type { TileArchive } from "../../src/services/mapHost";

/** Downloads the whole archive once, because Metro and the dev server ignore Range headers. */
export function createDownloadedArchive(url: string, attribution: string): TileArchive {
  let download: Promise<{ data: ArrayBuffer }> | undefined;
  return {
    attribution,
    async readBytes(offset, length) {
      download ??= axios.get<ArrayBuffer>(url, { responseType: "arraybuffer" });
      try {
        return new Uint8Array((await download).data.slice(offset, offset + length));
      } catch (error) {
        download = undefined;
        throw error;
      }
    },
  };
}
