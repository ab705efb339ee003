import type { DeviceSimulation } from "../../dev/deviceSimulation";
import { createPositionAtDistance } from "../../dev/samplePosition";
import { formatEntranceCode } from "../../src/utils/attendance/entranceCode";
import { createScanningFamily } from "../support/attendance";
import { expect, test } from "../support/fixtures";

test("scan results", async ({ app, page, server, t, captureScreen }) => {
  const { student, qrPayload } = await createScanningFamily(server, "푸른숲수학학원");
  await app.launch({ user: student });
  await app.openScreen("AttendanceScan");
  await expect(page.getByLabel(t("attendance.scan.torchOn"))).toBeVisible();
  await captureScreen("attendance-scan-ready");

  await app.simulateDevice({ qrPayload });
  await expect(page.getByText(t("attendance.scan.recorded.in"))).toBeVisible();
  await captureScreen("attendance-scan-in");

  await app.pressButton(t("common.confirm"));
  await app.openScreen("AttendanceScan");
  await app.simulateDevice({ qrPayload });
  await expect(page.getByText(t("attendance.scan.duplicate.in"))).toBeVisible();
  await captureScreen("attendance-scan-duplicate");

  await app.pressButton(t("attendance.scan.correction.out"));
  await app.pressButton(t("attendance.scan.correct"));
  await expect(page.getByText(t("attendance.scan.recorded.out"))).toBeVisible();
  await captureScreen("attendance-scan-corrected");
});

test("scan rejections", async ({ app, page, server, t, captureScreen }) => {
  const { student, code, qrPayload } = await createScanningFamily(server, "푸른들수학학원");
  const otherFamily = await createScanningFamily(server, "푸른산수학학원");
  const position = createPositionAtDistance(80);
  const forgedPayload = formatEntranceCode({ ...code, signature: "A".repeat(22) });
  const states: [name: string, title: string, changes: Partial<DeviceSimulation>][] = [
    ["far", t("attendance.scan.scanTooFar.title"), { position: createPositionAtDistance(400) }],
    ["forged", t("attendance.scan.invalidEntranceCode.title"), { qrPayload: forgedPayload }],
    ["other-code", t("attendance.scan.otherCode.title"), { qrPayload: "WIFI:S:academy;;" }],
    ["not-on-roster", t("attendance.scan.notOnRoster.title"), { qrPayload: otherFamily.qrPayload }],
    [
      "inaccurate",
      t("permissions.location.poorAccuracy.title"),
      { position: { ...position, accuracyM: 3000 } },
    ],
    [
      "location-denied",
      t("permissions.location.permissionDenied.title"),
      { locationAccess: "permissionDenied" },
    ],
    ["camera-denied", t("permissions.cameraDenied.title"), { cameraPermission: "denied" }],
    ["offline", t("attendance.scan.offline.title"), { isOffline: true }],
  ];
  await app.launch({ user: student });

  for (const [name, title, changes] of states) {
    await app.simulateDevice({ qrPayload, position, ...changes });
    await app.openScreen("AttendanceScan");
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
    await captureScreen(`attendance-scan-${name}`);
    await app.pressButton(t("common.close"));
  }
  await app.openTab("Home");
  await captureScreen("attendance-student-offline");
});

test("unpaired student", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.createUser("student", "남궁하늘") });
  await app.openTab("Home");
  await expect(page.getByText(t("studentHome.pairing.title"))).toBeVisible();
  await captureScreen("attendance-student-unpaired");
});
