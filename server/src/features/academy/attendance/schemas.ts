import { z } from "zod";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import {
  academyParamsSchema,
  idSchema,
  instantSchema,
  timeSchema,
} from "../../../domain/fields.ts";
import { dateParamsSchema } from "../classes/schemas.ts";
import { pointSchema } from "../entrance/schemas.ts";

export const attendanceKindSchema = z.enum(["in", "out"]).meta({ id: "AttendanceKind" });
export type AttendanceKind = z.output<typeof attendanceKindSchema>;

export const attendanceEventSchema = z
  .object({
    id: z.uuid(),
    kind: attendanceKindSchema,
    at: instantSchema,
    source: z.enum(["scan", "kiosk", "member", "rollCall"]),
    distanceM: z.int().nullable().describe("Null unless source is scan."),
    isCorrected: z.boolean(),
  })
  .meta({ id: "AttendanceEvent" });
export type AttendanceEvent = z.output<typeof attendanceEventSchema>;

export const scanSchema = pointSchema.extend({
  academyId: idSchema,
  signature: z.string().max(128),
  accuracyM: z.number().min(0).nullable().optional(),
  isMocked: z.boolean().optional(),
});
export type Scan = z.output<typeof scanSchema>;

export const scanResultSchema = z
  .object({
    event: attendanceEventSchema,
    academyName: z.string(),
    isDuplicate: z.boolean().describe("The scan was ignored, and event is the earlier one."),
    isCorrectable: z.boolean(),
  })
  .meta({ id: "ScanResult" });
export type ScanResult = z.output<typeof scanResultSchema>;

export const eventInputSchema = z.object({ kind: attendanceKindSchema, time: timeSchema });
export type EventInput = z.output<typeof eventInputSchema>;

export const bookEntryParamsSchema = dateParamsSchema.extend({ rosterEntryId: idSchema });
export type BookEntryKey = AccountScope & { date: string; rosterEntryId: string };

export const eventParamsSchema = academyParamsSchema.extend({ eventId: idSchema });
export type EventKey = AccountScope & { eventId: string };
