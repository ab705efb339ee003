import type { Page } from "@playwright/test";
import { createScanningFamily } from "./support/attendance";
import { expect, test } from "./support/fixtures";
import { listPushes } from "./support/pushes";

const CLASSMATE_NAMES = ["강하린", "박도윤", "오수아"];

function getAbsentButton(page: Page, name: string) {
  return page.getByRole("radiogroup", { name }).getByRole("radio", { name: "Absent" });
}

function openTodaySession(page: Page) {
  return page.getByRole("button", { name: "중1 정규반" }).first().click();
}

test(
  "a class with one absentee is recorded in four taps",
  { tag: "@roll-call" },
  async ({ app, page, server }) => {
    const { director } = await createScanningFamily(server, "출석체크학원", CLASSMATE_NAMES);
    await app.launch({ user: director });
    await app.openTab("Home");

    await openTodaySession(page);
    await getAbsentButton(page, "오수아").click();
    await app.pressButton("Everyone else is present (3)");
    await app.pressButton("Mark present");

    await app.openTab("Home");
    await expect(page.getByText("3 of 4 came")).toBeVisible();
  },
);

test(
  "a roll call that was taken offline is sent on reconnect",
  { tag: "@roll-call" },
  async ({ app, page, server }) => {
    const { director } = await createScanningFamily(server, "지하교실학원", CLASSMATE_NAMES);
    const prefetch = page.waitForResponse(/\/roll-call$/);
    await app.launch({ user: director });
    await app.openTab("Home");
    await prefetch;
    await app.simulateDevice({ isOffline: true });
    await openTodaySession(page);
    await getAbsentButton(page, "박도윤").click();
    await expect(page.getByRole("button", { name: /박도윤.*Pending/i })).toBeVisible();

    await app.simulateDevice({ isOffline: false });

    await expect(page.getByRole("button", { name: /박도윤.*Marked by/ })).toBeVisible();
  },
);

test(
  "a guardian reports an absence in three taps",
  { tag: "@absence-report" },
  async ({ app, page, server }) => {
    const { parent, director } = await createScanningFamily(server, "결석알림학원");
    await app.launch({ user: parent });
    await app.openTab("Home");

    await page.getByRole("button", { name: "Report an absence" }).click();
    await page.getByRole("radio", { name: "Sick" }).click();
    await app.pressButton("Send to the academy");

    await expect.poll(() => listPushes(server, director)).toMatchObject([{ title: "결석 알림" }]);
  },
);

test(
  "the academy excuses a reported absence",
  { tag: "@absence-report" },
  async ({ app, page, server }) => {
    const { parent, child, director } = await createScanningFamily(server, "결석인정학원");
    const [session] = (await server.callApi(parent, "listUpcomingClassSessions", {})).items;
    await server.callApi(parent, "reportAbsence", {
      path: { childId: child.id, date: session.date, classSessionId: session.id },
      body: { kind: "absent", reason: "sick", note: "" },
    });
    await app.launch({ user: director });
    await app.openTab("Home");

    await page.getByRole("button", { name: "1 absence report" }).click();
    await page.getByRole("radio", { name: "Excuse", exact: true }).click();

    await expect
      .poll(async () => (await server.callApi(parent, "listUpcomingClassSessions", {})).items[0])
      .toMatchObject({ status: "excused" });
  },
);

test("closing the academy for today notifies a family", async ({ app, server }) => {
  const { parent, director } = await createScanningFamily(server, "휴원안내학원");
  await app.launch({ user: director });
  await app.openScreen("AcademyCalendar");

  await app.pressButton("Add closure");
  await app.pressButton("Close on these days");

  await expect.poll(() => listPushes(server, parent)).toMatchObject([{ title: "휴원 안내" }]);
});
