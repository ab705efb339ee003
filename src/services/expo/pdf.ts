import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { Pdf } from "../pdf";
import { createSharedFile } from "./sharedFile";

const A4_SIZE_POINTS = { width: 595, height: 842 };

export const expoPdf: Pdf = {
  async share({ html, fileName }) {
    // Without textZoom, Android scales the text by the system font size.
    const { uri } = await printToFileAsync({ html, textZoom: 100, ...A4_SIZE_POINTS });
    // expo-print names the file with a UUID, which the recipient would see.
    const namedFile = createSharedFile(fileName, "pdf");
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, {
      mimeType: "application/pdf",
      UTI: "com.adobe.pdf",
      dialogTitle: fileName,
    });
  },
};
