import { sumBy } from "../../../collections.ts";
import { RATINGS } from "../../academy/postCounts/queries.ts";
import type { RatingSummary } from "./schemas.ts";

/**
 * @param ratingCounts The number of reviews with each rating, from 1 to 5.
 * @param blockedRatings The rating of each counted review to exclude.
 */
export function summarizeRatings(ratingCounts: number[], blockedRatings: number[]): RatingSummary {
  const distribution = RATINGS.toReversed().map((rating) => {
    const blockedCount = blockedRatings.filter((value) => value === rating).length;
    return { rating, reviewCount: (ratingCounts[rating - 1] ?? 0) - blockedCount };
  });
  const reviewCount = sumBy(distribution, (entry) => entry.reviewCount);
  const ratingSum = sumBy(distribution, (entry) => entry.rating * entry.reviewCount);
  return {
    rating: reviewCount === 0 ? null : Math.round((ratingSum * 10) / reviewCount) / 10,
    reviewCount,
    distribution,
    blockedCount: blockedRatings.length,
  };
}
