import { createPositionAtDistance } from "../../dev/samplePosition";
import {
  buildAttendanceEvent,
  buildChildDay,
  buildStudentSession,
} from "../../test/factories/attendance";
import { expect, test } from "../support/fixtures";
import { MapDriver } from "../support/MapDriver";
import { createAlarmedFamily, createCallableFamily, holdToStopAlarm } from "../support/safety";

test("a student's alarm", async ({ app, page, server, t, captureScreen }) => {
  const { student } = await createCallableFamily(server, ["엄마", "아빠", "외할머니"]);
  await server.callApi(student, "giveLocationConsent", {});
  await app.launch({ user: student });
  await app.openScreen("Alarm");
  await expect(page.getByText("외할머니")).toBeVisible();
  await app.simulateDevice({ isOffline: true });
  await captureScreen("alarm-countdown");
  await app.pressButton(t("safety.callPolice"));
  await expect(page.getByText(t("alarm.status.retrying"))).toBeVisible();
  await captureScreen("alarm-offline");
  await app.pressButton(t("alarm.resume"));
  await app.simulateDevice({ isOffline: false });
  await expect(page.getByText(t("alarm.position.live"))).toBeVisible();
  await expect(page.getByText(t("alarm.status.sent"))).toBeVisible();
  await captureScreen("alarm-sent");

  for (const [status, openerName] of [
    ["accepted", null],
    ["opened", "엄마"],
  ] as const) {
    await page.route("**/me/alarm-alerts/*", (route) =>
      route.fulfill({ json: { isPushAccepted: false, openerName } }),
    );
    await expect(page.getByText(t(`alarm.status.${status}`, { name: openerName }))).toBeVisible();
    await captureScreen(`alarm-${status}`);
  }

  await app.simulateDevice({ isOffline: true });
  await holdToStopAlarm(app, t("alarm.holdToStop"));
  await page
    .getByRole("button", { name: t("alarm.safeDialog.later") })
    .last()
    .hover();
  await captureScreen("alarm-safe-dialog");
  await page
    .getByRole("button", { name: t("alarm.safeDialog.later") })
    .last()
    .click();
  await expect(page.getByText(t("alarm.safeDialog.title"))).toBeHidden();
  await page.getByRole("button", { name: t("alarm.safe") }).hover();
  await captureScreen("alarm-stop-pending");
});

test("a guardian's alarm", async ({ app, page, server, t, captureScreen }) => {
  const { parent, student, child, alarmId, shareId } = await createAlarmedFamily(server);
  const items = [
    buildChildDay({
      childId: child.id,
      classSessions: [],
      events: [buildAttendanceEvent("out", "15:40")],
    }),
    buildChildDay({
      childId: child.id,
      academyName: "푸른숲영어학원",
      classSessions: [buildStudentSession({ start: "16:30", end: "23:59" })],
    }),
  ].map((day) => ({ ...day, childName: child.name }));
  await page.route("**/me/attendance", (route) => route.fulfill({ json: { items } }));
  await app.launch({ user: parent });
  await app.openTab("Home");
  const alarmRow = page.getByRole("button", { name: t("alarm.guardian.active", { name: "" }) });
  await expect(alarmRow).toBeVisible();
  await captureScreen("alarm-guardian-home");
  await alarmRow.click();
  await expect(page.getByText(t("alarm.guardian.position.waiting.message"))).toBeVisible();
  await captureScreen("alarm-guardian-no-phone");

  await page.getByText(t("alarm.childPhone.add")).click();
  await page.getByLabel(t("alarm.childPhone.label")).fill("01012345678");
  await page.getByRole("button", { name: t("common.save") }).hover();
  await captureScreen("alarm-guardian-phone-form");
  await app.pressButton(t("common.save"));
  await expect(page.getByLabel(t("alarm.childPhone.label"))).toBeHidden();
  await captureScreen("alarm-guardian-waiting");

  const body = { ...createPositionAtDistance(80), accuracyM: 45 };
  await server.callApi(student, "updateSharedPosition", { path: { shareId }, body });
  await page.getByRole("button", { name: t("alarm.guardian.enlargeMap") }).waitFor();
  await new MapDriver(page).waitForTiles();
  await captureScreen("alarm-guardian-map");

  for (const phase of ["stopped", "safe"] as const) {
    await server.callApi(student, "stopAlarm", {
      path: { alarmId },
      body: { isSafe: phase === "safe" },
    });
    await expect(page.getByText(t(`alarm.guardian.${phase}`, { name: "" }))).toBeVisible();
    await captureScreen(`alarm-guardian-${phase}`);
  }
});

test("a guardian's alarm without a response", async ({ app, page, server, t, captureScreen }) => {
  const { parent, child } = await createAlarmedFamily(server);
  for (const [mode, status] of [
    ["hang", "loading"],
    ["fail", "failed"],
  ] as const) {
    await app.interruptOperation("getChildAlarm", mode);
    await app.interruptOperation("getChildLocation", mode);
    await app.launch({ user: parent });
    await app.openScreen("ChildAlarm", { childId: child.id });
    await expect(page.getByText(t(`alarm.guardian.position.${status}.title`))).toBeVisible();
    await captureScreen(`alarm-guardian-${status}`);
  }
});

test("a guardian's alarm with notifications off", async ({
  app,
  page,
  server,
  t,
  captureScreen,
}) => {
  const { parent } = await createAlarmedFamily(server);
  await app.launch({ user: parent, simulation: { notificationPermission: "denied" } });
  await app.openTab("Home");
  await expect(page.getByText(t("notifications.permissionOffTitle"))).toBeVisible();
  await captureScreen("alarm-guardian-home-notifications-off");
});
