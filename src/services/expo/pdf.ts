import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { Pdf } from "../pdf";

const A4_SIZE_POINTS = { width: 595, height: 842 };

// File systems allow 255 bytes, and a code point takes up to four.
const MAX_FILE_NAME_LENGTH = 60;

function sanitizeFileName(fileName: string): string {
  const safeName = fileName.replace(/[\s\\/:*?"<>|#%[\]^]+/g, " ").replace(/^[. ]+/, "");
  return Array.from(safeName).slice(0, MAX_FILE_NAME_LENGTH).join("").trim();
}

export const expoPdf: Pdf = {
  async share({ html, fileName }) {
    // Without textZoom, Android scales the text by the system font size.
    const { uri } = await printToFileAsync({ html, textZoom: 100, ...A4_SIZE_POINTS });
    // expo-print names the file with a UUID, which the recipient would see.
    const namedFile = new File(Paths.cache, `${sanitizeFileName(fileName)}.pdf`);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, {
      mimeType: "application/pdf",
      UTI: "com.adobe.pdf",
      dialogTitle: fileName,
    });
  },
};
