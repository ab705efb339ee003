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
  const reviewCount = distribution.reduce((sum, entry) => sum + entry.reviewCount, 0);
  const ratingSum = distribution.reduce((sum, entry) => sum + entry.rating * entry.reviewCount, 0);
  return {
    rating: reviewCount === 0 ? null : Math.round((ratingSum * 10) / reviewCount) / 10,
    reviewCount,
    distribution,
    blockedCount: blockedRatings.length,
  };
}
