import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { FilePicker } from "../filePicker";

export const expoFilePicker: FilePicker = {
  async pickFile({ mimeTypes, maxSizeBytes }) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    const cachedCopy = new File(asset.uri);
    try {
      const base64 = cachedCopy.size > maxSizeBytes ? null : await cachedCopy.base64();
      return { name: asset.name, base64 };
    } finally {
      // The copy holds personal data, and would outlive a sign-out.
      cachedCopy.delete();
    }
  },
};
