import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createReview } from "../../../../dev/factories/posts.ts";
import { createRosterFamily } from "../../../../dev/factories/roster.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { getAcademy } from "../../../../test/directory.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

function postReview(user, academy, rating = 5) {
  return api.as(user).post(`/academies/${academy.id}/reviews`).send({ rating, text: "좋아요." });
}

async function listReviews(academy, query = {}) {
  return (await api.guest.get(`/academies/${academy.id}/reviews`).query(query).expect(200)).body;
}

async function createOwnReview() {
  const [academy, parent] = [await createAcademy(api), await createUser(api)];
  return { academy, parent, review: await createReview(api, academy.id, { authorId: parent.id }) };
}

describe("listReviews", () => {
  it("summarizes every review, not only the page", async () => {
    const academy = await createAcademy(api);
    for (const rating of [5, 5, 1]) await createReview(api, academy.id, { rating });

    const { summary } = await listReviews(academy, { limit: 1 });

    expect(summary).toMatchObject({ rating: 3.7, reviewCount: 3 });
    expect(summary.distribution.map((entry) => entry.reviewCount)).toEqual([2, 0, 0, 0, 1]);
  });

  it("has no rating before the first review", async () => {
    const { summary } = await listReviews(await createAcademy(api));

    expect(summary).toMatchObject({ rating: null, reviewCount: 0 });
  });

  it("pages through reviews of the same instant without a gap", async () => {
    const academy = await createAcademy(api);
    for (const rating of [1, 2, 3]) await createReview(api, academy.id, { rating });

    const firstPage = await listReviews(academy, { limit: 2 });
    const secondPage = await listReviews(academy, { cursor: firstPage.nextCursor });

    const ratings = [...firstPage.items, ...secondPage.items].map((review) => review.rating);
    expect(ratings.toSorted((left, right) => left - right)).toEqual([1, 2, 3]);
  });

  it("marks a review only at the academy that has the author's child on its roster", async () => {
    const { academy, parent } = await createRosterFamily(api);
    const otherAcademy = await createAcademy(api);
    await postReview(parent, academy);
    await postReview(parent, otherAcademy);

    expect((await listReviews(academy)).items).toMatchObject([{ hasChildOnRoster: true }]);
    expect((await listReviews(otherAcademy)).items).toMatchObject([{ hasChildOnRoster: false }]);
  });
});

describe("createReview", () => {
  it("stores one of two concurrent reviews by the same parent", async () => {
    const [academy, parent] = [await createAcademy(api), await createUser(api)];

    const responses = await Promise.all([postReview(parent, academy), postReview(parent, academy)]);

    expect(new Set(responses.map((response) => response.status))).toEqual(new Set([200, 409]));
  });

  it("rejects a closed academy", async () => {
    const academy = await createAcademy(api, { status: "closed" });

    expect((await postReview(await createUser(api), academy)).status).toBe(422);
  });

  it("pushes to the owner", async () => {
    const { academy, director } = await createAcademyOwner(api);

    await postReview(await createUser(api), academy);
    await api.runJobs();

    expect(api.pushSender.listPushes(director.id)).toHaveLength(1);
  });
});

describe("the academy's rating", () => {
  it("counts every one of several concurrent reviews", async () => {
    const academy = await createAcademy(api);
    const parents = await Promise.all(Array.from({ length: 8 }, () => createUser(api)));

    await Promise.all(parents.map((parent) => postReview(parent, academy, 4).expect(200)));

    expect(await getAcademy(api, academy)).toMatchObject({ rating: 4, reviewCount: 8 });
  });

  it("orders a search by rating", async () => {
    const parent = await createUser(api);
    await postReview(parent, await createAcademy(api, { name: "가학원" }), 2);
    await postReview(parent, await createAcademy(api, { name: "나학원" }), 5);

    const { body } = await api.guest.get("/academies").query({ sort: "rating" });

    expect(body.items.map((academy) => academy.name)).toEqual(["나학원", "가학원"]);
  });

  it("follows an edit", async () => {
    const { academy, parent } = await createOwnReview();

    await api.as(parent).put(`/me/reviews/${academy.id}`).send({ rating: 2, text: "아쉬워요." });

    expect(await getAcademy(api, academy)).toMatchObject({ rating: 2, reviewCount: 1 });
  });

  it("drops a deleted review", async () => {
    const { academy, parent, review } = await createOwnReview();

    await api.as(parent).delete(`/posts/${review.id}`).expect(204);

    expect(await getAcademy(api, academy)).toMatchObject({ rating: null, reviewCount: 0 });
  });
});

describe("account deletion", () => {
  it("keeps the review without an author by default", async () => {
    const { academy, parent } = await createOwnReview();

    await api.as(parent).delete("/me").expect(204);

    expect(await listReviews(academy)).toMatchObject({
      items: [{ authorName: null, isOwn: false }],
      summary: { reviewCount: 1 },
    });
  });

  it("removes the review and its rating when posts is delete", async () => {
    const { academy, parent } = await createOwnReview();

    await api.as(parent).delete("/me").query({ posts: "delete" }).expect(204);

    expect((await listReviews(academy)).items).toEqual([]);
    expect(await getAcademy(api, academy)).toMatchObject({ rating: null, reviewCount: 0 });
  });
});
