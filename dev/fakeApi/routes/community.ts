import type { RequestBody } from "../../../src/api/types";
import type { FakeHandlers } from "../types";

const EMPTY_PAGE = { items: [], nextCursor: null };
const EMPTY_SUMMARY = { rating: null, reviewCount: 0, distribution: [], blockedCount: 0 };

export function createCommunityRoutes() {
  const savedReviews: RequestBody<"createReview">[] = [];

  const handlers: FakeHandlers = {
    listReviews: () => ({ ...EMPTY_PAGE, summary: EMPTY_SUMMARY, ownReview: null }),
    listQuestions: () => ({ ...EMPTY_PAGE, questionCount: 0 }),
    createReview({ body }) {
      savedReviews.push(body);
      return { id: `review-${savedReviews.length}` };
    },
    updateReview: ({ body }) => savedReviews.push(body),
  };
  return { savedReviews, handlers };
}
