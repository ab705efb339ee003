import { FamilyDriver } from "../support/FamilyDriver";
import { test } from "../support/fixtures";
import {
  addChild,
  buildEnrollment,
  buildSchedule,
  compareAcademy,
  getLastYear,
} from "../support/planner";
import { createOverdueFamily } from "../support/roster";

test("planner without linked academies", async ({ app, page, server, t, captureScreen }) => {
  const parent = await server.createUser("parent");
  const english = buildEnrollment("푸른숲영어학원", 300_000, {
    subject: "english",
    paymentDay: 10,
    escortNote: "학원 차량",
    schedule: buildSchedule([1, 3, 5], "15:30", "17:00"),
  });
  const childId = await addChild(server, parent, { name: "서준", grade: "elementary2" }, [
    english,
    buildEnrollment("푸른숲영어학원", 100_000, { subject: "korean", paymentDay: 10 }),
    buildEnrollment("피아노", 160_000, {
      subject: "music",
      paymentDay: 3,
      schedule: buildSchedule([1, 3, 5], "14:00", "15:00"),
    }),
    buildEnrollment("바른수학학원", 220_000, { schedule: buildSchedule([2, 4], "15:00", "16:30") }),
    buildEnrollment("태권도", 150_000, {
      subject: "sports",
      paymentDay: 25,
      isAutoPaid: true,
      schedule: buildSchedule([4], "16:10", "17:10"),
    }),
  ]);
  await addChild(server, parent, { name: "지우", grade: "middle1" }, [
    buildEnrollment("그림터미술", 140_000, {
      subject: "art",
      escortNote: "아빠가 데리러 가요",
      schedule: buildSchedule([4, 6], "16:00", "17:30"),
    }),
  ]);
  const family = new FamilyDriver(app, t);
  const path = { childId, enrollmentId: english.id };
  await family.openDashboard(parent);

  await app.pressButton(t("planner.today.week"));
  await captureScreen("planner-week-all");
  await family.selectOption("서준");
  await captureScreen("planner-week-child");
  await app.pressButton(t("planner.times.add"));
  await captureScreen("planner-week-picker");
  await family.pressRow("태권도");
  await page.getByText(t("planner.due.autoPayHint")).scrollIntoViewIfNeeded();
  await captureScreen("planner-form-times");

  await app.openScreen("TuitionDue", undefined);
  await page
    .getByRole("checkbox", { name: /^피아노/ })
    .first()
    .click();
  await captureScreen("planner-due-loaded");
  await app.openScreen("RefundEstimate", path);
  await captureScreen("planner-refund-loaded");
  await app.openScreen("YearSummary", { year: getLastYear() });
  await captureScreen("planner-year-loaded");
  await page.getByText(t("planner.year.byMonth"), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen("planner-year-months");
  await app.openScreen("EnrollmentDetail", path);
  await app.pressButton(t("family.costs.add"));
  await captureScreen("planner-cost-form");
});

test("planner of the sample household", async ({ app, page, server, t, captureScreen }) => {
  const family = new FamilyDriver(app, t);
  await family.openDashboard(await server.getSampleUser("parent"));
  await page.getByRole("heading", { name: t("planner.due.title") }).scrollIntoViewIfNeeded();
  await captureScreen("planner-dashboard-today");
  await app.openScreen("FamilyWeek", undefined);
  await captureScreen("planner-week-linked");
  await app.openScreen("TuitionDue", undefined);
  await captureScreen("planner-due-linked");
  await app.openTab("Home");
  await family.pressRow(`지우 · ${t("domain.childGrade.middle1")}`);
  await family.pressRow(`한걸음수학학원 ${t("domain.subject.math")}`);
  await page.getByText(t("planner.listedFee.note")).scrollIntoViewIfNeeded();
  await captureScreen("planner-enrollment-listed-fee");
});

test("planner with a differing invoice", async ({ app, page, server, t, captureScreen }) => {
  const { academy, parent, child } = await createOverdueFamily(server, "새길수학학원");
  const body = buildEnrollment(academy.name, 210_000, { academyId: academy.id });
  await server.callApi(parent, "createEnrollment", { path: { childId: child.id }, body });
  await new FamilyDriver(app, t).openDashboard(parent);
  await app.openScreen("TuitionDue", undefined);
  await page.getByRole("button", { name: t("planner.due.updateFee") }).scrollIntoViewIfNeeded();
  await captureScreen("planner-due-difference");
  await app.openScreen("RefundEstimate", { childId: child.id, enrollmentId: body.id });
  await captureScreen("planner-refund-invoice");
});

test("planner with a duplicate enrollment", async ({ app, page, server, t, captureScreen }) => {
  const { parent, child } = await createOverdueFamily(server, "한길수학학원");
  const body = buildEnrollment("한길수학", 210_000);
  await server.callApi(parent, "createEnrollment", { path: { childId: child.id }, body });
  await new FamilyDriver(app, t).openDashboard(parent);
  await app.openScreen("TuitionDue", undefined);
  await page.getByText(t("planner.duplicate.question")).waitFor();
  await captureScreen("planner-due-duplicate");
  await app.pressButton(t("planner.duplicate.merge"));
  await page.getByRole("button", { name: t("planner.due.updateFee") }).waitFor();
  await captureScreen("planner-due-merged");
});

test("planner from Compare", async ({ app, page, server, t, captureScreen }) => {
  const academyName = "한걸음수학학원";
  const { parent } = await server.createFamily();
  await compareAcademy(server, parent, academyName);
  await app.launch({ user: parent });
  await app.openTab("Compare");
  const row = page.getByRole("button", { name: t("planner.addFromCompare", { academyName }) });
  await row.scrollIntoViewIfNeeded();
  await captureScreen("planner-compare-add");
  await row.click();
  await captureScreen("planner-compare-child");
});

test("empty planner", async ({ app, server, t, captureScreen }) => {
  const { parent, child } = await server.createFamily();
  await new FamilyDriver(app, t).openDashboard(parent);
  await app.openScreen("FamilyWeek", undefined);
  await captureScreen("planner-week-empty");
  await app.openScreen("TuitionDue", undefined);
  await captureScreen("planner-due-empty");
  await app.openScreen("YearSummary", { year: getLastYear() });
  await captureScreen("planner-year-empty");
  await app.simulateDevice({ isOffline: true });
  await app.openScreen("RefundEstimate", { childId: child.id, enrollmentId: child.id });
  await captureScreen("planner-refund-empty-offline");
});

test("planner loading and failure", async ({ app, server, captureLoadingAndError }) => {
  await captureLoadingAndError("planner-due", "getHousehold", async () => {
    await app.launch({ user: await server.createUser("parent") });
    await app.openScreen("TuitionDue", undefined);
  });
});

test("planner of the sample student", async ({ app, page, server, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("student") });
  await app.openTab("Home");
  await page
    .getByRole("heading")
    .last()
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen("planner-student-today");
});

test("planner in a new school year", async ({ app, page, server, t, captureScreen }) => {
  const parent = await server.createUser("parent");
  await addChild(server, parent, { name: "하윤", grade: "preschool" }, []);
  await page.route("**/me/household", async (route) => {
    const response = await route.fetch();
    const household = await response.json();
    household.children[0].needsGradeConfirmation = true;
    await route.fulfill({ response, json: household });
  });
  await new FamilyDriver(app, t).openDashboard(parent);
  await captureScreen("planner-dashboard-new-year");
});

test("planner offline with no cache", async ({ app, server, t, captureScreen }) => {
  await app.launch({ user: await server.createUser("parent"), simulation: { isOffline: true } });
  await app.openTab("Home");
  await new FamilyDriver(app, t).addChild("하윤");
  await captureScreen("planner-dashboard-uncached");
});
