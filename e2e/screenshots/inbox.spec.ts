import { expect, test } from "../support/fixtures";
import { addStudent, selectAllStudents } from "../support/inbox";
import { createRosterFamily } from "../support/roster";

const LONG_NAME = "알렉산드라 엘리자베스 크리스티나 몽고메리 윌리엄스 김하늘별님구름햇님";

test("a parent's inbox", async ({ app, page, server, t, captureScreen }) => {
  // Every test shares the sample parent, so its items must stay unread.
  await app.interruptOperation("markInboxItemsRead", "fail");
  await app.launch({ user: await server.getSampleUser("parent") });
  await app.openTab("Home");
  await expect(page.getByLabel(t("inbox.unreadButtonLabel"))).toBeVisible();
  await captureScreen("inbox-button");
  await app.pressButton(t("inbox.unreadButtonLabel"));
  await captureScreen("inbox-list-loaded");

  for (const kind of ["notice", "report", "grade"] as const) {
    await page.getByRole("radio", { name: t(`inbox.kind.${kind}`) }).click();
    await page
      .getByRole("button", { name: /지우 · 한걸음수학학원/ })
      .first()
      .click();
    await captureScreen(`inbox-item-${kind}`);
    await app.pressButton(t("common.back"));
  }
  await captureScreen("inbox-list-grades");
  await app.simulateDevice({ isOffline: true });
  await captureScreen("inbox-list-offline");
});

test("a student's inbox", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("student") });
  await app.openScreen("Inbox");
  await expect(page.getByText(t("inbox.markAllRead"))).toBeVisible();
  await captureScreen("inbox-list-student");
});

test("notices", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openTab("Home");
  await page.getByRole("button", { name: t("reports.tile"), exact: true }).scrollIntoViewIfNeeded();
  await captureScreen("notices-tile");
  await app.pressButton(t("notices.title"));
  await captureScreen("notices-list-loaded");
  await page.getByText("토요일 보충 수업 안내").click();
  await captureScreen("notices-detail");
  await app.openScreen("NoticeComposer");
  await app.pressButton(t("notices.form.send"));
  await captureScreen("notices-composer-invalid");
  await page.getByText(t("notices.form.recipientsPlaceholder")).click();
  await captureScreen("notices-student-picker");
  await selectAllStudents(app, t, 42);
  await page.getByLabel(t("notices.form.title")).fill("설 연휴 휴원 안내");
  await page.getByLabel(t("notices.form.body")).fill("연휴 사흘 동안 수업을 쉬어요.");
  await captureScreen("notices-composer-filled");
});

test("grades", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openScreen("GradeList");
  await captureScreen("grades-list-loaded");
  await app.pressButton(t("grades.enter"));
  await captureScreen("grades-form-new");
  await page.getByLabel(t("grades.form.title")).fill("일차방정식 단원 평가");
  await app.pressButton("중1 정규반");
  await page.getByLabel(t("grades.form.scoreLabel", { name: "김지우" })).click();
  await page.keyboard.type("92\n77.5\n880");
  await captureScreen("grades-form-invalid");
  await page.keyboard.press("Backspace");
  await app.simulateDevice({ isOffline: true });
  await app.pressButton(t("common.save"));
  await expect(page.getByText(t("common.pending"))).toBeVisible();
  await captureScreen("grades-list-pending");
});

test("reports", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openTab("Home");
  await page.getByText(t("reports.task.title", { count: 8 })).click();
  await app.pressButton(t("reports.selectAll"));
  await captureScreen("reports-list-selected");
  await page.getByRole("button", { name: "곽예서" }).click();
  await captureScreen("reports-draft");
  await page.getByLabel(t("reports.editor.body")).fill("직접 고친 내용");
  await app.pressButton(t("reports.editor.regenerate"));
  await page.getByText(t("reports.editor.language.ko")).click();
  await expect(page.getByText(t("reports.overwrite.title"))).toBeVisible();
  await captureScreen("reports-draft-overwrite");
});

test("a draft for an earlier family", async ({ app, page, server, t, captureScreen }) => {
  const { director, academy, rosterEntry } = await createRosterFamily(server, "이음수학학원");
  const path = { academyId: academy.id, rosterEntryId: rosterEntry.id };
  const period = "2026-01";
  const { reportIds } = await server.callApi(director, "generateReports", {
    path,
    body: { period, language: "ko", rosterEntryIds: [rosterEntry.id] },
  });
  await server.callApi(director, "updateReportDraft", {
    path: { ...path, reportId: reportIds[0] ?? "" },
    body: { body: "이번 달에는 오답 노트를 꾸준히 정리했습니다.", isAiDraft: false },
  });
  await server.callApi(director, "unlinkRosterEntry", { path });
  const { code } = await server.callApi(director, "issueRosterInvite", { path });
  const { parent, child } = await server.createFamily();
  await server.callApi(parent, "acceptRosterInvite", {
    path: { childId: child.id },
    body: { code },
  });

  await app.launch({ user: director });
  await app.openScreen("ReportList", { period });
  await app.pressButton(t("reports.selectAll"));
  await app.pressButton(t("reports.send.selected", { count: 1 }));
  await app.pressButton(t("reports.send.confirm"));
  await expect(page.getByText(t("reports.familyChanged.skippedTitle", { count: 1 }))).toBeVisible();
  await captureScreen("reports-list-family-changed");
  await app.pressButton(t("common.confirm"));
  await page.getByRole("button", { name: rosterEntry.name }).click();
  await expect(page.getByText(t("reports.familyChanged.banner"))).toBeVisible();
  await captureScreen("reports-draft-family-changed");
});

test("one student's grades and reports", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openScreen("Roster");
  await page.getByRole("button", { name: "김지우" }).click();
  await page.getByText(t("grades.student.linkCaption")).click();
  await captureScreen("grades-student");
  await app.pressButton(t("common.back"));
  await page.getByText(t("reports.student.linkCaption")).click();
  await captureScreen("reports-student");
  await page
    .getByRole("button", { name: t("reports.status.read") })
    .first()
    .click();
  await captureScreen("reports-sent");
});

test("an unlinked preschool student with a long name", async ({
  app,
  page,
  server,
  t,
  captureScreen,
}) => {
  const family = await createRosterFamily(server, "새싹놀이학원");
  const rosterEntryId = await addStudent(server, family, { name: LONG_NAME, grade: "preschool" });
  await app.launch({ user: family.director });
  await app.openScreen("GradeForm", { rosterEntryIds: [rosterEntryId] });
  await captureScreen("grades-form-preschool");
  await app.openScreen("StudentReports", { rosterEntryId, studentName: LONG_NAME });
  await app.pressButton(t("reports.generate"));
  const monthOption = page.getByRole("radio").first();
  await monthOption.hover();
  await captureScreen("reports-student-months");
  await monthOption.click();
  await expect(page.getByText(t("reports.editor.unlinked"))).toBeVisible();
  await expect(monthOption).toBeHidden();
  await captureScreen("reports-draft-unlinked");
});

for (const [area, screen, operationId, role] of [
  ["inbox", "Inbox", "listInboxItems", "parent"],
  ["notices", "NoticeList", "listNotices", "director"],
  ["grades", "GradeList", "listAssessments", "director"],
  ["reports", "ReportList", "listReports", "director"],
] as const) {
  test(`${area} without data`, async ({
    app,
    page,
    server,
    t,
    captureScreen,
    captureLoadingAndError,
  }) => {
    const family = await createRosterFamily(server, "새로연학원");
    await captureLoadingAndError(`${area}-list`, operationId, async () => {
      await app.launch({ user: family[role] });
      await app.openScreen(screen);
    });

    await page.unrouteAll();
    await app.pressButton(t("common.tryAgain"));
    await expect(page.getByText(t("common.loadFailed"))).toBeHidden();
    await captureScreen(`${area}-list-empty`);
  });
}
