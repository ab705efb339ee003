import { File, Paths } from "expo-file-system";

// File systems allow 255 bytes, and a code point takes up to four.
const MAX_FILE_NAME_LENGTH = 60;

function sanitizeFileName(fileName: string): string {
  const safeName = fileName.replace(/[\s\\/:*?"<>|#%[\]^]+/g, " ").replace(/^[. ]+/, "");
  return Array.from(safeName).slice(0, MAX_FILE_NAME_LENGTH).join("").trim();
}

/** A file to share, under the name that the recipient sees. */
export function createSharedFile(fileName: string, extension: string): File {
  return new File(Paths.cache, `${sanitizeFileName(fileName)}.${extension}`);
}
