import type { Page } from "@playwright/test";
import { getSeoulDate } from "./support/clock";
import { FamilyDriver } from "./support/FamilyDriver";
import { expect, test } from "./support/fixtures";
import {
  addChild,
  buildEnrollment,
  buildSchedule,
  compareAcademy,
  EVERY_WEEKDAY,
} from "./support/planner";
import type { ServerDriver, TestUser } from "./support/ServerDriver";

const CHILD = { name: "Jiwoo", grade: "preschool" } as const;

test(
  "the week shows the three weekdays of a new enrollment",
  { tag: "@family-week" },
  async ({ app, page, server, t }) => {
    const parent = await server.createUser("parent");
    await addChild(server, parent, CHILD, []);
    const family = new FamilyDriver(app, t);
    await family.openDashboard(parent);
    await family.openEnrollmentForm(CHILD.name);
    await family.fillEnrollment("Bareun Math", "250,000");
    await family.addClassTimes(["Mon", "Wed", "Fri"]);
    await family.pressSave();

    await app.openTab("Home");
    await app.pressButton("This week");

    await expect(page.getByRole("button", { name: /4:00 PM – 5:00 PM · Bareun Math/ })).toHaveCount(
      3,
    );
  },
);

test(
  "a student's home shows the times that a parent entered",
  { tag: "@family-week" },
  async ({ app, page, server }) => {
    const { parent, student, child } = await server.createFamily();
    const schedule = buildSchedule(EVERY_WEEKDAY, "15:00", "16:00");
    const body = buildEnrollment("Piano", 150_000, { schedule, escortNote: "Dad picks up" });
    await server.callApi(parent, "createEnrollment", { path: { childId: child.id }, body });

    await app.launch({ user: student });
    await app.openTab("Home");

    await expect(page.getByText("Until 4:00 · Dad picks up")).toBeVisible();
  },
);

test(
  "a payment that is checked offline reaches the server",
  { tag: "@tuition-due" },
  async ({ app, page, server, t }) => {
    const parent = await server.createUser("parent");
    await addChild(server, parent, CHILD, [
      buildEnrollment("Piano", 150_000, { paymentDay: 20 }),
      buildEnrollment("Bareun Math", 250_000),
    ]);
    await new FamilyDriver(app, t).openDashboard(parent);
    await app.pressButton("See all");
    await page.getByText("₩0 of ₩400,000 paid").waitFor();
    await app.simulateDevice({ isOffline: true });

    await page.getByRole("checkbox", { name: /^Piano/ }).click();
    await page.getByText("₩150,000 of ₩400,000 paid").waitFor();
    const response = page.waitForResponse(/paid-months/);
    await app.simulateDevice({ isOffline: false });
    await response;

    const { children } = await server.callApi(parent, "getHousehold", {});
    expect(children[0]?.enrollments[0]?.paidMonths).toMatchObject([{ paidOn: getSeoulDate() }]);
  },
);

test(
  "today's refund is readable offline after a restart",
  { tag: "@refund-estimate" },
  async ({ app, page, server, t }) => {
    const parent = await server.createUser("parent");
    const schedule = buildSchedule(EVERY_WEEKDAY, "15:00", "16:00");
    await addChild(server, parent, CHILD, [buildEnrollment("Bareun", 300_000, { schedule })]);
    const family = new FamilyDriver(app, t);
    await family.openDashboard(parent);
    await expect(page.getByRole("button", { name: /^Bareun Jiwoo/ })).toBeVisible();
    await app.simulateDevice({ isOffline: true });
    await app.restart();
    await app.openTab("Home");

    await page.getByRole("button", { name: /^Jiwoo.*1 academy/ }).click();
    await family.pressRow("Bareun Math");
    await family.pressRow("Refund estimate");

    const headline = page.getByText("11 of 31 classes held.").locator("..");
    await expect(headline).toContainText("₩150,000");
  },
);

test(
  "the year lists tax certificates only for the preschool child",
  { tag: "@year-summary" },
  async ({ app, page, server, t }) => {
    const parent = await server.createUser("parent");
    await addChild(server, parent, CHILD, [buildEnrollment("Piano", 100_000)]);
    await addChild(server, parent, { name: "Minjun", grade: "middle2" }, [
      buildEnrollment("Bareun Math", 250_000),
    ]);
    await new FamilyDriver(app, t).openDashboard(parent);

    await page.getByRole("button", { name: /in review 1 tax certificate/ }).click();

    const certificates = page
      .getByRole("heading", { name: "Ask for a tax certificate" })
      .locator("../..");
    await expect(certificates).toContainText("Piano");
    await expect(certificates).not.toContainText("Bareun Math");
  },
);

test("My Family opens offline for the first time after sign-in", async ({
  app,
  page,
  server,
  t,
}) => {
  const parent = await server.createUser("parent");
  const response = page.waitForResponse("**/me/household");
  await app.launch({ user: parent });
  await (await response).finished();
  await app.simulateDevice({ isOffline: true });

  await app.openTab("Home");
  await new FamilyDriver(app, t).addChild("Jiwoo");

  await expect(page.getByRole("button", { name: /^Jiwoo/ })).toContainText("pending");
});

test.describe("an academy from Compare", () => {
  let parent: TestUser;

  test.beforeEach(async ({ app, page, server }) => {
    const family = await server.createFamily();
    parent = family.parent;
    await compareAcademy(server, parent, "한걸음수학학원");
    await app.launch({ user: parent });
    await app.openTab("Compare");
    await app.pressButton("Enroll a child at 한걸음수학학원");
    await page.getByRole("dialog").getByRole("button", { name: family.child.name }).click();
  });

  async function saveEnrollment(family: FamilyDriver, page: Page, server: ServerDriver) {
    const response = page.waitForResponse(/enrollments$/);
    await family.pressSave();
    await response;
    const { children } = await server.callApi(parent, "getHousehold", {});
    return children[0].enrollments[0];
  }

  test("fills in its course's fee", async ({ app, page, server, t }) => {
    const enrollment = await saveEnrollment(new FamilyDriver(app, t), page, server);

    expect(enrollment.items[0].amountKRW).toBe(enrollment.listedFee?.monthlyFeeKRW);
  });

  test("fills in its published times", async ({ app, page, server, t }) => {
    const family = new FamilyDriver(app, t);
    await family.pressRow("Use the academy's timetable");
    await page.getByRole("radio", { name: "중2 정규반" }).click();

    const enrollment = await saveEnrollment(family, page, server);

    expect(enrollment.schedules[0].slots).toContainEqual(
      expect.objectContaining({ weekday: 2, start: "17:00" }),
    );
  });
});
