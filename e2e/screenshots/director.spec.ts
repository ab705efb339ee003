import { randomUUID } from "node:crypto";
import { expect, test } from "../support/fixtures";
import { listPushes } from "../support/pushes";
import { fillVerificationForm, fillStudyRoomForm, getTestRegistry } from "../support/verification";

const LONG_ACADEMY_NAME = "대치프리미엄영재사고력수학과학논술입시전문학원 제2캠퍼스 중등심화관";

test("verification form", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.createUser("director") });
  await app.openTab("Home");
  await captureScreen("director-home-unverified");
  await fillVerificationForm(app, t, {
    academyName: "한걸음수학학원",
    businessNo: "1234567890",
    representativeName: "김예시",
    openingDate: "19.3.4",
  });
  await app.pressButton(t("verification.form.submit"));
  await captureScreen("director-verification-checksum");
  await page.getByRole("radio", { name: t("verification.form.unlisted") }).click();
  await app.simulateDevice({ isOffline: true });
  await captureScreen("director-verification-study-room-offline");
});

test("verification states", async ({ app, page, server, t, captureScreen }) => {
  const { numbers, representativeName, openingDate } = await getTestRegistry(server);
  const { academy } = await server.createAcademyOwner(LONG_ACADEMY_NAME);
  const user = await server.createUser("director");
  for (const state of ["outage", "unrelated", "closed"] as const) {
    const body = {
      academyId: academy.id,
      businessNo: numbers[state],
      representativeName,
      openingDate,
    };
    await server.callApi(user, "submitVerification", { body });
    await app.launch({ user });
    await app.openTab("Home");
    await expect(page.getByText(numbers[state].slice(5))).toBeVisible();
    await captureScreen(`director-status-${state}`);
  }
  await app.pressButton(t("verification.withdraw"));
  await captureScreen("director-status-withdraw");
});

test("operator decisions", async ({ app, page, server, t, captureScreen }) => {
  const registry = await getTestRegistry(server);
  const user = await server.createUser("director");

  async function decideAndTapPush(decision: string, reason?: string) {
    const previousCount = (await listPushes(server, user)).length;
    await server.postDevRoute("/verification-decisions", { userId: user.id, decision, reason });
    await expect.poll(() => listPushes(server, user)).toHaveLength(previousCount + 1);
    await app.simulateDevice({ tappedNotification: (await listPushes(server, user)).at(-1) });
  }

  await app.launch({ user, simulation: { notificationPermission: "undetermined" } });
  await app.openTab("Home");
  const businessNo = registry.numbers.matching;
  await fillStudyRoomForm(app, t, { ...registry, academyName: "도담공부방", businessNo });
  await page.getByText(t("verification.newListing.note")).scrollIntoViewIfNeeded();
  await captureScreen("director-verification-study-room");
  await app.pressButton(t("verification.form.submit"));
  await page.getByText(t("notifications.prompt.title")).hover();
  await captureScreen("notifications-prompt");
  await app.pressButton(t("notifications.turnOn"));

  await decideAndTapPush("reject", "신고번호가 교육청 자료와 달라요. 신고증명서를 확인해 주세요.");
  await expect(page.getByText(t("verification.reason.declined.title"))).toBeVisible();
  await captureScreen("director-status-declined");
  await app.pressButton(t("verification.retry"));
  await app.pressButton(t("verification.form.submit"));
  await expect(page.getByText(t("verification.reason.operatorReview.title"))).toBeVisible();

  await decideAndTapPush("approve");
  await expect(page.getByText(t("myAcademy.setup.title"))).toBeVisible();
  await app.openScreen("Listing");
  await app.pressButton(t("listing.preview"));
  await captureScreen("director-study-room-detail");

  await decideAndTapPush("revoke", "교육청에 교습 중지 신고가 접수되었어요.");
  await expect(page.getByText(t("verification.reason.revoked.title"))).toBeVisible();
  await captureScreen("director-status-revoked");
});

test("rejected profile edit", async ({ app, page, server, t, captureScreen }) => {
  const { director, academy } = await server.createAcademyOwner("소개거절학원");
  // The form allows no invalid input, so the request's body is replaced.
  await page.route(`**/academies/${academy.id}`, (route, request) =>
    route.fallback(request.method() === "PATCH" ? { postData: { name: "" } } : {}),
  );
  await app.launch({ user: director });
  await app.openScreen("Listing");
  await page.getByRole("button", { name: t("listing.profile.title") }).click();
  const introductionField = page.getByRole("textbox", { name: t("listing.profile.introduction") });
  await introductionField.fill("소수 정예로 가르쳐요.");
  await app.pressButton(t("common.save"));
  await expect(
    page.getByRole("button", { name: t("editQueue.reopen"), exact: true }),
  ).toBeVisible();
  await captureScreen("director-listing-refused");
  await app.pressButton(t("editQueue.reopen"));
  await expect(introductionField).toHaveValue("소수 정예로 가르쳐요.");
  await captureScreen("director-profile-reopened");
});

test("new academy", async ({ app, page, server, t, captureScreen }) => {
  const { director } = await server.createAcademyOwner(LONG_ACADEMY_NAME);
  await app.launch({ user: director });
  await app.openTab("Home");
  await expect(page.getByText(t("myAcademy.setup.title"))).toBeVisible();
  await captureScreen("director-home-setup");
  await app.openScreen("InstructorList");
  await captureScreen("director-instructors-empty");
  await app.openScreen("TimetableEditor");
  await captureScreen("director-timetable-empty");
  await app.openScreen("CourseList");
  await captureScreen("director-courses-empty");
  await app.pressButton(t("listing.courses.add"));
  await app.pressButton(t("listing.courses.apply"));
  await captureScreen("director-courses-errors");
});

test("sample academy", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openTab("Home");
  await captureScreen("director-home-loaded");
  await app.openScreen("Listing");
  await captureScreen("director-listing-loaded");

  await app.openScreen("InstructorList");
  await page.getByRole("button", { name: "정한결" }).click();
  await captureScreen("director-instructors-form");
  await page.keyboard.press("Escape");

  await app.openScreen("TimetableEditor");
  await captureScreen("director-timetable-loaded");
  await page
    .getByRole("button", { name: /\d\d:\d\d/ })
    .first()
    .click();
  await captureScreen("director-timetable-form");
  await app.pressButton(t("common.delete"));
  await captureScreen("director-timetable-delete");
  await app.pressButton(t("common.cancel"));
  await page.keyboard.press("Escape");

  await app.openScreen("CourseList");
  await page.getByRole("button", { name: "320,000" }).first().click();
  await page.getByRole("radio", { name: t("listing.courses.pricing.hourly") }).click();
  await page.getByRole("textbox", { name: t("listing.courses.hourlyRate") }).fill("21000");
  await captureScreen("director-courses-form");
  await app.pressButton(t("compare.extras.commonLabels.차량비"));
  await page.keyboard.type("12345678");
  await page.getByRole("switch").scrollIntoViewIfNeeded();
  await captureScreen("director-courses-extras");
  await app.pressButton(t("listing.courses.apply"));
  await captureScreen("director-courses-draft");
});

test("simultaneous classes", async ({ app, page, server, captureScreen }) => {
  const { director, academy } = await server.createAcademyOwner("시간표학원");
  for (const [index, name] of [
    "초등 사고력 심화반",
    "중1 A반",
    "중2 내신 집중반",
    "고1 B반",
  ].entries()) {
    const slots = [0, 1, 3].map((weekday) => ({
      weekday,
      start: `1${5 + (index % 2)}:00`,
      end: "18:30",
    }));
    const path = { academyId: academy.id, classId: randomUUID() };
    await server.callApi(director, "saveClass", { path, body: { name, slots } });
  }
  await app.launch({ user: director });
  await app.openScreen("TimetableEditor");
  await expect(page.getByRole("radio", { name: /^(월|Mon)$/ })).toBeChecked();
  await captureScreen("director-timetable-simultaneous");
  await page.getByRole("button", { name: "중1 A반" }).first().click();
  await captureScreen("director-timetable-weekdays");
});

test("offline profile edit", async ({ app, page, server, t, captureScreen }) => {
  const { director } = await server.createAcademyOwner(LONG_ACADEMY_NAME);
  await app.launch({ user: director });
  await app.openScreen("Listing");
  await page.getByRole("button", { name: t("listing.profile.title") }).click();
  await captureScreen("director-profile-form");
  await app.simulateDevice({ isOffline: true });
  await page
    .getByRole("textbox", { name: t("listing.profile.introduction") })
    .fill("소수 정예로 가르쳐요.");
  await app.pressButton(t("common.save"));
  await captureScreen("director-listing-pending");
});

test("loading and failure", async ({ app, server, captureLoadingAndError }) => {
  await captureLoadingAndError("director-listing", "getListing", async () => {
    await app.launch({ user: await server.getSampleUser("director") });
    await app.openScreen("Listing");
  });
});

test("an unverified director", async ({ app, server, captureScreen }) => {
  await app.launch({ user: await server.createUser("director") });
  await app.openScreen("Listing");
  await captureScreen("director-listing-unverified");
});
