// String.fromCharCode takes each byte as an argument, and engines limit the argument count.
const CHUNK_LENGTH = 8192;

export function encodeBase64(bytes: Uint8Array): string {
  let binaryText = "";
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH)
    binaryText += String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_LENGTH));
  return btoa(binaryText);
}

export function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}
