import { addHours } from "date-fns";
import { describe, expect, it } from "vitest";
import { createVisits, scheduleClass } from "../../../../dev/factories/attendance.ts";
import { createFamily } from "../../../../dev/factories/families.ts";
import { createAssessment, createReportDraft } from "../../../../dev/factories/inbox.ts";
import { createRosterEntry, createRosterFamily } from "../../../../dev/factories/roster.ts";
import { listInbox } from "../../../../test/inbox.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { acceptRosterInvite, issueRosterInvite } from "../rosterLinks/service.ts";
import { unlinkAsMember } from "../rosterLinks/unlinkService.ts";

const api = setUpTestApi();

const EDIT = { body: "직접 쓴 리포트", isAiDraft: false };

async function createFamilyWithDraft(rosterEntry = {}) {
  const family = await createRosterFamily(api, { rosterEntry });
  const draft = await createReportDraft(api, family);
  const asDirector = api.as(family.director);
  const path = `/academies/${family.academy.id}/reports`;
  const request = { period: "2026-12", language: "en", rosterEntryIds: [family.rosterEntry.id] };
  return {
    ...family,
    generateReport: (overrides = {}) => asDirector.post(path).send({ ...request, ...overrides }),
    getReport: async () => (await asDirector.get(`${path}/${draft.id}`).expect(200)).body,
    editReport: () => asDirector.patch(`${path}/${draft.id}`).send(EDIT),
    deleteReport: () => asDirector.delete(`${path}/${draft.id}`),
    sendReports: (reports = [draft]) => asDirector.post(`${path}/send`).send({ reports }),
    draft,
  };
}

describe("generateReports", () => {
  it("reports 75% for six visits in eight scheduled classes", async () => {
    const { academy, rosterEntry, generateReport, getReport } = await createFamilyWithDraft();
    const entryKey = { academyId: academy.id, rosterEntryId: rosterEntry.id };
    await scheduleClass(api, entryKey, { weekdays: [1, 6] });
    await createVisits(
      api,
      entryKey,
      ["05", "07", "12", "14", "19", "21"].map((day) => `2026-12-${day}`),
    );

    await generateReport().expect(200);

    expect((await getReport()).body).toContain(
      "6 of 8 scheduled classes, an attendance rate of 75%",
    );
  });

  it("computes the average and its change from the student's own grades", async () => {
    const family = await createFamilyWithDraft();
    const classmate = await createRosterEntry(api, family.academy.id);
    await createAssessment(api, { ...family, rosterEntry: classmate }, { score: 10 });
    await createAssessment(api, family, { date: "2026-11-01", score: 70 });
    await createAssessment(api, family, { date: "2026-12-31", score: 90 });

    await family
      .generateReport({ rosterEntryIds: [family.rosterEntry.id, classmate.id] })
      .expect(200);

    expect((await family.getReport()).figures.subjects).toMatchObject([
      { average: 90, change: 20 },
    ]);
  });

  it("omits a grade from before readableFrom", async () => {
    const family = await createFamilyWithDraft({ readableFrom: addHours(api.clock.now(), 1) });
    await createAssessment(api, family);
    api.clock.advanceTime({ hours: 2 });

    await family.generateReport().expect(200);

    expect((await family.getReport()).figures.subjects).toEqual([]);
  });

  it("omits a visit from before readableFrom", async () => {
    const family = await createFamilyWithDraft({ readableFrom: new Date("2026-12-10") });
    const entryKey = { academyId: family.academy.id, rosterEntryId: family.rosterEntry.id };
    await createVisits(api, entryKey, ["2026-12-07", "2026-12-14"]);

    await family.generateReport().expect(200);

    expect((await family.getReport()).figures.attendance.extraVisitCount).toBe(1);
  });

  it("does not label a built-in draft as AI", async () => {
    const { getReport } = await createFamilyWithDraft();

    expect(await getReport()).toMatchObject({ isAiDraft: false, isModelPending: false });
  });

  it("keeps an edited draft and returns its student", async () => {
    const { rosterEntry, generateReport, editReport } = await createFamilyWithDraft();
    await editReport().expect(200);

    const response = await generateReport();

    expect(response.body).toEqual({ reportIds: [], editedRosterEntryIds: [rosterEntry.id] });
  });

  it("replaces an edited draft when overwritesEdits is true", async () => {
    const { generateReport, editReport, getReport } = await createFamilyWithDraft();
    await editReport().expect(200);

    await generateReport({ overwritesEdits: true }).expect(200);

    expect((await getReport()).body).not.toBe(EDIT.body);
  });

  it("never replaces a sent report", async () => {
    const { generateReport, sendReports, getReport } = await createFamilyWithDraft();
    await sendReports().expect(200);

    await generateReport({ overwritesEdits: true }).expect(200);

    expect(await getReport()).toMatchObject({ status: "sent", revision: 1 });
  });

  it("rejects another academy's student", async () => {
    const { generateReport } = await createFamilyWithDraft();
    const { rosterEntry } = await createRosterFamily(api);

    const response = await generateReport({ rosterEntryIds: [rosterEntry.id] });

    expect(response.status).toBe(404);
  });
});

describe("a draft", () => {
  it("is invisible to the family", async () => {
    const { parent } = await createFamilyWithDraft();

    expect(await listInbox(api, parent)).toEqual([]);
  });

  it("is counted only when its student has a linked family", async () => {
    const { academy, director } = await createFamilyWithDraft();
    await createReportDraft(api, {
      academy,
      rosterEntry: await createRosterEntry(api, academy.id),
    });

    const { body } = await api.as(director).get(`/academies/${academy.id}/report-draft-counts`);

    expect(body.items).toEqual([{ period: "2026-12", draftCount: 1 }]);
  });
});

describe("sendReports", () => {
  it("shows the family the edited text", async () => {
    const { parent, editReport, sendReports } = await createFamilyWithDraft();
    const { body: editedDraft } = await editReport();

    await sendReports([editedDraft]).expect(200);

    expect(await listInbox(api, parent)).toMatchObject([{ kind: "report", content: EDIT }]);
  });

  it("pushes once when Send is pressed twice", async () => {
    const { parent, sendReports } = await createFamilyWithDraft();

    await Promise.all([sendReports().expect(200), sendReports().expect(200)]);
    await api.runJobs();

    expect(api.pushSender.listPushes(parent.id)).toHaveLength(1);
  });

  it("skips a student without a linked family", async () => {
    const { academy, draft, sendReports } = await createFamilyWithDraft();
    const rosterEntry = await createRosterEntry(api, academy.id);
    const unlinkedDraft = await createReportDraft(api, { academy, rosterEntry });

    const response = await sendReports([draft, unlinkedDraft]);

    expect(response.body.sentCount).toBe(1);
  });

  it("rejects another academy's draft", async () => {
    const { sendReports } = await createFamilyWithDraft();
    const { draft: otherDraft } = await createFamilyWithDraft();

    const response = await sendReports([otherDraft]);

    expect(response.status).toBe(404);
  });

  it.each(["editReport", "deleteReport"])("rejects %s afterwards", async (action) => {
    const family = await createFamilyWithDraft();

    await family.sendReports().expect(200);

    const response = await family[action]();

    expect(response.text).toContain("reportAlreadySent");
  });
});

describe("an edited draft after a later link", () => {
  async function createRelinkedDraft({ isSameChild = false } = {}) {
    const family = await createFamilyWithDraft();
    await family.editReport().expect(200);
    const entryKey = { ...family.owner, rosterEntryId: family.rosterEntry.id };
    await unlinkAsMember(api, family.owner, family.rosterEntry.id);
    api.clock.advanceTime({ hours: 1 });
    const { parent, child } = isSameChild ? family : await createFamily(api);
    const { code } = await issueRosterInvite(api, entryKey);
    await acceptRosterInvite(api, child.id, { code, userId: parent.id });

    async function sendLatestRevision() {
      const { id, revision } = await family.getReport();
      return (await family.sendReports([{ id, revision }]).expect(200)).body;
    }
    return { ...family, parent, sendLatestRevision };
  }

  it("does not reach a different family", async () => {
    const { parent, sendLatestRevision } = await createRelinkedDraft();

    await sendLatestRevision();

    expect(await listInbox(api, parent)).toEqual([]);
  });

  it("is listed in the response of the send that skips it", async () => {
    const { draft, sendLatestRevision } = await createRelinkedDraft();

    expect(await sendLatestRevision()).toEqual({
      sentCount: 0,
      familyChangedReportIds: [draft.id],
      outdatedReportIds: [],
    });
  });

  it("keeps its text for the director", async () => {
    const { getReport } = await createRelinkedDraft();

    expect(await getReport()).toMatchObject({ body: EDIT.body, hasFamilyChanged: true });
  });

  it("is not sent after another edit, which keeps the earlier family's figures", async () => {
    const { editReport, sendLatestRevision } = await createRelinkedDraft();

    await editReport().expect(200);

    expect((await sendLatestRevision()).sentCount).toBe(0);
  });

  it("is sent once it is regenerated", async () => {
    const { generateReport, sendLatestRevision } = await createRelinkedDraft();

    await generateReport({ overwritesEdits: true }).expect(200);

    expect((await sendLatestRevision()).sentCount).toBe(1);
  });

  it("is sent when the child is the same", async () => {
    const { sendLatestRevision } = await createRelinkedDraft({ isSameChild: true });

    expect((await sendLatestRevision()).sentCount).toBe(1);
  });
});
