import { getDocumentAsync } from "expo-document-picker";
import type { FilePicker } from "../../src/services/filePicker";

/** expo-file-system has no browser version, but the browser's picker returns a data URL. */
export const browserFilePicker: FilePicker = {
  async pickFile({ mimeTypes, maxSizeBytes }) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, base64: true });
    if (!assets?.[0]) return null;
    const { name, size = 0, base64 = "" } = assets[0];
    return { name, base64: size > maxSizeBytes ? null : base64.replace(/^data:.*,/, "") };
  },
};
