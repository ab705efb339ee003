import { randomInt } from "node:crypto";
import { add, type Duration } from "date-fns";
import { z } from "zod";
import type { Context } from "../../../dependencies.ts";
import { createTextSchema, instantSchema } from "../../../domain/fields.ts";
import { consumeThrottle, type Throttle } from "../throttles/service.ts";
import { createKeyedHash, type KeyContext } from "../../../keyedHash.ts";

/** Crockford's Base32, which omits I, L, O and U. Two groups of five give 50 bits. */
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const GROUP_LENGTH = 5;

/** Guests share the limit of their address: it gives a class of 40 on one Wi-Fi three attempts each. */
export const CODE_ENTRY_THROTTLE: Throttle = {
  name: "codeEntry",
  maxUseCount: 120,
  window: { minutes: 10 },
};

export const codeBodySchema = z.object({
  code: createTextSchema(40).describe("Case, spaces and hyphens are ignored."),
});

export const issuedCodeSchema = z
  .object({ code: z.string(), expiresAt: instantSchema })
  .meta({ id: "IssuedCode" });

function generateGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");
}

function normalizeCode(text: string): string {
  return text
    .normalize("NFKC")
    .toUpperCase()
    .replaceAll(/[\s\p{Dash}]/gu, "")
    .replaceAll("O", "0")
    .replaceAll(/[IL]/g, "1");
}

/** Returns the stored form of a code, however it was typed. */
export function hashCode(context: KeyContext, code: string): Buffer {
  return createKeyedHash(context, "singleUseCode", normalizeCode(code));
}

/**
 * Store only `codeHash`. The route that returns `code` needs `isTransactional: false`, because
 * the response of an idempotent write is stored.
 */
export function generateCode(context: Pick<Context, "settings" | "clock">, lifetime: Duration) {
  const code = `${generateGroup()}-${generateGroup()}`;
  const expiresAt = add(context.clock.now(), lifetime).toISOString();
  return { code, codeHash: hashCode(context, code), expiresAt };
}

/** Counts one attempt by `subject`: a userId, or the client address of a guest. */
export function throttleCodeEntry(context: Context, subject: string): Promise<void> {
  return consumeThrottle(context, CODE_ENTRY_THROTTLE, subject);
}
