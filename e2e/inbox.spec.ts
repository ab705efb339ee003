import { expect, test } from "./support/fixtures";
import { addStudent, selectAllStudents } from "./support/inbox";
import { listPushes } from "./support/pushes";
import { createRosterFamily } from "./support/roster";

test("a director's notice is pushed to the student", async ({ app, page, server, t }) => {
  const { director, student } = await createRosterFamily(server, "공지시험학원");
  await app.launch({ user: director });
  await app.openTab("Home");
  await app.pressButton("Notices");
  await app.pressButton("Write a notice");
  await page.getByText("All, a class or students").click();
  await selectAllStudents(app, t, 1);
  await page.getByLabel("Title").fill("Closed on Monday");
  await page.getByLabel("Message").fill("Classes resume on Tuesday.");
  await app.pressButton("Send");
  await app.pressButton("Send now");

  await expect.poll(() => listPushes(server, student)).toHaveLength(1);
  const { items } = await server.callApi(student, "listInboxItems", { query: {} });
  expect(items).toMatchObject([{ content: { body: "Classes resume on Tuesday." } }]);
});

test("a notice that a student opens from its push is marked read", async ({
  app,
  page,
  server,
}) => {
  const { director, student, academy, rosterEntry } = await createRosterFamily(
    server,
    "공지읽음학원",
  );
  const path = { academyId: academy.id };
  await server.callApi(director, "sendNotice", {
    path,
    body: { title: "Closed", body: "Classes resume on Tuesday.", rosterEntryIds: [rosterEntry.id] },
  });
  await expect.poll(() => listPushes(server, student)).toHaveLength(1);
  const [tappedNotification] = await listPushes(server, student);
  await app.launch({ user: student });

  await app.simulateDevice({ tappedNotification });

  await expect(page.getByText("Classes resume on Tuesday.")).toBeVisible();
  await expect
    .poll(() => server.callApi(director, "listNotices", { path }))
    .toMatchObject({ items: [{ readCount: 1 }] });
});

test("grades typed offline are pending, then reach the parent", async ({
  app,
  page,
  server,
  t,
}) => {
  const family = await createRosterFamily(server, "성적시험학원");
  await addStudent(server, family, { name: "강하린" });
  await app.launch({ user: family.director });
  await app.openScreen("GradeList");
  await app.pressButton("Enter grades");
  await page.getByLabel("Test or activity").fill("Unit 3 test");
  await app.simulateDevice({ isOffline: true });
  await page.getByRole("button", { name: /^Subject/ }).click();
  await page.getByText("Math", { exact: true }).last().click();
  await app.pressButton("Choose students");
  await selectAllStudents(app, t, 2);
  await page.getByLabel("Score for 강하린").click();
  await page.keyboard.type("70\n87.5");
  await app.pressButton("Save");
  await expect(page.getByText("pending")).toBeVisible();

  await app.simulateDevice({ isOffline: false });
  await expect(page.getByText("pending")).toBeHidden();

  await app.launch({ user: family.parent });
  await app.openScreen("Inbox");
  await expect(page.getByRole("button", { name: /Unit 3 test/ })).toContainText("87.5");
});

test("a director's edited report reaches the parent", async ({ app, page, server, t }) => {
  const { director, parent, rosterEntry } = await createRosterFamily(server, "리포트시험학원");
  await app.launch({ user: director });
  await app.openScreen("ReportList");
  await app.pressButton("Generate report");
  await selectAllStudents(app, t, 1);
  await page.getByRole("button", { name: rosterEntry.name }).click();
  await page.getByLabel("Report text").fill("A strong month.");
  await app.pressButton("Send");
  await app.pressButton("Send now");

  await expect(page.getByText("Sent reports")).toBeVisible();
  const { items } = await server.callApi(parent, "listInboxItems", { query: {} });
  expect(items).toMatchObject([{ content: { body: "A strong month." } }]);
});

test("a parent reads a report offline after a restart", async ({ app, page, server }) => {
  const { director, parent, academy, rosterEntry } = await createRosterFamily(
    server,
    "리포트읽기학원",
  );
  const { reportIds } = await server.callApi(director, "generateReports", {
    path: { academyId: academy.id },
    body: { period: "2026-12", language: "en", rosterEntryIds: [rosterEntry.id] },
  });
  const path = { academyId: academy.id, reportId: reportIds[0] };
  const body = { body: "A strong month.", isAiDraft: false };
  await server.callApi(director, "updateReportDraft", { path, body });
  const { id, revision } = await server.callApi(director, "getReport", { path });
  await server.callApi(director, "sendReports", { path, body: { reports: [{ id, revision }] } });
  await app.launch({ user: parent });
  await app.openTab("Home");
  await app.pressButton("Inbox, unread items");
  await expect(page.getByText("A strong month.")).toBeVisible();
  await app.simulateDevice({ isOffline: true });
  await app.restart();
  await app.openScreen("Inbox");
  await page.getByText("A strong month.").click();

  await expect(page.getByRole("heading", { name: "Learning report" })).toBeVisible();
  await expect(page.getByText("A strong month.").filter({ visible: true })).toBeVisible();
});

test("the notice list has the current read count after a notice closes", async ({
  app,
  page,
  server,
  t,
}) => {
  const { director, parent, academy, rosterEntry } = await createRosterFamily(
    server,
    "읽음수학학원",
  );
  await server.callApi(director, "sendNotice", {
    path: { academyId: academy.id },
    body: { title: "Winter course", body: "Starts on Monday.", rosterEntryIds: [rosterEntry.id] },
  });
  await app.launch({ user: director });
  await app.openScreen("NoticeList");
  await page.getByText("Read by 0 of 1").click();
  const { items } = await server.callApi(parent, "listInboxItems", { query: {} });
  await server.callApi(parent, "markInboxItemsRead", { body: { itemId: items[0]?.id } });

  await app.pressButton(t("common.back"));

  await expect(page.getByRole("button", { name: "Read by 1 of 1" })).toBeVisible();
});
