import type { Schemas } from "../../src/api/types";
import { expect, test } from "../support/fixtures";
import { addStudent } from "../support/inbox";
import { chooseRosterSheet } from "../support/rosterSheet";

test("a roster import", async ({ app, page, server, t, captureScreen }) => {
  const { director } = await server.createAcademyOwner("모아수학학원");
  await app.launch({ user: director });
  await app.openScreen("RosterImport");
  await captureScreen("roster-import-source");
  await app.simulateDevice({ isOffline: true });
  await captureScreen("roster-import-offline");
  await app.simulateDevice({ isOffline: false });
  await chooseRosterSheet(page, t("rosterImport.source.chooseFile"));
  await expect(page.getByRole("heading", { name: t("rosterImport.columns.title") })).toBeVisible();
  await captureScreen("roster-import-columns");
  await app.pressButton(`성명: ${t("rosterImport.field.name")}`);
  await captureScreen("roster-import-field");
  await page.getByRole("radio", { name: t("rosterImport.field.name") }).click();
  await app.pressButton(t("rosterImport.columns.submit", { count: 110 }));
  await expect(page.getByText(t("rosterImport.preview.title"))).toBeVisible();
  await captureScreen("roster-import-preview");
  await app.pressButton(t("rosterImport.preview.submit", { count: 110 }));
  await expect(page.getByText(t("rosterImport.done.message"))).toBeVisible();
  await captureScreen("roster-import-done");
});

test("a student's record and status", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openScreen("Roster");
  await page.getByRole("button", { name: "김지우" }).click();
  await captureScreen("roster-record");
  await app.pressButton(t("rosterRecord.status.title"));
  await captureScreen("roster-status");
  await app.pressButton(t("common.back"));
  await page.getByText(t("rosterRecord.progress")).scrollIntoViewIfNeeded();
  await captureScreen("roster-record-history");
  await app.pressButton(t("roster.form.edit"));
  await captureScreen("roster-record-form");
});

test("a class change", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openScreen("Roster");
  await page.getByRole("checkbox", { name: "김민준" }).first().click();
  await page.getByRole("checkbox", { name: "김민준" }).last().click();
  await captureScreen("roster-namesakes");
  await app.pressButton(t("rosterRecord.classChange.title"));
  await page.getByRole("checkbox", { name: "중1 정규반" }).first().click();
  await page.getByRole("checkbox", { name: "중2 정규반" }).click();
  await captureScreen("roster-class-change");
});

test("the grade questions in March", async ({ app, page, server, t, captureScreen }) => {
  const owner = await server.createAcademyOwner("새학기수학학원");
  await addStudent(server, owner, { name: "김하율", grade: "preschool" });
  await addStudent(server, owner, { name: "박준서", grade: "adult" });
  const roster = await server.callApi(owner.director, "getRoster", {
    path: { academyId: owner.academy.id },
  });
  const entries = roster.entries.map((entry): Schemas["RosterEntry"] => ({
    ...entry,
    needsGradeConfirmation: true,
  }));
  await page.route("**/academies/*/roster", async (route) =>
    route.fulfill({ response: await route.fetch(), json: { ...roster, entries } }),
  );
  await app.launch({ user: owner.director });
  await app.openScreen("RosterGrades");
  await expect(page.getByText(t("rosterRecord.grades.graduateQuestion"))).toBeVisible();
  await captureScreen("roster-grades");
});
