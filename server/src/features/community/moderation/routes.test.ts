import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import {
  createBlock,
  createQuestion,
  createReply,
  createReview,
} from "../../../../dev/factories/posts.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { dismissPostReports, hidePost, restorePost } from "./operatorService.ts";
import { listModeratedPosts } from "./reportQueries.ts";

const api = setUpTestApi();

/** An academy with a 5-star review and a newer 1-star `review` by `author`. */
async function createReviewedAcademy() {
  const academy = await createAcademy(api);
  const reader = await createUser(api);
  const author = await createUser(api, { displayName: "광고맘" });
  await createReview(api, academy.id);
  api.clock.advanceTime({ minutes: 1 });
  const review = await createReview(api, academy.id, { authorId: author.id, rating: 1 });
  return { academy, reader, author, review, reviewsPath: `/academies/${academy.id}/reviews` };
}

async function getBody(user, path) {
  return (await api.as(user).get(path).expect(200)).body;
}

function reportPost(user, post) {
  return api.as(user).put(`/posts/${post.id}/report`).send({ reason: "advertising" }).expect(204);
}

describe("a block", () => {
  it("removes the author's review from the page and the summary", async () => {
    const { reader, review, reviewsPath } = await createReviewedAcademy();

    await api.as(reader).post("/me/blocks").send({ postId: review.id }).expect(204);

    expect(await getBody(reader, `${reviewsPath}?limit=1`)).toMatchObject({
      items: [{ rating: 5 }],
      nextCursor: null,
      summary: { rating: 5, reviewCount: 1, blockedCount: 1 },
    });
  });

  it("removes the author's questions and replies with their counts", async () => {
    const { academy, reader, author } = await createReviewedAcademy();
    await createQuestion(api, academy.id, { authorId: author.id });
    const question = await createQuestion(api, academy.id);
    await createReply(api, question, { authorId: author.id });

    await createBlock(api, reader.id, author.id);

    expect(await getBody(reader, `/academies/${academy.id}/questions`)).toMatchObject({
      items: [{ id: question.id, replyCount: 0, topReply: null }],
      questionCount: 1,
    });
    expect((await getBody(reader, `/posts/${question.id}`)).items).toEqual([]);
  });

  it("changes nothing for another user", async () => {
    const { reader, author, reviewsPath } = await createReviewedAcademy();

    await createBlock(api, reader.id, author.id);

    expect((await getBody(await createUser(api), reviewsPath)).items).toHaveLength(2);
  });

  it("cannot be deleted by the blocked user", async () => {
    const { reader, author } = await createReviewedAcademy();
    const block = await createBlock(api, reader.id, author.id);

    await api.as(author).delete(`/me/blocks/${block.id}`);

    expect((await getBody(reader, "/me/blocks")).items).toMatchObject([{ displayName: "광고맘" }]);
  });
});

describe("a report", () => {
  it("is listed once when a user repeats it", async () => {
    const { reader, review } = await createReviewedAcademy();

    await reportPost(reader, review);
    await reportPost(reader, review);

    expect(await listModeratedPosts(api.db, "reported")).toMatchObject([
      { postId: review.id, reasons: ["advertising"] },
    ]);
  });

  it("leaves the list when it is dismissed", async () => {
    const { reader, review } = await createReviewedAcademy();
    await reportPost(reader, review);

    await dismissPostReports(api, review.id);

    expect(await listModeratedPosts(api.db, "reported")).toEqual([]);
  });
});

describe("a hidden review", () => {
  it("is omitted from the list", async () => {
    const { reader, review, reviewsPath } = await createReviewedAcademy();

    await hidePost(api, review.id, "광고");

    expect((await getBody(reader, reviewsPath)).items).toMatchObject([{ rating: 5 }]);
  });

  it("is omitted from the academy's rating", async () => {
    const { academy, reader, review } = await createReviewedAcademy();

    await hidePost(api, review.id, "광고");

    expect(await getBody(reader, `/academies/${academy.id}`)).toMatchObject({ rating: 5 });
  });

  it("is subtracted once when its author is also blocked", async () => {
    const { reader, author, review, reviewsPath } = await createReviewedAcademy();
    await createBlock(api, reader.id, author.id);

    await hidePost(api, review.id, "광고");

    expect((await getBody(reader, reviewsPath)).summary.reviewCount).toBe(1);
  });

  it("counts again when it is restored", async () => {
    const { academy, reader, review } = await createReviewedAcademy();
    await hidePost(api, review.id, "광고");

    await restorePost(api, review.id);

    expect(await getBody(reader, `/academies/${academy.id}`)).toMatchObject({ rating: 3 });
  });

  it("cannot be edited by its author", async () => {
    const { academy, author, review } = await createReviewedAcademy();
    await hidePost(api, review.id, "광고");

    const response = await api
      .as(author)
      .put(`/me/reviews/${academy.id}`)
      .send({ rating: 1, text: "다시 올려요." });

    expect(response.status).toBe(422);
  });

  it("cannot be deleted by its author", async () => {
    const { author, review } = await createReviewedAcademy();
    await hidePost(api, review.id, "광고");

    const response = await api.as(author).delete(`/posts/${review.id}`);

    expect(response.status).toBe(404);
  });

  it("cannot be written again by its author", async () => {
    const { author, review, reviewsPath } = await createReviewedAcademy();
    await hidePost(api, review.id, "광고");

    const response = await api
      .as(author)
      .post(reviewsPath)
      .send({ rating: 1, text: "다시 올려요." });

    expect(response.status).toBe(409);
  });

  it("notifies its author and its reporter", async () => {
    const { reader, author, review } = await createReviewedAcademy();
    await reportPost(reader, review);

    await hidePost(api, review.id, "광고");
    await api.runJobs();

    expect([author, reader].map(({ id }) => api.pushSender.listPushes(id).length)).toEqual([1, 1]);
  });
});
