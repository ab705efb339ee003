import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import {
  createBlock,
  createQuestion,
  createReply,
  createReview,
} from "../../../../dev/factories/posts.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { listPushes } from "../../../../test/pushes.ts";
import { recreateAccount } from "../../../../test/recreateAccount.ts";
import { listNotifiedUserIds } from "../../../../test/storedNotifications.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { listModeratedPosts } from "../moderation/reportQueries.ts";
import { POST_THROTTLE } from "./postingRules.ts";

const api = setUpTestApi();

function postQuestion(user, academy, text = "셔틀이 있나요?") {
  return api.as(user).post(`/academies/${academy.id}/questions`).send({ text });
}

function postReply(user, post) {
  return api.as(user).post(`/posts/${post.id}/replies`).send({ text: "네." });
}

async function getThread(post, query = {}) {
  return (await api.guest.get(`/posts/${post.id}`).query(query).expect(200)).body;
}

async function createThread() {
  const { academy, director } = await createAcademyOwner(api);
  const parent = await createUser(api);
  const question = await createQuestion(api, academy.id, { authorId: parent.id });
  return { academy, director, parent, question };
}

it("stores a run of blank lines as one", async () => {
  const academy = await createAcademy(api);

  const { body } = await postQuestion(await createUser(api), academy, "셔틀\n \n\n\n있나요?");

  expect((await getThread(body)).post.text).toBe("셔틀\n\n있나요?");
});

describe("replies", () => {
  it("previews the owner's reply before an earlier one", async () => {
    const { academy, director, question } = await createThread();
    await createReply(api, question);
    api.clock.advanceTime({ minutes: 1 });
    await postReply(director, question);

    const { body } = await api.guest.get(`/academies/${academy.id}/questions`);

    expect(body.items).toMatchObject([{ replyCount: 2, topReply: { isByOwner: true } }]);
  });

  it("returns no badge for the owner of another academy", async () => {
    const { question } = await createThread();

    await postReply((await createAcademyOwner(api)).director, question);

    expect((await getThread(question)).items).toMatchObject([{ isByOwner: false }]);
  });

  it.each([
    ["director", 200],
    ["otherDirector", 403],
    ["parent", 403],
  ])("for the %s's reply to a review, returns %i", async (userName, expectedStatus) => {
    const { academy, director, parent } = await createThread();
    const users = { director, parent, otherDirector: (await createAcademyOwner(api)).director };
    const review = await createReview(api, academy.id);

    expect((await postReply(users[userName], review)).status).toBe(expectedStatus);
  });

  it("rejects a reply to a reply", async () => {
    const { parent, question } = await createThread();

    expect((await postReply(parent, await createReply(api, question))).status).toBe(403);
  });

  it("pages from the oldest reply", async () => {
    const { question } = await createThread();
    await createReply(api, question);
    api.clock.advanceTime({ minutes: 1 });
    const { id } = await createReply(api, question);

    const { nextCursor } = await getThread(question, { limit: 1 });

    expect((await getThread(question, { cursor: nextCursor })).items).toMatchObject([{ id }]);
  });

  it("anonymizes the reply of an owner who deletes their account", async () => {
    const { director, question } = await createThread();
    await postReply(director, question);

    await api.as(director).delete("/me").expect(204);

    const { items } = await getThread(question);
    expect(items).toMatchObject([{ authorName: null, isByOwner: false }]);
  });
});

describe("pushes", () => {
  it("notifies the owner of a question", async () => {
    const { academy, director, parent } = await createThread();

    await postQuestion(parent, academy);

    expect(await listPushes(api, director)).toHaveLength(1);
  });

  it("notifies the question's author of a reply", async () => {
    const { director, parent, question } = await createThread();

    await postReply(director, question);

    expect(await listPushes(api, parent)).toHaveLength(1);
  });

  it("sends none for the recipient's own reply", async () => {
    const { parent, question } = await createThread();

    await postReply(parent, question).expect(200);

    expect(await listPushes(api, parent)).toHaveLength(0);
  });

  it("sends none from an author whom the recipient blocked", async () => {
    const { director, parent, question } = await createThread();
    await createBlock(api, parent.id, director.id);

    await postReply(director, question).expect(200);

    expect(await listPushes(api, parent)).toHaveLength(0);
  });
});

describe("posting rules", () => {
  async function createParentAtPostLimit() {
    const [academy, parent] = [await createAcademy(api), await createUser(api)];
    for (let index = 0; index < POST_THROTTLE.maxUseCount; index++) {
      await postQuestion(parent, academy).expect(200);
    }
    return { academy, parent };
  }

  it("rejects a post past the limit", async () => {
    const { academy, parent } = await createParentAtPostLimit();

    expect((await postQuestion(parent, academy)).status).toBe(429);
  });

  it("accepts a post again when the limit's window ends", async () => {
    const { academy, parent } = await createParentAtPostLimit();

    api.clock.advanceTime(POST_THROTTLE.window);

    expect((await postQuestion(parent, academy)).status).toBe(200);
  });

  it("states the limit to a new account with the same address", async () => {
    const { academy, parent } = await createParentAtPostLimit();

    const { body } = await postQuestion(await recreateAccount(api, parent), academy).set(
      "Accept-Language",
      "en",
    );

    expect(body.message).toBe("You can post 15 times an hour. Try again in 1 hour.");
  });

  it.each(["아 씨1발 별로", "What the FUCK", "개씨발 학원", "씨.\u200b발"])(
    "rejects the text %j",
    async (text) => {
      const { body } = await postQuestion(await createUser(api), await createAcademy(api), text);

      expect(body.code).toBe("abusiveText");
    },
  );

  it.each([
    "시발점 교재를 쓰나요?",
    "수시발표 뒤에도 3시발 셔틀이 있나요?",
    "감염병신고 절차가 빨라요",
    "ㅂㅅ초등학교 근처인가요?",
    "글씨발달에 좋아요",
    "시 발표회가 있나요?",
    "셔틀 시발역이 스쿨존나오기 전인가요?",
  ])("publishes the text %j without a report", async (text) => {
    await postQuestion(await createUser(api), await createAcademy(api), text).expect(200);

    expect(await listModeratedPosts(api.db, "reported")).toEqual([]);
  });

  it.each([
    "원장 ㅂㅅ 같음",
    "씨 발 학원",
    "원장 개 새 끼",
    "병신년생 반이 있나요?",
    "씨발아 실험을 하나요?",
  ])("publishes and reports the text %j", async (text) => {
    await postQuestion(await createUser(api), await createAcademy(api), text).expect(200);

    expect(await listModeratedPosts(api.db, "reported")).toMatchObject([
      { text, reasons: ["wordFilter"] },
    ]);
  });
});

describe("a reply in a thread with several authors", () => {
  async function createAnsweredThread() {
    const { academy, director } = await createAcademyOwner(api);
    const [asker, otherParent] = [await createUser(api), await createUser(api)];
    const question = await createQuestion(api, academy.id, { authorId: asker.id });
    for (const { id: authorId } of [director, director, otherParent]) {
      await createReply(api, question, { authorId });
    }
    return { question, asker, director, otherParent };
  }

  it("notifies each other author once", async () => {
    const { question, asker, director, otherParent } = await createAnsweredThread();

    await postReply(asker, question).expect(200);

    expect(await listNotifiedUserIds(api, "reply")).toEqual(
      [director.id, otherParent.id].toSorted(),
    );
  });

  it("skips an author who blocked the replier", async () => {
    const { question, asker, director, otherParent } = await createAnsweredThread();
    await createBlock(api, otherParent.id, asker.id);

    await postReply(asker, question).expect(200);

    expect(await listNotifiedUserIds(api, "reply")).toEqual([director.id]);
  });
});
