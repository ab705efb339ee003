import { createPositionAtDistance } from "../dev/samplePosition";
import { createScanningFamily } from "./support/attendance";
import { expect, test } from "./support/fixtures";
import { listPushes, sendNotification } from "./support/pushes";
import { createRosterFamily } from "./support/roster";
import { openSharedPdf, readQrCode } from "./support/sharedPdf";

test(
  "a scan 80 m from the academy sends the parent an In push",
  { tag: "@acceptance-06" },
  async ({ app, page, server }) => {
    const { student, parent, qrPayload } = await createScanningFamily(server, "등원확인학원");
    await server.callApi(parent, "updateProfile", { body: { language: "en" } });
    await app.launch({ user: student, simulation: { position: createPositionAtDistance(80) } });
    await app.openTab("Home");

    await app.pressButton("Scan attendance QR");
    await app.simulateDevice({ qrPayload });

    await expect(page.getByText("Checked In!")).toBeVisible();
    await expect.poll(() => listPushes(server, parent)).toMatchObject([{ title: "In" }]);
  },
);

test("a parent's home shows a scanned arrival", async ({ app, page, server }) => {
  const { student, parent, code } = await createScanningFamily(server, "도착확인학원");
  await server.callApi(student, "recordScan", {
    body: { ...code, ...createPositionAtDistance(80) },
  });

  await app.launch({ user: parent });
  await app.openTab("Home");

  await expect(page.getByText("민준 has arrived")).toBeVisible();
});

test(
  "a scan 400 m from the academy is rejected and sends no push",
  { tag: "@acceptance-07" },
  async ({ app, page, server }) => {
    const { student, parent, qrPayload } = await createScanningFamily(server, "거리확인학원");
    await app.launch({ user: student, simulation: { position: createPositionAtDistance(400) } });
    await app.openTab("Home");

    await app.pressButton("Scan attendance QR");
    await app.simulateDevice({ qrPayload });

    await expect(page.getByText("Move closer to the academy.")).toBeVisible();
    // A later notification through the same queue shows that no earlier push is pending.
    await sendNotification(server, parent, { kind: "attendance", title: "Later", body: "Later" });
    expect(await listPushes(server, parent)).toMatchObject([{ title: "Later" }]);
  },
);

test(
  "scanning is disabled with a note while offline",
  { tag: "@acceptance-12" },
  async ({ app, page, server }) => {
    await app.launch({ user: await server.getSampleUser("student") });
    await app.openTab("Home");

    await app.simulateDevice({ isOffline: true });

    await expect(page.getByRole("button", { name: "Scan attendance QR" })).toBeDisabled();
    await expect(page.getByText("You can't scan while offline")).toBeVisible();
  },
);

test("the poster preview shows a readable QR code", async ({ app, page, server }) => {
  const { director, qrPayload } = await createScanningFamily(server, "미리보기학원");
  await app.launch({ user: director });

  await app.pressButton("Entrance QR code");

  expect(await readQrCode(page.getByRole("img", { name: "Entrance QR code" }))).toBe(qrPayload);
});

test("a student scans the poster that a director printed", async ({ app, page, server }) => {
  const { director, student } = await createRosterFamily(server, "포스터확인학원");
  await app.launch({ user: director });
  await app.openTab("Home");
  for (const label of ["Entrance QR code", "Set the entrance", "My location", "Save"]) {
    await app.pressButton(label);
  }
  await app.pressButton("Print A4 poster");
  const qrPayload = await readQrCode(await openSharedPdf(page));

  await app.launch({ user: student, simulation: { qrPayload } });
  await app.openTab("Home");
  await app.pressButton("Scan attendance QR");

  await expect(page.getByText("Checked In!")).toBeVisible();
});
