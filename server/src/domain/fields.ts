import { z } from "zod";

export const MAX_AMOUNT_KRW = 99_999_999;

/** PostgreSQL returns UUIDs in lower case, and access policies compare them as strings. */
export const idSchema = z.uuid().toLowerCase();

export const amountSchema = z.int().min(0).max(MAX_AMOUNT_KRW);

export const monthSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/);

export const dateSchema = z.iso.date().refine((date) => date >= "1900" && date < "2100");

export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const instantSchema = z.iso.datetime();

/** A Korean phone number as digits only. */
export const phoneSchema = z.string().regex(/^(0\d{8,11}|1\d{7})$/);

export const latitudeSchema = z.number().min(-90).max(90);

export const longitudeSchema = z.number().min(-180).max(180);

/** Trimmed NFC text. Refuses NUL and lone surrogates, which PostgreSQL cannot store. */
export function createTextSchema(maxLength: number, minLength = 1) {
  return z
    .string()
    .trim()
    .normalize("NFC")
    .min(minLength)
    .max(maxLength)
    .refine((text) => !text.includes("\0") && text.isWellFormed());
}

export const academyParamsSchema = z.object({ academyId: idSchema });

export const childParamsSchema = z.object({ childId: idSchema });
