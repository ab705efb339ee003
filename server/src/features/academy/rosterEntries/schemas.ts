import { z } from "zod";
import { academyParamsSchema, idSchema } from "../../../domain/fields.ts";

export const rosterEntryParamsSchema = academyParamsSchema.extend({ rosterEntryId: idSchema });
export type RosterEntryKey = z.output<typeof rosterEntryParamsSchema>;

export const rosterStatusSchema = z
  .enum(["active", "paused", "withdrawn"])
  .meta({ id: "RosterStatus" });
