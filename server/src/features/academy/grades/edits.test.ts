import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { getAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { buildAssessmentInput, createAssessment } from "../../../../dev/factories/inbox.ts";
import { createRosterEntry, createRosterFamily } from "../../../../dev/factories/roster.ts";
import { runDuringTransaction } from "../../../../test/runDuringTransaction.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { lockAssessment } from "./assessmentQueries.ts";
import { editAssessment } from "./service.ts";

const api = setUpTestApi();

async function setUpAssessment() {
  const family = await createRosterFamily(api);
  const classmate = await createRosterEntry(api, family.academy.id);
  const first = { rosterEntryId: family.rosterEntry.id, score: 80, comment: "꾸준해요" };
  const second = { rosterEntryId: classmate.id, score: 40, comment: "" };
  const { id } = await createAssessment(api, family, { grades: [first, second] });
  const client = api.as(family.director);
  const listUrl = `/academies/${family.academy.id}/assessments`;
  return {
    first,
    second,
    key: { ...(await getAcademyOwner(api, family.academy.id)), assessmentId: id },
    sendChanges: (changes) => client.patch(`${listUrl}/${id}`).send(changes),
    getAssessment: async () => (await client.get(listUrl)).body.items[0],
  };
}

describe("updateAssessment", () => {
  it("keeps the grades and grade fields that the body omits", async () => {
    const { first, second, sendChanges, getAssessment } = await setUpAssessment();

    await sendChanges({ grades: [{ rosterEntryId: first.rosterEntryId, score: 95 }] });

    expect(new Set((await getAssessment()).grades)).toEqual(
      new Set([{ ...first, score: 95 }, second]),
    );
  });

  it("adds a grade", async () => {
    const { key, sendChanges, getAssessment } = await setUpAssessment();
    const { id: rosterEntryId } = await createRosterEntry(api, key.academyId);

    await sendChanges({ grades: [{ rosterEntryId, score: 70 }] });

    expect((await getAssessment()).grades).toContainEqual({
      rosterEntryId,
      score: 70,
      comment: "",
    });
  });

  it("deletes a grade that is left with no score and no comment", async () => {
    const { first, second, sendChanges, getAssessment } = await setUpAssessment();

    await sendChanges({ grades: [{ rosterEntryId: second.rosterEntryId, score: null }] });

    expect((await getAssessment()).grades).toEqual([first]);
  });

  it("rejects the deletion of every grade", async () => {
    const { first, second, sendChanges } = await setUpAssessment();
    const grades = [first, second].map((grade) => ({ ...grade, score: null, comment: "" }));

    expect((await sendChanges({ grades })).body.code).toBe("invalidInput");
  });

  it("rejects a max below a stored score", async () => {
    const { sendChanges } = await setUpAssessment();

    expect((await sendChanges({ max: 50 })).body.code).toBe("scoreAboveMax");
  });

  it("keeps a field that a concurrent edit changes", async () => {
    const { key, sendChanges, getAssessment } = await setUpAssessment();

    await runDuringTransaction(
      api,
      (context) => editAssessment(context, key, { title: "기말 평가" }),
      () => sendChanges({ max: 120 }),
    );

    expect(await getAssessment()).toMatchObject({ title: "기말 평가", max: 120 });
  });
});

it("waits for a concurrent write of a new assessment", async () => {
  const family = await createRosterFamily(api);
  const assessmentId = randomUUID();
  const url = `/academies/${family.academy.id}/assessments/${assessmentId}`;

  const response = await runDuringTransaction(
    api,
    ({ db }) => lockAssessment(db, { assessmentId }),
    () => api.as(family.director).put(url).send(buildAssessmentInput(family)),
  );

  expect(response.status).toBe(204);
});
