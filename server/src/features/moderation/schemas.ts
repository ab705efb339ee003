import { z } from "zod";
import { idSchema, instantSchema } from "../../domain/fields.ts";

export const blockSchema = z
  .object({ id: idSchema, displayName: z.string(), createdAt: instantSchema })
  .meta({ id: "Block" });
export type Block = z.output<typeof blockSchema>;

export const postReportReasonSchema = z
  .enum(["abuse", "falseClaim", "advertising", "personalData", "other"])
  .meta({ id: "PostReportReason" });
export type PostReportReason = z.output<typeof postReportReasonSchema>;
