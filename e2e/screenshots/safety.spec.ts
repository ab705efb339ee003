import { createPositionAtDistance } from "../../dev/samplePosition";
import { buildAttendanceEvent, buildChildDay } from "../../test/factories/attendance";
import { getSeoulDate } from "../support/clock";
import { expect, test } from "../support/fixtures";
import { MapDriver } from "../support/MapDriver";

const LONG_NAME = "세상에서 민준이를 제일 사랑하는 우리 외할머니 Grandma Kim";

test("location sharing", async ({ app, page, server, t, captureScreen }) => {
  const { parent, student, child } = await server.createFamily();
  await app.launch({ user: student, simulation: { locationAccess: "permissionDenied" } });
  await app.openTab("Home");
  await captureScreen("safety-student-home");
  await app.pressButton(t("safety.sharing.title"));
  await expect(page.getByText(t("safety.audit.emptyTitle"))).toBeVisible();
  await page.getByRole("switch").click();
  await page.getByRole("button", { name: t("safety.consent.agree") }).hover();
  await captureScreen("safety-sharing-consent");
  await app.pressButton(t("safety.consent.agree"));
  await expect(page.getByText(t("safety.consent.title"))).toBeHidden();
  await captureScreen("safety-sharing-denied");

  await app.simulateDevice({ locationAccess: "granted" });
  await page.getByRole("switch").click();
  await expect(page.getByText(t("formats.justNow"))).toBeVisible();
  await captureScreen("safety-sharing-background");
  await server.callApi(parent, "updateProfile", { body: { displayName: LONG_NAME } });
  await server.callApi(parent, "getChildLocation", { path: { childId: child.id } });
  await app.simulateDevice({ positionUpdateMode: "foreground" });
  await app.restart();
  await app.openScreen("LocationSharing");
  await captureScreen("safety-sharing-foreground");
  await app.simulateDevice({ isOffline: true });
  await page.getByRole("switch").click();
  await expect(page.getByText(t("safety.sharing.stopPending"))).toBeVisible();
  await captureScreen("safety-sharing-offline");

  await app.launch({ user: await server.getSampleUser("student") });
  await app.openScreen("LocationSharing");
  await captureScreen("safety-sharing-audit");
  await app.launch({ user: await server.createUser("student") });
  await app.openScreen("LocationSharing");
  await captureScreen("safety-sharing-unpaired");
});

test("live map", async ({ app, page, server, t, captureScreen }) => {
  const { parent, student, child } = await server.createFamily();
  const receivePush = () =>
    app.simulateDevice({ receivedNotification: { title: "", body: "", data: {} } });
  await app.launch({ user: parent });
  await app.openScreen("LiveMap", { childId: child.id });
  await app.pressButton(t("safety.liveMap.ask"));
  await expect(page.getByText(t("safety.liveMap.asked"))).toBeVisible();
  await captureScreen("safety-map-asked");

  await server.callApi(student, "giveLocationConsent", {});
  const path = { shareId: (await server.callApi(student, "startLocationShare", {})).id };
  await receivePush();
  await expect(page.getByText(t("safety.liveMap.waiting.title"))).toBeVisible();
  await captureScreen("safety-map-waiting");
  const body = { ...createPositionAtDistance(80), accuracyM: 45 };
  await server.callApi(student, "updateSharedPosition", { path, body });
  await receivePush();
  await new MapDriver(page).waitForTiles();
  await captureScreen("safety-map-live");
  await new MapDriver(page).frameElement.dispatchEvent("error", { bubbles: false });
  await captureScreen("safety-map-failed");

  await app.pressButton(t("common.tryAgain"));
  await new MapDriver(page).waitForTiles();
  const alarmId = crypto.randomUUID();
  await server.callApi(student, "sendAlarmAlert", {
    body: { id: alarmId, hasLocationAccess: true },
  });
  await page.route("**/children/*/location", async (route) => {
    const location = await server.callApi(parent, "getChildLocation", {
      path: { childId: child.id },
    });
    await route.fulfill({
      json: { ...location, position: { ...location.position, ageSeconds: 420 } },
    });
  });
  await receivePush();
  await expect(page.getByText(t("safety.liveMap.stale"))).toBeVisible();
  await captureScreen("safety-map-stale");
  await app.simulateDevice({ isOffline: true });
  await captureScreen("safety-map-offline");
  await page.unrouteAll({ behavior: "wait" });

  await server.callApi(student, "stopAlarm", { path: { alarmId }, body: { isSafe: true } });
  await server.callApi(student, "endLocationShare", { path });
  await app.simulateDevice({ isOffline: false });
  await expect(page.getByText(t("safety.liveMap.ended.message"))).toBeVisible();
  await captureScreen("safety-map-ended");
  await server.callApi(student, "signOut", {});
  await receivePush();
  await expect(page.getByText(t("safety.liveMap.unpaired.title"))).toBeVisible();
  await captureScreen("safety-map-unpaired");
  await app.pressButton(t("linking.phone.pair"));
  await expect(page.getByText(t("linking.phone.signedOut"))).toBeVisible();
  await captureScreen("safety-child-detail");
});

test("live map without street tiles", async ({ app, page, server, t, captureScreen }) => {
  const { parent, student, child } = await server.createFamily();
  await server.callApi(student, "giveLocationConsent", {});
  const path = { shareId: (await server.callApi(student, "startLocationShare", {})).id };
  await server.callApi(student, "updateSharedPosition", {
    path,
    body: createPositionAtDistance(80),
  });
  await page.route(/\.pmtiles/, (route) => route.abort());
  await app.launch({ user: parent });
  await app.openScreen("LiveMap", { childId: child.id });
  await expect(new MapDriver(page).frame.getByText(t("map.outlineNotice"))).toBeVisible();
  await captureScreen("safety-map-outline");
});

test("location chip in today's status card", async ({ app, page, server, t, captureScreen }) => {
  const { parent, child } = await server.createFamily();
  const date = getSeoulDate();
  const events = [buildAttendanceEvent("in", "15:58")];
  const items = [buildChildDay({ childId: child.id, childName: child.name, events })];
  await page.route("**/me/attendance", (route) => route.fulfill({ json: { date, items } }));
  await app.launch({ user: parent });
  await app.openTab("Home");
  await expect(page.getByText(t("safety.family.chip"), { exact: true }).last()).toBeVisible();
  await captureScreen("safety-family-today");
});

for (const [mode, state] of [
  ["hang", "loading"],
  ["fail", "error"],
] as const) {
  test(`sharing and live map ${state}`, async ({ app, server, captureScreen }) => {
    const { parent, student, child } = await server.createFamily();
    const options = { isLoading: mode === "hang" };
    await app.interruptOperation("listLocationShares", mode);
    await app.interruptOperation("getChildLocation", mode);
    await app.launch({ user: student });
    await app.openScreen("LocationSharing");
    await captureScreen(`safety-sharing-${state}`, options);
    await app.launch({ user: parent });
    await app.openScreen("LiveMap", { childId: child.id });
    await captureScreen(`safety-map-${state}`, options);
  });
}

test("expired session", async ({ app, page, server, t, captureScreen }) => {
  const { student } = await server.createFamily();
  await server.callApi(student, "signOut", {});
  await app.launch({ user: student });
  await expect(page.getByText(t("signIn.sessionExpired"))).toBeVisible();
  await captureScreen("safety-sign-in-expired");
  await app.pressButton(t("alarm.title"));
  await captureScreen("safety-alarm-expired");
});

test("a share without location access", async ({ app, page, server, t, captureScreen }) => {
  const { parent, student } = await server.createFamily();
  await server.callApi(student, "giveLocationConsent", {});
  await app.launch({ user: student });
  await app.openScreen("LocationSharing");
  await page.getByRole("switch").click();
  await expect(page.getByText(t("formats.justNow"))).toBeVisible();
  await app.simulateDevice({ locationAccess: "permissionDenied" });
  await app.restart();
  await expect(page.getByText(t("safety.sharing.status.paused"))).toBeVisible();
  await captureScreen("safety-student-paused");

  await app.launch({ user: parent });
  await app.openTab("Home");
  await expect(page.getByText(t("safety.family.share.paused"))).toBeVisible();
  await captureScreen("safety-family-paused");
});

test("fake call", async ({ app, page, t, captureScreen }) => {
  await app.launch();
  await app.openTab("Home");
  await captureScreen("safety-guest-home");
  await app.pressButton(t("safety.fakeCall.title"));
  await captureScreen("safety-call-setup");
  await page.getByRole("radio", { name: t("safety.fakeCall.callers.custom") }).click();
  await page.getByLabel(t("safety.fakeCall.customName")).fill(LONG_NAME);
  await captureScreen("safety-call-custom");
  await app.pressButton(t("safety.fakeCall.start", { seconds: 5 }));
  await captureScreen("safety-call-countdown");
  await page.getByRole("button", { name: t("safety.call.accept") }).waitFor();
  await captureScreen("safety-call-ringing");
  await app.pressButton(t("safety.call.accept"));
  await page.getByRole("switch", { name: t("safety.call.controls.speaker") }).click();
  await captureScreen("safety-call-accepted");
});
