import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import {
  assignAcademyOwner,
  closeAccount,
  createAcademyOwner,
} from "../../../../dev/factories/academyOwners.ts";
import { buildNewInquiry, createInquiry } from "../../../../dev/factories/inquiries.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { recreateAccount } from "../../../../test/recreateAccount.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

async function createParties(academyFields = {}) {
  return { parent: await createUser(api), ...(await createAcademyOwner(api, academyFields)) };
}

const addInquiry = ({ parent, academy }, overrides = {}) =>
  createInquiry(api, { academyId: academy.id, fromUserId: parent.id, ...overrides });
const sendInquiry = ({ parent, academy }, overrides = {}) =>
  api.as(parent).post(`/academies/${academy.id}/inquiries`).send(buildNewInquiry(overrides));
const updateInquiry = ({ director, academy }, { id }, changes) =>
  api.as(director).patch(`/academies/${academy.id}/inquiries/${id}`).send(changes);
const getBoard = async ({ director, academy }, query = {}) =>
  (await api.as(director).get(`/academies/${academy.id}/inquiries`).query(query)).body;
const listArchived = async ({ director, academy }, query = {}) =>
  (await api.as(director).get(`/academies/${academy.id}/archived-inquiries`).query(query)).body;
const listSent = async ({ parent }, query = {}) =>
  (await api.as(parent).get("/me/inquiries").query(query)).body;

describe("sendInquiry", () => {
  it("adds the inquiry to the board in stage new", async () => {
    const parties = await createParties();

    await sendInquiry(parties).expect(200);

    expect((await getBoard(parties)).items).toMatchObject([{ ...buildNewInquiry(), stage: "new" }]);
  });

  it.each([
    ["김하늘", "김하늘 님이 상담을 신청했어요."],
    ["하린 어머님", "하린 어머님이 상담을 신청했어요."],
  ])("notifies the director of an inquiry from %s", async (name, expectedBody) => {
    const parties = await createParties();

    await sendInquiry(parties, { name });
    await api.runJobs();

    expect(api.pushSender.listPushes(parties.director.id)).toMatchObject([
      { body: expectedBody, data: { kind: "inquiry" } },
    ]);
  });

  it("stores one inquiry when the request is retried with its idempotency key", async () => {
    const parties = await createParties();
    const key = randomUUID();
    await sendInquiry(parties).set("Idempotency-Key", key);

    await sendInquiry(parties).set("Idempotency-Key", key).expect(200);

    expect((await getBoard(parties)).items).toHaveLength(1);
  });

  it("rejects an academy with no verified owner", async () => {
    const parties = { parent: await createUser(api), academy: await createAcademy(api) };

    const { body } = await sendInquiry(parties);

    expect(body.code).toBe("inquiriesUnavailable");
  });

  it("rejects a closed academy", async () => {
    const { body } = await sendInquiry(await createParties({ status: "closed" }));

    expect(body.code).toBe("inquiriesUnavailable");
  });

  it.each([{ name: " " }, { phone: "0101" }, { childGrade: "middle4" }, { message: "" }])(
    "names the invalid field of %o",
    async (overrides) => {
      const { body } = await sendInquiry(await createParties(), overrides);

      expect(Object.keys(body.fields)).toEqual(Object.keys(overrides));
    },
  );

  it("accepts 2 of 6 concurrent inquiries to one academy", async () => {
    const parties = await createParties();

    const responses = await Promise.all(Array.from({ length: 6 }, () => sendInquiry(parties)));

    expect(responses.map(({ status }) => status).toSorted()).toEqual([
      200, 200, 422, 422, 422, 422,
    ]);
  });

  it("does not count inquiries that are 24 hours old", async () => {
    const parties = await createParties();
    await sendInquiry(parties).expect(200);
    await sendInquiry(parties).expect(200);
    api.clock.advanceTime({ hours: 24 });

    expect((await sendInquiry(parties)).status).toBe(200);
  });

  it("counts the inquiries of a deleted account with the same address", async () => {
    const parties = await createParties();
    await sendInquiry(parties).expect(200);
    await sendInquiry(parties).expect(200);
    const parent = await recreateAccount(api, parties.parent);

    const { body } = await sendInquiry({ ...parties, parent }).set("Accept-Language", "en");

    expect(body.message).toBe(
      "You can send an academy 2 inquiries a day. Wait for its call, or try again in 24 hours.",
    );
  });

  it("rejects the 11th inquiry in 24 hours across academies", async () => {
    const parties = await createParties();
    for (let index = 0; index < 10; index++) {
      await sendInquiry({ ...parties, ...(await createAcademyOwner(api)) }).expect(200);
    }

    const { body } = await sendInquiry(parties);

    expect(body.code).toBe("tooManyInquiries");
  });
});

describe("updateInquiry", () => {
  it.each([
    ["new", "contacted"],
    ["contacted", "enrolled"],
    ["enrolled", "contacted"],
    ["contacted", "new"],
  ])("moves an inquiry from %s to %s", async (initialStage, stage) => {
    const parties = await createParties();
    const inquiry = await addInquiry(parties, { stage: initialStage });

    await updateInquiry(parties, inquiry, { stage });

    expect((await getBoard(parties)).items).toMatchObject([{ stage }]);
  });

  it("changes only the fields in the body", async () => {
    const parties = await createParties();
    const inquiry = await addInquiry(parties, { stage: "contacted", note: "금요일 방문" });

    await updateInquiry(parties, inquiry, { note: "" });

    expect((await getBoard(parties)).items).toMatchObject([{ stage: "contacted", note: "" }]);
  });

  it("moves an archived inquiry from the board to the archive", async () => {
    const parties = await createParties();
    const inquiry = await addInquiry(parties);

    await updateInquiry(parties, inquiry, { isArchived: true });

    expect((await getBoard(parties)).items).toEqual([]);
    expect((await listArchived(parties)).items).toMatchObject([{ id: inquiry.id }]);
  });

  it("restores an archived inquiry to its stage", async () => {
    const parties = await createParties();
    const inquiry = await addInquiry(parties, { stage: "contacted", isArchived: true });

    await updateInquiry(parties, inquiry, { isArchived: false });

    expect((await getBoard(parties)).items).toMatchObject([{ stage: "contacted" }]);
  });

  it("returns 404 for an unknown inquiryId", async () => {
    const response = await updateInquiry(
      await createParties(),
      { id: randomUUID() },
      { stage: "new" },
    );

    expect(response.status).toBe(404);
  });
});

describe("the director's lists", () => {
  it("counts each stage's inquiries on later pages", async () => {
    const parties = await createParties();
    for (const stage of ["new", "new", "new", "enrolled"]) await addInquiry(parties, { stage });

    const { remainingCounts } = await getBoard(parties, { limit: 1 });

    expect(remainingCounts).toEqual({ new: 2, contacted: 0, enrolled: 0 });
  });

  it("pages every stage from its newest inquiry", async () => {
    const parties = await createParties();
    const stages = ["new", "new", "new", "contacted", "enrolled", "enrolled"];
    for (const [index, stage] of stages.entries()) {
      await addInquiry(parties, { stage, name: `${stage} ${index}` });
      api.clock.advanceTime({ minutes: 1 });
    }

    const namesByPage = [];
    let cursor;
    do {
      const page = await getBoard(parties, { limit: 1, cursor });
      namesByPage.push(page.items.map(({ name }) => name));
      cursor = page.nextCursor;
    } while (cursor);

    expect(namesByPage).toEqual([
      ["enrolled 5", "contacted 3", "new 2"],
      ["enrolled 4", "new 1"],
      ["new 0"],
    ]);
  });

  it("pages the archive from the most recently updated", async () => {
    const parties = await createParties();
    const earlier = await addInquiry(parties, { isArchived: true });
    api.clock.advanceTime({ minutes: 1 });
    await addInquiry(parties, { isArchived: true });

    const { nextCursor } = await listArchived(parties, { limit: 1 });

    expect((await listArchived(parties, { cursor: nextCursor })).items).toMatchObject([
      { id: earlier.id },
    ]);
  });

  it("shows a later owner none of an earlier owner's inquiries", async () => {
    const parties = await createParties();
    const { academy } = parties;
    await addInquiry(parties);
    await addInquiry(parties, { isArchived: true });
    const director = await createUser(api, { role: "director" });

    await closeAccount(api, parties.owner);
    await assignAcademyOwner(api, academy.id, director.id);

    expect((await getBoard({ director, academy })).items).toEqual([]);
    expect((await listArchived({ director, academy })).items).toEqual([]);
  });

  it("keeps an inquiry without personal data after its sender deletes their account", async () => {
    const parties = await createParties();
    await addInquiry(parties, { stage: "enrolled", note: "아버님 010-0000-0002" });

    await api.as(parties.parent).delete("/me").expect(204);

    expect((await getBoard(parties)).items).toMatchObject([
      { stage: "enrolled", name: null, phone: null, message: null, note: "" },
    ]);
  });
});

describe("listSentInquiries", () => {
  it("omits the director's note and archive flag", async () => {
    const parties = await createParties();
    const { id, phone, childGrade, message } = await addInquiry(parties, {
      note: "비공개",
      isArchived: true,
    });

    expect((await listSent(parties)).items).toEqual([
      {
        id,
        isAccountClosed: false,
        academyId: parties.academy.id,
        academyName: parties.academy.name,
        phone,
        childGrade,
        message,
        stage: "new",
        createdAt: api.clock.now().toISOString(),
      },
    ]);
  });

  it("omits another parent's inquiries", async () => {
    await addInquiry(await createParties());

    expect((await listSent({ parent: await createUser(api) })).items).toEqual([]);
  });

  it("pages from the newest inquiry", async () => {
    const parties = await createParties();
    const earlier = await addInquiry(parties);
    api.clock.advanceTime({ minutes: 1 });
    await addInquiry(parties);

    const { nextCursor } = await listSent(parties, { limit: 1 });

    expect((await listSent(parties, { cursor: nextCursor })).items).toMatchObject([
      { id: earlier.id },
    ]);
  });
});
