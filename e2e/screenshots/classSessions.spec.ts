import { createScanningFamily } from "../support/attendance";
import { getSeoulDate } from "../support/clock";
import { expect, test } from "../support/fixtures";

test("roll call", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openTab("Home");
  // The last row is yesterday's session, which the sample data always leaves unfinished.
  const sessionRow = page.getByRole("button", { name: /반.*\d:\d\d/ }).last();
  await expect(sessionRow).toBeVisible();
  await captureScreen("classes-home");

  await sessionRow.click();
  await expect(page.getByRole("radiogroup").first()).toBeVisible();
  await captureScreen("classes-roll-call");

  await page
    .getByRole("button", { name: t("rollCall.unchecked") })
    .first()
    .click();
  await expect(page.getByText(t("rollCall.excusedHint"))).toBeInViewport();
  await captureScreen("classes-roll-call-student");

  await app.simulateDevice({ isOffline: true });
  await page
    .getByRole("dialog")
    .getByRole("radio", { name: t("attendance.presence.excused") })
    .click();
  await page.keyboard.press("Escape");
  await captureScreen("classes-roll-call-pending");
});

test("roll call with a visitor", async ({ app, page, server, t, captureScreen }) => {
  const { director, code } = await createScanningFamily(server, "보강수학학원", ["박도윤"]);
  await server.callApi(director, "addRosterEntries", {
    path: { academyId: code.academyId },
    body: {
      entries: [
        {
          id: crypto.randomUUID(),
          name: "최서아",
          enrolledOn: "2026-03-02",
          paymentDay: 5,
          grade: null,
          amountKRW: null,
          status: "active",
          classIds: [],
        },
      ],
    },
  });
  await app.launch({ user: director });
  await app.openTab("Home");
  await page
    .getByRole("button", { name: /반.*\d:\d\d/ })
    .first()
    .click();

  await app.pressButton(t("rollCall.visitor.add"));
  await page.getByRole("checkbox", { name: "최서아" }).click();
  await app.pressButton(t("roster.picker.confirm", { count: 1 }));
  await expect(page.getByRole("radiogroup", { name: "최서아" })).toBeVisible();
  await captureScreen("classes-roll-call-visitor");

  await page.getByRole("button", { name: "최서아" }).click();
  await expect(page.getByText(t("rollCall.visitor.remove"))).toBeInViewport();
  await captureScreen("classes-roll-call-visitor-sheet");
});

test("roll call that does not load", async ({ app, server, captureLoadingAndError }) => {
  await captureLoadingAndError("classes-roll-call", "getRollCall", async () => {
    await app.launch({ user: await server.getSampleUser("director") });
    await app.openScreen("RollCall", { date: "2027-01-04", classSessionId: crypto.randomUUID() });
  });
});

test("academy calendar", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openScreen("AcademyCalendar", { date: getSeoulDate(18) });
  await captureScreen("classes-calendar-closure");

  await app.pressButton(t("classCalendar.closure.title"));
  await captureScreen("classes-calendar-closure-form");
  await page.keyboard.press("Escape");

  await app.openScreen("AcademyCalendar", { date: "2026-12-25" });
  await captureScreen("classes-calendar-holiday");

  await page.getByRole("button", { name: "중등 심화반" }).last().click();
  await captureScreen("classes-calendar-session");
  await page.getByText(t("classCalendar.change.move")).click();
  await captureScreen("classes-calendar-move");
  await page.keyboard.press("Escape");

  await app.pressButton(t("classCalendar.makeUp.title"));
  await page.getByRole("radio", { name: "중1 정규반" }).click();
  await captureScreen("classes-calendar-make-up");
});

test("absence report of a guardian", async ({ app, page, server, t, captureScreen }) => {
  const { parent } = await createScanningFamily(server, "한걸음수학학원 본원");
  await app.launch({ user: parent });
  await app.openScreen("AbsenceReport");
  await page.getByRole("radio", { name: t("absenceReports.reason.sick") }).click();
  await captureScreen("classes-absence-form");

  await app.pressButton(t("absenceReports.form.send"));
  await expect(page.getByText(t("absenceReports.form.sent"))).toBeVisible();
  await app.openScreen("AbsenceReport");
  await expect(page.getByText(t("absenceReports.form.sentState.pending"))).toBeVisible();
  await captureScreen("classes-absence-sent");

  await app.launch({ user: await server.createUser("parent") });
  await app.openScreen("AbsenceReport");
  await captureScreen("classes-absence-empty");
});

test("absence reports of an academy", async ({ app, server, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openScreen("AbsenceReportList");
  await captureScreen("classes-absence-list");

  await app.launch({ user: (await server.createAcademyOwner("알림없는학원")).director });
  await app.openScreen("AbsenceReportList");
  await captureScreen("classes-absence-list-empty");
});
