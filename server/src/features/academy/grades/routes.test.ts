import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { buildAssessmentInput, createAssessment } from "../../../../dev/factories/inbox.ts";
import { createRosterEntry, createRosterFamily } from "../../../../dev/factories/roster.ts";
import { listInbox } from "../../../../test/inbox.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

const getAssessmentsPath = ({ academy }) => `/academies/${academy.id}/assessments`;

function putAssessment(family, overrides = {}, assessmentId: string = randomUUID()) {
  return api
    .as(family.director)
    .put(`${getAssessmentsPath(family)}/${assessmentId}`)
    .send(buildAssessmentInput(family, overrides));
}

const listFamilyGrades = async ({ parent }) =>
  (await listInbox(api, parent)).map((item) => item.content);

async function listRecentScores({ parent, child }) {
  const { body } = await api.as(parent).get(`/children/${child.id}/recent-scores`).expect(200);
  return body.items.map((grade) => grade.score);
}

describe("saveAssessment", () => {
  it("shows a family only its own child's grade", async () => {
    const family = await createRosterFamily(api);
    const classmate = await createRosterEntry(api, family.academy.id);
    const grades = [
      { rosterEntryId: family.rosterEntry.id, score: 87.5, comment: "" },
      { rosterEntryId: classmate.id, score: 40, comment: "" },
    ];

    await putAssessment(family, { grades }).expect(204);

    expect(await listFamilyGrades(family)).toMatchObject([{ score: 87.5, max: 100 }]);
  });

  it("keeps the score out of the push text", async () => {
    const family = await createRosterFamily(api);

    await putAssessment(family, { score: 87, comment: "87점이에요" }).expect(204);
    await api.runJobs();

    const [push] = api.pushSender.listPushes(family.parent.id);
    expect(push.title + push.body).not.toContain("87");
  });

  it("sends no second push for an unchanged score", async () => {
    const family = await createRosterFamily(api);
    const { id } = await createAssessment(api, family, { score: 90 });

    await putAssessment(family, { score: 90 }, id).expect(204);
    await api.runJobs();

    expect(api.pushSender.listPushes(family.parent.id)).toHaveLength(1);
  });

  it("lowers max and the score in one edit", async () => {
    const family = await createRosterFamily(api);
    const { id } = await createAssessment(api, family, { score: 90 });

    await putAssessment(family, { score: 18, max: 20 }, id).expect(204);

    expect(await listFamilyGrades(family)).toMatchObject([{ score: 18, max: 20 }]);
  });

  it("deletes the grade of a student whom an edit omits", async () => {
    const family = await createRosterFamily(api);
    const { id } = await createAssessment(api, family);
    const rosterEntry = await createRosterEntry(api, family.academy.id);

    await putAssessment({ ...family, rosterEntry }, {}, id).expect(204);

    expect(await listFamilyGrades(family)).toEqual([]);
  });

  it("rejects a score above max", async () => {
    const response = await putAssessment(await createRosterFamily(api), { score: 101 });

    expect(response.text).toContain("scoreAboveMax");
  });

  it("rejects a score for a preschool student", async () => {
    const family = await createRosterFamily(api, { rosterEntry: { grade: "preschool" } });

    const response = await putAssessment(family, { score: 0 });

    expect(response.text).toContain("preschoolScoreNotAllowed");
  });

  it("accepts a comment for a preschool student", async () => {
    const family = await createRosterFamily(api, { rosterEntry: { grade: "preschool" } });

    const response = await putAssessment(family, { score: null, comment: "즐겁게 참여했어요." });

    expect(response.status).toBe(204);
  });

  it("rejects the id of another academy's assessment", async () => {
    const { id } = await createAssessment(api, await createRosterFamily(api));

    const response = await putAssessment(await createRosterFamily(api), {}, id);

    expect(response.status).toBe(404);
  });
});

describe("deleteAssessment", () => {
  it("removes its grades from the inbox", async () => {
    const family = await createRosterFamily(api);
    const { id } = await createAssessment(api, family);

    await api
      .as(family.director)
      .delete(`${getAssessmentsPath(family)}/${id}`)
      .expect(204);

    expect(await listFamilyGrades(family)).toEqual([]);
  });
});

describe("listAssessments", () => {
  it("continues with earlier dates on the next page", async () => {
    const family = await createRosterFamily(api);
    await createAssessment(api, family, { date: "2026-12-01", score: 70 });
    await createAssessment(api, family, { date: "2026-12-20" });
    const getPage = (query) => api.as(family.director).get(getAssessmentsPath(family)).query(query);

    const { body } = await getPage({ cursor: (await getPage({ limit: 1 })).body.nextCursor });

    expect(body.items).toMatchObject([{ date: "2026-12-01", grades: [{ score: 70 }] }]);
  });
});

describe("listRecentScores", () => {
  it("returns the last six scores of a subject", async () => {
    const family = await createRosterFamily(api);
    for (const day of [1, 2, 3, 4, 5, 6, 7]) {
      await createAssessment(api, family, { date: `2026-12-0${day}`, score: day });
    }

    expect(await listRecentScores(family)).toEqual([7, 6, 5, 4, 3, 2]);
  });

  it("omits scores from before the family's link", async () => {
    const family = await createRosterFamily(api, {
      rosterEntry: { readableFrom: new Date("2027-02-01") },
    });
    await createAssessment(api, family);

    expect(await listRecentScores(family)).toEqual([]);
  });
});
