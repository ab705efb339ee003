import { timingSafeEqual } from "node:crypto";
import { createKeyedHash, type KeyContext } from "../../../keyedHash.ts";

/** 128 bits keep the QR code coarse enough to scan from a distance. */
const SIGNATURE_BYTE_COUNT = 16;

interface SignedFields {
  academyId: string;
  nonce: string;
}

export function signEntranceCode(context: KeyContext, { academyId, nonce }: SignedFields): string {
  const hash = createKeyedHash(context, "entranceCode", `${academyId}:${nonce}`);
  return hash.subarray(0, SIGNATURE_BYTE_COUNT).toString("base64url");
}

export function isSignatureValid(context: KeyContext, fields: SignedFields, signature: string) {
  const expected = Buffer.from(signEntranceCode(context, fields));
  const received = Buffer.from(signature);
  return received.length === expected.length && timingSafeEqual(received, expected);
}
