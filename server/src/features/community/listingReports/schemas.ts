import { z } from "zod";
import {
  academyParamsSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from "../../../domain/fields.ts";

export const MAX_LISTED_REPORT_COUNT = 20;

const topicSchema = z
  .enum(["closed", "stillOpen", "moved", "phone", "fee", "subject", "other"])
  .meta({ id: "ListingReportTopic" });
export type ListingReportTopic = z.output<typeof topicSchema>;

export const newListingReportSchema = z
  .object({ topic: topicSchema, details: createTextSchema(300, 0) })
  .refine(({ topic, details }) => topic !== "other" || details !== "", { path: ["details"] });
export type NewListingReport = z.output<typeof newListingReportSchema>;

export const listingReportParamsSchema = academyParamsSchema.extend({ listingReportId: idSchema });

export const outcomeSchema = z
  .enum(["corrected", "dismissed"])
  .meta({ id: "ListingReportOutcome" });
export type ListingReportOutcome = z.output<typeof outcomeSchema>;

const listingReportSchema = z
  .object({ id: idSchema, topic: topicSchema, details: z.string(), createdAt: instantSchema })
  .meta({ id: "ListingReport", description: "The owner never learns who reported." });
export type ListingReport = z.output<typeof listingReportSchema>;

export const listingReportListSchema = z.object({
  items: z.array(listingReportSchema).describe(`The ${MAX_LISTED_REPORT_COUNT} oldest.`),
});
