import { z } from "zod";

const MAX_AMOUNT_KRW = 99_999_999;

/** A lower fee is a mistake of unit: 30 typed for 30만, or 300 for 300,000. */
const MIN_FEE_KRW = 1000;

const PHONE_PATTERNS = {
  mobile: /010\d{8}|01[16-9]\d{7,8}/,
  landline: /0(2|3[1-3]|4[1-4]|5[1-5]|6[1-4])\d{7,8}/,
  internet: /070\d{8}/,
  tollFree: /080\d{7,8}/,
  forwarding: /050\d{8,9}/,
  nationwide: /1[568]\d{6}/,
};

const MAX_INSTANT_LENGTH = "YYYY-MM-DDTHH:MM:SS.123456789Z".length;

/** PostgreSQL returns UUIDs in lower case, and access policies compare them as strings. */
export const idSchema = z.uuid().toLowerCase();

export const amountSchema = z.int().min(0).max(MAX_AMOUNT_KRW);

export const feeSchema = z.int().min(MIN_FEE_KRW).max(MAX_AMOUNT_KRW).meta({ id: "Fee" });

export const feeOrZeroSchema = z.union([z.literal(0), feeSchema]);

export const monthSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/);

const isSupportedYear = (isoText: string) => isoText >= "1900" && isoText < "2100";

export const dateSchema = z.iso.date().refine(isSupportedYear);

export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** PostgreSQL refuses the year 0000 and a very long fraction of a second, which ISO 8601 allows. */
export const instantSchema = z.iso
  .datetime()
  .refine((instant) => isSupportedYear(instant) && instant.length <= MAX_INSTANT_LENGTH);

const phonePattern = Object.values(PHONE_PATTERNS)
  .map((pattern) => pattern.source)
  .join("|");

/** A Korean phone number as digits only. */
export const phoneSchema = z
  .string()
  .regex(new RegExp(`^(${phonePattern})$`))
  .meta({ id: "Phone" });

export const latitudeSchema = z.number().min(-90).max(90);

export const longitudeSchema = z.number().min(-180).max(180);

/** Anything but spaces, controls, lone marks, zero-width characters, fillers and blank Braille. */
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

/**
 * Trimmed NFC text. Refuses text that only looks empty, and NUL and lone surrogates, which
 * PostgreSQL cannot store.
 */
export function createTextSchema(maxLength: number, minLength = 1) {
  return z
    .string()
    .trim()
    .normalize("NFC")
    .min(minLength)
    .max(maxLength)
    .refine((text) => text === "" || VISIBLE_CHARACTER_PATTERN.test(text))
    .refine((text) => !text.includes("\0") && text.isWellFormed());
}

export function hasUniqueItems(items: unknown[]): boolean {
  return new Set(items).size === items.length;
}

export const academyParamsSchema = z.object({ academyId: idSchema });

export const childParamsSchema = z.object({ childId: idSchema });
