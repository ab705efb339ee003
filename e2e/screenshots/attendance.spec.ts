import type { Page } from "@playwright/test";
import {
  buildAttendanceEvent,
  buildBookEntry,
  buildChildDay,
  buildSessionSummary,
  buildStudentSession,
} from "../../test/factories/attendance";
import { createScanningFamily } from "../support/attendance";
import { getSeoulDate } from "../support/clock";
import { expect, test } from "../support/fixtures";
import { MapDriver } from "../support/MapDriver";
import { openSharedPdf } from "../support/sharedPdf";

const LONG_ACADEMY_NAME =
  "대치동최상위권수학과학영재심화전문한걸음더프리미엄입시컨설팅출결관리학원";

/** Today's records depend on the hour of the run, so these screens get those of an afternoon. */
async function simulateAfternoon(page: Page) {
  const date = getSeoulDate();
  const arrival = buildAttendanceEvent("in", "15:58");
  const earlyClass = { className: "초등 사고력반", start: "14:30", end: "16:00" };
  const listSessions = (overrides: Parameters<typeof buildStudentSession>[0]) => [
    buildStudentSession({ date, ...overrides }),
  ];
  const earlyVisit = [buildAttendanceEvent("in", "14:24"), buildAttendanceEvent("out", "16:01")];
  const items = [
    buildChildDay({ events: [arrival], classSessions: listSessions({ status: "present" }) }),
    buildChildDay({
      academyName: "푸른숲영어학원",
      subject: "english",
      classSessions: listSessions({ start: "19:00", end: "20:30" }),
    }),
  ];
  const entries = [
    buildBookEntry({
      name: "김하윤",
      classSessions: listSessions({ ...earlyClass, status: "present" }),
      events: earlyVisit,
    }),
    buildBookEntry({
      name: "이로운",
      classSessions: listSessions({ ...earlyClass, status: "excused" }),
    }),
    buildBookEntry({
      name: "김지우",
      classSessions: listSessions({ status: "present" }),
      events: [arrival],
    }),
    buildBookEntry({ name: "박도윤", classSessions: listSessions({ status: "notArrived" }) }),
    buildBookEntry({ name: "강하린", classSessions: [] }),
  ];
  const classSessions = [buildSessionSummary(earlyClass), buildSessionSummary()];
  const book = { date, isClosed: false, classSessions, entries };
  await page.clock.setSystemTime(`${date}T16:02+09:00`);
  await page.route("**/me/attendance", (route) => route.fulfill({ json: { date, items } }));
  await page.route(`**/attendance/${date}`, (route) => route.fulfill({ json: book }));
}

for (const role of ["student", "parent", "director"] as const) {
  test(`home of a ${role}`, async ({ app, page, server, captureScreen }) => {
    await simulateAfternoon(page);
    await app.launch({ user: await server.getSampleUser(role) });
    await app.openTab("Home");
    await captureScreen(`attendance-${role}-home`);
  });
}

test("attendance book", async ({ app, page, server, t, captureScreen }) => {
  await simulateAfternoon(page);
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openScreen("AttendanceBook");
  await captureScreen("attendance-book-today");

  await app.pressButton(t("attendance.book.previousDay"));
  await captureScreen("attendance-book-past");

  await app.interruptOperation("getAttendanceBook", "hang");
  await app.pressButton(t("attendance.book.previousDay"));
  await captureScreen("attendance-book-loading", { isLoading: true });

  await app.interruptOperation("getAttendanceBook", "fail");
  await app.pressButton(t("attendance.book.previousDay"));
  await captureScreen("attendance-book-error");

  await app.pressButton(t("attendance.book.today"));
  await page.getByText("김하윤").click();
  await expect(page.getByText(t("attendance.event.add.in"))).toBeInViewport();
  await captureScreen("attendance-book-student");

  await page
    .getByText(t("attendance.event.source.scan", { distanceM: 12 }))
    .first()
    .click();
  await captureScreen("attendance-book-correction");
});

test("calendar of a child", async ({ app, page, server, t, captureScreen }) => {
  const parent = await server.getSampleUser("parent");
  const { children } = await server.callApi(parent, "getProfile", {});
  const getChildId = (name: string) => children.find((child) => child.name === name)?.id ?? "";
  await app.launch({ user: parent });
  await app.openScreen("ChildAttendance", { childId: getChildId("서준") });
  await expect(page.getByText(t("attendance.calendar.emptyTitle"))).toBeVisible();
  await captureScreen("attendance-calendar-empty");

  await app.openScreen("ChildAttendance", { childId: getChildId("지우") });
  await app.pressButton(t("forms.previousMonth"));
  await captureScreen("attendance-calendar-loaded");

  await page
    .getByLabel(`, ${t("attendance.presence.present")}`)
    .first()
    .click();
  await expect(page.getByRole("dialog").getByRole("heading")).toBeInViewport();
  await captureScreen("attendance-calendar-day");
});

test("calendar without records", async ({ app, server, t, captureScreen }) => {
  const { parent, child } = await createScanningFamily(server, "기록없는학원");
  await app.launch({ user: parent });
  await app.openScreen("ChildAttendance", { childId: child.id });
  await app.pressButton(t("forms.previousMonth"));
  await captureScreen("attendance-calendar-unrecorded");
});

test("calendar of a student", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openScreen("AttendanceBook");
  await page.getByPlaceholder(t("attendance.book.searchLabel"), { exact: true }).fill("ㅁㅎㅈ");
  await page.getByText("문하준").click();
  await app.pressButton(t("attendance.book.openCalendar"));
  await app.pressButton(t("forms.nextMonth"));
  await page
    .getByLabel(`, ${t("attendance.presence.upcoming")}`)
    .first()
    .click();
  await expect(page.getByRole("dialog").getByText("중1 정규반").first()).toBeInViewport();
  await captureScreen("attendance-calendar-upcoming");
});

test("entrance code", async ({ app, page, server, t, captureScreen, screenshotDirectory }) => {
  const { director } = await server.createAcademyOwner(LONG_ACADEMY_NAME);
  await app.launch({ user: director });
  await app.openScreen("AttendanceBook");
  await expect(page.getByText(t("attendance.book.emptyTitle"))).toBeVisible();
  await captureScreen("attendance-book-empty");

  await app.openScreen("EntranceCode");
  await captureScreen("attendance-entrance-empty");

  await app.pressButton(t("entrance.setPosition"));
  await app.pressButton(t("entrance.position.useDevice"));
  const map = new MapDriver(page);
  await expect(map.getMarkers("pin")).toBeVisible();
  await map.waitForTiles();
  await captureScreen("attendance-entrance-position");

  await app.pressButton(t("common.save"));
  await app.pressButton(t("entrance.print"));
  await captureScreen("attendance-entrance-code");

  const posterPage = await openSharedPdf(page);
  await posterPage.pdf({
    path: `${screenshotDirectory}/attendance-poster.pdf`,
    preferCSSPageSize: true,
  });
});
