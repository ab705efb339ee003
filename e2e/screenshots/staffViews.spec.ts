import { expect, test } from "../support/fixtures";
import { addStudent } from "../support/inbox";
import { addMember, createAcademyWithClass } from "../support/members";
import { getSampleAcademy } from "../support/sampleAcademies";
import { fillBusinessFields, getTestRegistry } from "../support/verification";

test("a second verification", async ({ app, page, server, t, captureScreen }) => {
  const { id: academyId, name } = await getSampleAcademy(server, "생각나무수학교습소");
  const registry = await getTestRegistry(server);
  const { director } = await server.createAcademyOwner("두번째수학학원");
  await app.launch({ user: director });
  await app.openScreen("AcademyDetail", { academyId });
  await app.pressButton(t("academyDetail.directorPrompt"));
  await fillBusinessFields(app, t, { ...registry, businessNo: registry.numbers.unrelated });
  await app.pressButton(t("verification.form.submit"));
  await expect(page.getByText(t("myAcademy.otherVerification", { name }))).toBeVisible();
  await captureScreen("members-second-verification");
  await app.pressButton(t("common.showMore"));
  await captureScreen("members-second-verification-expanded");
});

test("an instructor's grades and report", async ({ app, page, server, captureScreen }) => {
  const owned = await createAcademyWithClass(server, "함께수학학원");
  const { director, academy, classId } = owned;
  const instructor = await server.createUser("director");
  await addMember(server, owned, instructor, { classIds: [classId] });
  const ownEntryId = await addStudent(server, owned, { name: "윤지우", classIds: [classId] });
  const otherEntryId = await addStudent(server, owned, { name: "최시우" });
  await server.callApi(director, "saveAssessment", {
    path: { academyId: academy.id, assessmentId: crypto.randomUUID() },
    body: {
      title: "단원 평가",
      subject: "math",
      date: "2026-12-14",
      max: 100,
      grades: [ownEntryId, otherEntryId].map((rosterEntryId) => ({
        rosterEntryId,
        score: 88,
        comment: "",
      })),
    },
  });
  const { reportIds } = await server.callApi(instructor, "generateReports", {
    path: { academyId: academy.id },
    body: { period: "2026-12", language: "ko", rosterEntryIds: [ownEntryId] },
  });

  await app.launch({ user: instructor });
  await app.openScreen("ReportDetail", { reportId: reportIds[0] });
  await captureScreen("members-report-editor");
  await app.openScreen("GradeList");
  await page.getByRole("button", { name: "단원 평가" }).click();
  await captureScreen("members-shared-assessment");
});
