/** The server applies this limit. The app only shows it. */
export const MAX_SCAN_DISTANCE_M = 150;

export interface EntranceCode {
  academyId: string;
  signature: string;
}

const PAYLOAD_PATTERN =
  /^hakwongil-entrance\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\/([\w-]{22})$/;

/** Returns the text of the entrance's QR code. */
export function formatEntranceCode({ academyId, signature }: EntranceCode): string {
  return `hakwongil-entrance/${academyId}/${signature}`;
}

/** Checks the format only. The server verifies the signature. */
export function parseEntranceCode(payload: string): EntranceCode | null {
  const [, academyId, signature] = PAYLOAD_PATTERN.exec(payload) ?? [];
  return academyId && signature ? { academyId, signature } : null;
}
