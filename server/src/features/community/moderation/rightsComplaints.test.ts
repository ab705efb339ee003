import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createReview } from "../../../../dev/factories/posts.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { listPushBodies } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { hidePost, keepPostHidden, restorePost } from "./operatorService.ts";
import { listPostsDueSoon } from "./rightsComplaints.ts";

const api = setUpTestApi();

async function createHiddenReview(reason, options) {
  const review = await createReview(api, (await createAcademy(api)).id);
  const reporter = await createUser(api);
  await api.as(reporter).put(`/posts/${review.id}/report`).send({ reason }).expect(204);
  await hidePost(api, review.id, "명예훼손", options);
  return { review, reporter };
}

function listDuePostsAfter(days) {
  api.clock.advanceTime({ days });
  return listPostsDueSoon(api.db, api.clock.now());
}

it.each([
  { reason: "falseClaim", days: 22, expectedCount: 0 },
  { reason: "falseClaim", days: 23, expectedCount: 1 },
  { reason: "personalData", days: 40, expectedCount: 1 },
  { reason: "advertising", days: 23, expectedCount: 0 },
])(
  "lists $expectedCount due posts $days days after hiding for $reason",
  async ({ reason, days, expectedCount }) => {
    await createHiddenReview(reason);

    expect(await listDuePostsAfter(days)).toHaveLength(expectedCount);
  },
);

it("lists a post that the operator marked as a rights complaint", async () => {
  await createHiddenReview("other", { isRightsComplaint: true });

  expect(await listDuePostsAfter(23)).toHaveLength(1);
});

describe.each([
  ["keepPostHidden", keepPostHidden, "계속 가리기로"],
  ["restorePost", restorePost, "다시 공개"],
])("%s", (_name, decide, expectedText) => {
  it("removes the post from the due list", async () => {
    const { review } = await createHiddenReview("falseClaim");

    await decide(api, review.id, "사실 확인");

    expect(await listDuePostsAfter(23)).toEqual([]);
  });

  it("notifies both parties", async () => {
    const { review, reporter } = await createHiddenReview("falseClaim");

    await decide(api, review.id, "사실 확인");

    for (const id of [review.authorId, reporter.id]) {
      expect(await listPushBodies(api, { id })).toContainEqual(
        expect.stringContaining(expectedText),
      );
    }
  });
});
