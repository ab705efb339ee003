import { z } from "zod";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import { academyParamsSchema, idSchema } from "../../../domain/fields.ts";

export const rosterEntryParamsSchema = academyParamsSchema.extend({ rosterEntryId: idSchema });
export type RosterEntryKey = AccountScope & { rosterEntryId: string };

export const rosterStatusSchema = z
  .enum(["active", "paused", "withdrawn"])
  .meta({ id: "RosterStatus" });
