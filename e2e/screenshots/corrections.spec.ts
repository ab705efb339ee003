import { expect, test } from "../support/fixtures";
import { createRosterFamily } from "../support/roster";

test("report corrections", async ({ app, page, server, t, captureScreen }) => {
  const { director, parent, academy, rosterEntry } = await createRosterFamily(
    server,
    "바른수학학원",
  );
  const path = { academyId: academy.id, assessmentId: crypto.randomUUID() };
  const saveScore = (score: number) =>
    server.callApi(director, "saveAssessment", {
      path,
      body: {
        title: "단원 평가",
        subject: "math",
        date: "2026-12-14",
        max: 100,
        grades: [{ rosterEntryId: rosterEntry.id, score, comment: "" }],
      },
    });
  await saveScore(19);
  const {
    reportIds: [reportId = ""],
  } = await server.callApi(director, "generateReports", {
    path,
    body: { period: "2026-12", language: "ko", rosterEntryIds: [rosterEntry.id] },
  });
  await saveScore(81);
  await app.launch({ user: director });
  await app.openScreen("ReportList", { period: "2026-12" });
  await expect(page.getByText(t("reports.status.outdated"))).toBeVisible();
  await captureScreen("report-outdated-list");
  await app.openScreen("ReportDetail", { reportId });
  await captureScreen("report-outdated-draft");

  await app.pressButton(t("reports.outdated.refresh"));
  await app.pressButton(t("reports.editor.send"));
  await app.pressButton(t("reports.send.confirm"));
  await expect(page.getByText(t("reports.send.done", { count: 1 }))).toBeVisible();
  await saveScore(91);
  await app.restart();
  await app.openScreen("ReportDetail", { reportId });
  await captureScreen("report-outdated-sent");
  await app.pressButton(t("reports.correction.start"));
  await captureScreen("report-correction");
  await app.pressButton(t("reports.correction.send"));
  await app.pressButton(t("reports.send.confirm"));
  await expect(page.getByText(t("reports.correction.done"))).toBeVisible();

  await app.launch({ user: parent });
  await app.openScreen("Inbox");
  await captureScreen("inbox-corrected");
  await page.getByText(t("inbox.corrected"), { exact: true }).last().click();
  await captureScreen("inbox-corrected-grade");
});
