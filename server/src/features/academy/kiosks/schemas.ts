import { z } from "zod";
import { createTextSchema, idSchema, instantSchema } from "../../../domain/fields.ts";
import { attendanceKindSchema } from "../attendance/schemas.ts";

export const newKioskSchema = z.object({
  id: idSchema.optional().describe("A repeated id replaces that kiosk's token."),
  name: createTextSchema(40),
});

export const kioskSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    createdAt: instantSchema,
    lastUsedAt: instantSchema.nullable().describe("The time of the latest check-in."),
  })
  .meta({ id: "Kiosk" });
export type Kiosk = z.output<typeof kioskSchema>;

export const typedNumberSchema = z.object({
  attendanceNumber: z.int().min(0).max(9999).describe("Any four digits."),
});

export const kioskCheckInSchema = z
  .object({
    kind: attendanceKindSchema,
    at: instantSchema,
    isDuplicate: z.boolean().describe("True when an earlier check-in is returned."),
  })
  .meta({ id: "KioskCheckIn" });
export type KioskCheckIn = z.output<typeof kioskCheckInSchema>;
