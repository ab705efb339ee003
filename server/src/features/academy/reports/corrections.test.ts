import { describe, expect, it } from "vitest";
import { createAssessment, createReportDraft } from "../../../../dev/factories/inbox.ts";
import { createRosterFamily } from "../../../../dev/factories/roster.ts";
import { listInbox } from "../../../../test/inbox.ts";
import { listPushBodies } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { unlinkAsMember } from "../rosterLinks/unlinkService.ts";

const api = setUpTestApi();

/** A draft that was generated from a score of 19. */
async function createDraft() {
  const family = await createRosterFamily(api);
  const assessment = await createAssessment(api, family, { score: 19 });
  const draft = await createReportDraft(api, family);
  const client = api.as(family.director);
  const path = `/academies/${family.academy.id}`;
  const grades = [{ rosterEntryId: family.rosterEntry.id, score: 91 }];
  const getReport = async () => (await client.get(`${path}/reports/${draft.id}`).expect(200)).body;
  return {
    ...family,
    draft,
    getReport,
    listOutdatedIds: async () =>
      (await client.get(`${path}/outdated-report-drafts?period=2026-12`).expect(200)).body
        .reportIds,
    refreshDraft: (body) =>
      client
        .patch(`${path}/reports/${draft.id}`)
        .send({ body, isAiDraft: false, refreshesFigures: true })
        .expect(200),
    correctScore: () =>
      client.patch(`${path}/assessments/${assessment.id}`).send({ grades }).expect(204),
    sendDraft: async () =>
      (await client.post(`${path}/reports/send`).send({ reports: [await getReport()] })).body,
    sendCorrection: ({ revision, correctionDraft }) =>
      client.post(`${path}/reports/${draft.id}/corrections`).send({ revision, ...correctionDraft }),
  };
}

describe("a draft whose score was corrected", () => {
  it("is skipped by sendReports", async () => {
    const { draft, correctScore, sendDraft } = await createDraft();
    await correctScore();

    expect(await sendDraft()).toMatchObject({ sentCount: 0, outdatedReportIds: [draft.id] });
  });

  it("is listed as outdated", async () => {
    const { draft, correctScore, listOutdatedIds } = await createDraft();
    await correctScore();

    expect(await listOutdatedIds()).toEqual([draft.id]);
  });

  it("keeps an added paragraph and updates the summary on a refresh", async () => {
    const { correctScore, getReport, refreshDraft } = await createDraft();
    const { body } = await getReport();
    await correctScore();

    await refreshDraft(`${body}\n\n질문이 많아졌어요.`);

    expect((await getReport()).body).toMatch(/91점.*질문이 많아졌어요\.$/s);
  });

  it("is sent after a refresh", async () => {
    const { correctScore, refreshDraft, sendDraft } = await createDraft();
    await correctScore();

    await refreshDraft("질문이 많아졌어요.");

    expect(await sendDraft()).toMatchObject({ sentCount: 1 });
  });

  it("is sent after it is regenerated", async () => {
    const family = await createDraft();
    await family.correctScore();

    await createReportDraft(api, family);

    expect(await family.sendDraft()).toMatchObject({ sentCount: 1 });
  });
});

describe("correctReport", () => {
  async function createSentReport() {
    const family = await createDraft();
    await family.sendDraft();
    return family;
  }

  it("delivers the current figures as an unread correction", async () => {
    const { parent, correctScore, getReport, sendCorrection } = await createSentReport();
    await api.as(parent).post("/me/inbox/read").send({}).expect(204);
    await correctScore();

    await sendCorrection(await getReport()).expect(204);

    expect(await listInbox(api, parent, { kind: "report" })).toMatchObject([
      {
        isRead: false,
        correctedAt: api.clock.now().toISOString(),
        content: { figures: { subjects: [{ average: 91 }] } },
      },
    ]);
  });

  it("notifies the guardian", async () => {
    const { parent, getReport, sendCorrection } = await createSentReport();

    await sendCorrection(await getReport()).expect(204);

    expect(await listPushBodies(api, parent)).toContainEqual(
      expect.stringContaining("리포트를 정정"),
    );
  });

  it("rejects figures that changed after the review", async () => {
    const { correctScore, getReport, sendCorrection } = await createSentReport();
    const reviewedReport = await getReport();
    await correctScore();

    expect((await sendCorrection(reviewedReport)).body.code).toBe("reportChanged");
  });

  it("rejects a report whose family is unlinked", async () => {
    const { owner, rosterEntry, getReport, sendCorrection } = await createSentReport();
    const reviewedReport = await getReport();
    await unlinkAsMember(api, owner, rosterEntry.id);

    expect((await sendCorrection(reviewedReport)).body.code).toBe("reportNotCorrectable");
  });
});
