import { z } from "zod";

export const postReportReasonSchema = z
  .enum(["abuse", "falseClaim", "advertising", "personalData", "other"])
  .meta({ id: "PostReportReason" });
export type PostReportReason = z.output<typeof postReportReasonSchema>;
