import AxeBuilder from "@axe-core/playwright";
import type { RootStackParamList } from "../src/types/navigation";
import type { AppDriver } from "./support/AppDriver";
import { createScanningFamily } from "./support/attendance";
import { expect, test } from "./support/fixtures";
import { getSampleAcademy } from "./support/sampleAcademies";

const FAILING_IMPACTS = new Set<unknown>(["serious", "critical"]);

/** A violation does not end the test. */
async function expectNoViolation({ page }: AppDriver, screenDescription: string) {
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  // The only frame is the map's canvas. Legacy mode skips the extra page that frames would need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ["violations"] })
    .analyze();

  const failures = violations
    .filter(({ impact }) => FAILING_IMPACTS.has(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
  expect.soft(failures, `violations on ${screenDescription}`).toEqual([]);
}

/** Checks the open screen once `loadedText` is visible. */
async function expectAccessibleScreen(app: AppDriver, loadedText: string) {
  await expect(app.page.getByText(loadedText).filter({ visible: true }).first()).toBeVisible();
  await expectNoViolation(app, `the screen with "${loadedText}"`);
}

/** Opens each screen above the tabs, with its parameters, and checks it. */
async function expectAccessibleScreens(app: AppDriver, paramsByName: Partial<RootStackParamList>) {
  const moreTab = app.page.getByRole("tab", { name: "More" });
  for (const [name, params] of Object.entries(paramsByName)) {
    await app.openTab("More");
    await expect(moreTab).toBeVisible();
    await app.openScreen(name, params);
    await expect(moreTab).toBeHidden();
    await expectNoViolation(app, name);
  }
}

test.describe("in the light theme", () => {
  test.use({ colorScheme: "light" });

  test("a guest's screens have no serious violation", async ({ app, page, t }) => {
    await app.launch();
    await expectAccessibleScreen(app, t("search.start.title"));
    await app.pressButton(t("domain.subject.math"));
    await page.getByRole("checkbox").first().click();
    await expectAccessibleScreen(app, t("compare.tray.open"));
    await app.openTab("Compare");
    await expectAccessibleScreen(app, t("compare.rows.total"));
    await app.openScreen("SignIn");
    await expectAccessibleScreen(app, t("signIn.email.title"));
    await app.openTab("Search");
    await app.pressButton(t("search.filters.title"));
    await expectAccessibleScreen(app, t("search.filters.monthlyTuition"));
  });

  test("a director's screens have no serious violation", async ({ app, server, t }) => {
    await app.launch({ user: await server.getSampleUser("director") });
    await expectAccessibleScreen(app, t("myAcademy.tasks"));
    await app.openScreen("Roster");
    await expectAccessibleScreen(app, t("roster.selection.selectAll"));
    await app.openScreen("AttendanceBook");
    await expectAccessibleScreen(app, t("rollCall.title"));
    await app.openScreen("AcademyCalendar");
    await expectAccessibleScreen(app, t("classCalendar.changedLegend"));
    await app.openScreen("InquiryBoard");
    await expectAccessibleScreen(app, t("common.call"));
    await app.openScreen("PricePosition");
    await expectAccessibleScreen(app, t("pricePosition.chart.title"));
    await app.openScreen("Members");
    await expectAccessibleScreen(app, t("members.access.owner"));
    await app.openScreen("MemberInvite");
    await expectAccessibleScreen(app, t("members.form.classesHint"));
  });

  test("a director's records and forms have no serious violation", async ({ app, server }) => {
    await app.launch({ user: await server.getSampleUser("director") });

    await expectAccessibleScreens(app, {
      Billing: undefined,
      BillingSettings: undefined,
      RosterEntryForm: undefined,
      RosterImport: undefined,
      NoticeList: undefined,
      NoticeComposer: undefined,
      GradeList: undefined,
      ReportList: undefined,
      Listing: undefined,
      CourseList: undefined,
      KioskSetup: undefined,
    });
  });

  test("a roll call has no serious violation", async ({ app, page, server }) => {
    const { director } = await createScanningFamily(server, "접근성확인학원", ["강하린"]);
    await app.launch({ user: director });

    await page.getByRole("button", { name: "중1 정규반" }).first().click();

    await expectAccessibleScreen(app, "강하린");
  });

  test("an academy's posts and forms have no serious violation", async ({ app, server }) => {
    const academy = await getSampleAcademy(server, "한걸음수학학원");
    await app.launch({ user: await server.getSampleUser("parent") });

    await expectAccessibleScreens(app, {
      Reviews: { academy },
      ReviewForm: { academy },
      Questions: { academy },
      InquiryForm: { academyId: academy.id, academyName: academy.name },
      SentInquiries: undefined,
      Favorites: undefined,
    });
  });
});

test.describe("in the dark theme", () => {
  test.use({ colorScheme: "dark" });

  test("a parent's screens have no serious violation", async ({ app, page, server, t }) => {
    await app.launch({ user: await server.getSampleUser("parent") });
    await app.openTab("Home");
    await expectAccessibleScreen(app, t("family.child.sectionTitle"));
    await page
      .getByRole("button", { name: /^\S+ · .* academ/ })
      .first()
      .click();
    await expectAccessibleScreen(app, t("linking.guardians.primary"));
    await app.openScreen("Inbox");
    await expectAccessibleScreen(app, t("inbox.allChildren"));
    const academy = await getSampleAcademy(server, "한걸음수학학원");
    await app.openScreen("AcademyDetail", { academyId: academy.id });
    await expectAccessibleScreen(app, t("inquiries.open"));
    await app.openTab("More");
    await expectAccessibleScreen(app, t("more.activity"));
  });

  test("a family's records and forms have no serious violation", async ({ app, server }) => {
    const parent = await server.getSampleUser("parent");
    const { children } = await server.callApi(parent, "getHousehold", {});
    const childId = children[0].id;
    await app.launch({ user: parent });

    await expectAccessibleScreens(app, {
      FamilyWeek: undefined,
      TuitionDue: undefined,
      YearSummary: { year: 2026 },
      EnrollmentForm: { childId },
      ChildAttendance: { childId },
      FamilyInvoices: { childId },
      AbsenceReport: undefined,
      Notifications: undefined,
      NotificationSettings: undefined,
      MyInfo: undefined,
    });
  });

  test("a student's screens have no serious violation", async ({ app, server, t }) => {
    await app.launch({ user: await server.getSampleUser("student") });
    await expectAccessibleScreen(app, t("studentHome.todayClasses"));
    await app.openScreen("LocationSharing");
    await expectAccessibleScreen(app, t("safety.audit.title"));
    await app.openScreen("FakeCall");
    await expectAccessibleScreen(app, t("safety.fakeCall.delay"));
    await app.openScreen("AttendanceScan");
    await expectAccessibleScreen(app, t("attendance.scan.scanning.title"));
  });

  test("the alarm has no serious violation", async ({ app, server }) => {
    await app.launch({ user: (await server.createFamily()).student });

    await app.pressButton("Alarm");

    await expectAccessibleScreen(app, "Press and hold to stop");
  });
});
