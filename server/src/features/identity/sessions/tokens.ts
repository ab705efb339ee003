import { createHash, randomBytes } from "node:crypto";

const TOKEN_BYTE_COUNT = 32;

export function hashToken(token: string): Buffer {
  return createHash("sha256").update(token).digest();
}

/** Store only `tokenHash`. */
export function generateToken() {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString("base64url");
  return { token, tokenHash: hashToken(token) };
}
