import { createBlock, createQuestion, createReview } from "../../../dev/factories/posts.ts";
import type { TestApi } from "../../testApi.ts";
import { ADULTS, EVERYONE, USERS, type AuthorizationCases, type Scenario } from "../scenario.ts";

const text = "궁금해요.";
const USERS_EXCEPT_AUTHOR = USERS.filter((name) => name !== "parent");

async function createReviewParams({ academy, parent }: Scenario, api: TestApi) {
  const review = await createReview(api, academy.id, { authorId: parent.id });
  return { postId: review.id };
}

export default {
  listReviews: { allowed: EVERYONE },
  createReview: {
    allowed: ["parent", "otherParent", "removedMember", "otherDirector"],
    createRequest: () => ({ body: { rating: 5, text } }),
  },
  updateReview: {
    allowed: ["parent"],
    async createRequest(scenario, api) {
      await createReviewParams(scenario, api);
      return { body: { rating: 4, text } };
    },
  },
  listQuestions: { allowed: EVERYONE },
  createQuestion: {
    allowed: ADULTS,
    createRequest: () => ({ body: { text } }),
  },
  getThread: {
    allowed: EVERYONE,
    createRequest: async (scenario, api) => ({ params: await createReviewParams(scenario, api) }),
  },
  createReply: {
    allowed: ADULTS,
    async createRequest({ academy }, api) {
      const question = await createQuestion(api, academy.id);
      return { params: { postId: question.id }, body: { text } };
    },
  },
  deletePost: {
    allowed: ["parent"],
    createRequest: async (scenario, api) => ({ params: await createReviewParams(scenario, api) }),
  },
  reportPost: {
    allowed: USERS_EXCEPT_AUTHOR,
    createRequest: async (scenario, api) => ({
      params: await createReviewParams(scenario, api),
      body: { reason: "abuse" },
    }),
  },
  listBlocks: { allowed: USERS },
  blockAuthor: {
    allowed: USERS_EXCEPT_AUTHOR,
    createRequest: async (scenario, api) => ({ body: await createReviewParams(scenario, api) }),
  },
  deleteBlock: {
    allowed: USERS,
    async createRequest({ parent, otherParent }, api) {
      const block = await createBlock(api, parent.id, otherParent.id);
      return { params: { blockId: block.id } };
    },
  },
} satisfies AuthorizationCases;
