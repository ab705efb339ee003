import { FamilyDriver } from "../support/FamilyDriver";
import { expect, test } from "../support/fixtures";

const LONG_CHILD_NAME = "박하늘별님구름햇님보다사랑스러우리";
const LONG_ACADEMY_NAME = "대치프리미엄영재사고력수학과학논술입시전문학원 제2캠퍼스 중등심화관";

test("guest", async ({ app, t, captureScreen }) => {
  await app.launch();
  await app.openTab("Home");
  await captureScreen("family-guest-parent");
  await new FamilyDriver(app, t).selectOption(t("domain.role.director"));
  await captureScreen("family-guest-director");
});

test("sample household", async ({ app, page, server, t, captureScreen }) => {
  const family = new FamilyDriver(app, t);
  await family.openDashboard(await server.getSampleUser("parent"));
  await captureScreen("family-dashboard-loaded");

  await page
    .getByRole("group", { name: t("family.household.chart") })
    .getByRole("button")
    .nth(4)
    .click();
  await captureScreen("family-dashboard-breakdown");
  await page.keyboard.press("Escape");
  await page.getByRole("button", { name: /평균보다|(above|below) average/ }).click();
  await captureScreen("family-dashboard-average");
  await page.keyboard.press("Escape");

  await family.pressRow("서준 · ");
  await captureScreen("family-child-loaded");
  await app.pressButton(t("family.child.edit"));
  await captureScreen("family-child-form");
  await page.keyboard.press("Escape");
  await app.pressButton(t("family.child.delete"));
  await captureScreen("family-child-delete");
  await app.pressButton(t("common.cancel"));

  await app.openTab("Home");
  await family.pressRow(`지우 · ${t("domain.childGrade.middle1")}`);
  await family.pressRow(`한걸음수학학원 ${t("domain.subject.math")}`);
  await captureScreen("family-enrollment-loaded");
  await app.pressButton(t("family.enrollment.end"));
  await captureScreen("family-enrollment-end");
  await page.keyboard.press("Escape");
  await app.pressButton(t("family.fees.change"));
  await captureScreen("family-fees-form");
});

test("first use", async ({ app, server, t, captureScreen }) => {
  const family = new FamilyDriver(app, t);
  await family.openDashboard(await server.createUser("parent"));
  await captureScreen("family-dashboard-empty");
  await family.addChild("하윤");
  await captureScreen("family-dashboard-no-enrollment");
  await family.pressRow("하윤 · ");
  await captureScreen("family-child-empty");
  await app.pressButton(t("family.enrollment.add"));
  await captureScreen("family-form-empty");
  await family.selectAcademy("한걸음수학학원");
  await family.getCourseOption("중등 수학 정규반").waitFor();
  await captureScreen("family-form-courses");
  await family.getCourseOption("중등 수학 정규반").click();
  await captureScreen("family-form-prefilled");
  await app.pressButton(t("family.fees.addItem"));
  await family.pressSave();
  await captureScreen("family-form-invalid");
});

test("pending and rejected edits with long names", async ({
  app,
  page,
  server,
  t,
  captureScreen,
}) => {
  const { parent, child } = await server.createFamily();
  const path = { childId: child.id };
  await server.callApi(parent, "updateChild", {
    path,
    body: { name: LONG_CHILD_NAME, grade: "high1" },
  });
  const family = new FamilyDriver(app, t);
  await family.openDashboard(parent);
  await app.simulateDevice({ isOffline: true });
  await family.openEnrollmentForm(LONG_CHILD_NAME);
  await family.fillEnrollment(LONG_ACADEMY_NAME, "12345678");
  await family.pressSave();
  await captureScreen("family-child-pending");
  await app.openTab("Home");
  await captureScreen("family-dashboard-pending");

  await server.callApi(parent, "deleteChild", { path });
  await app.simulateDevice({ isOffline: false });
  await expect(page.getByText(t("family.child.emptyTitle"))).toBeVisible();
  await captureScreen("family-dashboard-refused");
  await app.openScreen("ChildDetail", path);
  await captureScreen("family-child-missing");
});

test("loading and failure", async ({ app, server, captureLoadingAndError }) => {
  await captureLoadingAndError("family-dashboard", "getHousehold", async () => {
    await app.launch({ user: await server.createUser("parent") });
    await app.openTab("Home");
  });
});
