import { z } from "zod";
import { idSchema, instantSchema } from "../../../domain/fields.ts";

export const blockSchema = z
  .object({ id: idSchema, displayName: z.string(), createdAt: instantSchema })
  .meta({ id: "Block" });
export type Block = z.output<typeof blockSchema>;
