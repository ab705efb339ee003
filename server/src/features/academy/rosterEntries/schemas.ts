import { z } from "zod";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import { academyParamsSchema, dateSchema, idSchema, phoneSchema } from "../../../domain/fields.ts";

export const rosterEntryParamsSchema = academyParamsSchema.extend({ rosterEntryId: idSchema });
export type RosterEntryKey = AccountScope & { rosterEntryId: string };

export const rosterStatusSchema = z
  .enum(["active", "paused", "withdrawn"])
  .meta({ id: "RosterStatus" });
export type RosterStatus = z.output<typeof rosterStatusSchema>;

export const statusChangeSchema = z
  .object({ status: rosterStatusSchema, fromDate: dateSchema })
  .meta({ id: "RosterStatusChange" });
export type StatusChange = z.output<typeof statusChangeSchema>;

export const contactSchema = z
  .object({
    relation: z.enum(["mother", "father", "guardian", "student"]).meta({ id: "ContactRelation" }),
    phone: phoneSchema,
  })
  .meta({ id: "RosterContact" });
export type Contact = z.output<typeof contactSchema>;

export const attendanceNumberSchema = z
  .int()
  .min(1000)
  .max(9999)
  .describe("The student types it on a kiosk. It is unique in the academy.");
