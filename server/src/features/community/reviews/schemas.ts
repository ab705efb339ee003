import { z } from "zod";
import { createPageSchema } from "../../../http/pagination.ts";
import { postBodySchema, ratingSchema, threadPreviewSchema } from "../posts/schemas.ts";

export const reviewBodySchema = postBodySchema.extend({ rating: ratingSchema });
export type ReviewBody = z.output<typeof reviewBodySchema>;

const ratingSummarySchema = z
  .object({
    rating: z.number().nullable(),
    reviewCount: z.int(),
    distribution: z
      .array(z.object({ rating: ratingSchema, reviewCount: z.int() }))
      .describe("From 5 down to 1."),
    blockedCount: z.int().describe("Reviews by blocked authors, which the other fields exclude."),
  })
  .meta({ id: "RatingSummary" });
export type RatingSummary = z.output<typeof ratingSummarySchema>;

export const reviewPageSchema = createPageSchema(threadPreviewSchema)
  .extend({
    summary: ratingSummarySchema,
    ownReview: z
      .object({ rating: ratingSchema, text: z.string(), isHidden: z.boolean() })
      .nullable(),
  })
  .meta({ id: "ReviewPage" });
export type ReviewPage = z.output<typeof reviewPageSchema>;
