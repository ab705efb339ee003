import { randomUUID } from "node:crypto";
import { expect, test } from "../support/fixtures";
import { buildEnrollment } from "../support/planner";

test("the roster and reminders", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openTab("Home");
  await expect(page.getByText(t("billing.task.title", { count: 3 }))).toBeVisible();
  await captureScreen("roster-overdue-task");
  await app.pressButton(t("roster.title"));
  await expect(page.getByText("강하린")).toBeVisible();
  await captureScreen("roster-list");
  await app.pressButton(t("roster.selection.selectAll"));
  await captureScreen("roster-list-selected");
  await app.pressButton(t("billing.reminder.open", { count: 42 }));
  await expect(page.getByText(t("billing.reminder.preview"))).toBeVisible();
  await captureScreen("roster-reminder-preview");
});

test("a student", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openScreen("Roster", { filter: "unpaid" });
  await page.getByRole("button", { name: "노시현" }).click();
  await expect(page.getByText(t("roster.family.unlink"))).toBeVisible();
  await captureScreen("roster-entry");
  await app.pressButton(t("roster.form.edit"));
  await captureScreen("roster-form");
  await page.getByRole("button", { name: t("billing.paymentDay") }).click();
  await captureScreen("roster-form-payment-day");
});

test("roster states", async ({ app, page, server, t, captureScreen, captureLoadingAndError }) => {
  const { director } = await server.createAcademyOwner("새싹수학학원");
  await captureLoadingAndError("roster-list", "getRoster", async () => {
    await app.launch({ user: director });
    await app.openScreen("Roster");
  });
  await page.unrouteAll();
  await app.pressButton(t("common.tryAgain"));
  await expect(page.getByText(t("roster.empty.title"))).toBeVisible();
  await captureScreen("roster-list-empty");

  await app.simulateDevice({ isOffline: true });
  await app.pressButton(t("roster.form.add"));
  const name = "Alexandria Catherine Montgomery-Kim";
  await page.getByLabel(t("roster.form.name"), { exact: true }).fill(name);
  await app.pressButton(t("common.save"));
  await captureScreen("roster-list-pending");
  await page.getByRole("button", { name }).click();
  await captureScreen("roster-entry-pending");
  await app.simulateDevice({ isOffline: false });
  await page.getByRole("button", { name: t("roster.family.invite") }).click();
  await expect(page.getByText(t("roster.family.warning"))).toBeVisible();
  await captureScreen("roster-entry-invite");
});

test("a parent's invite and fees", async ({ app, page, server, t, captureScreen }) => {
  const { director, academy } = await server.createAcademyOwner("늘푸른수학학원");
  const { parent, child } = await server.createFamily();
  const path = { academyId: academy.id, rosterEntryId: randomUUID() };
  await server.callApi(director, "addRosterEntries", {
    path,
    body: {
      entries: [
        {
          id: path.rosterEntryId,
          name: "김민준",
          grade: "middle1",
          status: "active",
          enrolledOn: "2026-03-02",
          paymentDay: 25,
          amountKRW: 320_000,
          classIds: [],
        },
      ],
    },
  });
  const { code } = await server.callApi(director, "issueRosterInvite", { path });
  const body = buildEnrollment("늘푸른 수학", 250_000);
  await server.callApi(parent, "createEnrollment", { path: { childId: child.id }, body });
  await app.launch({ user: parent });
  await app.openScreen("AcceptRosterInvite");
  await captureScreen("roster-accept-code");
  await page.getByLabel(t("linking.accept.label"), { exact: true }).fill(code);
  await app.pressButton(t("roster.accept.next"));
  await expect(page.getByText(academy.name)).toBeVisible();
  await captureScreen("roster-accept-confirm");
  await app.pressButton(t("roster.accept.submit"));
  await expect(page.getByText(t("roster.accept.doneTitle"))).toBeVisible();
  await captureScreen("roster-accept-linked");
  await app.openScreen("ChildDetail", { childId: child.id });
  await page.getByRole("button", { name: t("roster.accept.entry") }).scrollIntoViewIfNeeded();
  await captureScreen("roster-child-sections");

  await app.launch({ user: director });
  await app.openScreen("RosterEntry", path);
  await app.pressButton(t("billing.reminder.title"));
  await app.pressButton(t("billing.reminder.send", { count: 1 }));
  await expect(page.getByText(t("billing.reminder.sent", { count: 1 }))).toBeVisible();
  await captureScreen("roster-reminder-result");
});
