import { expect, test } from "../support/fixtures";
import {
  endSessionOnServer,
  exceedWrongNumberLimit,
  setUpKiosk,
  typeNumber,
} from "../support/kiosk";
import { createRosterFamily } from "../support/roster";

const VIEWPORTS = {
  "phone-landscape": { width: 844, height: 390 },
  "tablet-portrait": { width: 820, height: 1180 },
  "tablet-landscape": { width: 1180, height: 820 },
};

test("kiosk setup", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openScreen("Members");
  const setupRow = page.getByRole("button", { name: t("kiosk.list.add") });
  await setupRow.scrollIntoViewIfNeeded();
  await captureScreen("kiosk-list");
  await setupRow.click();
  await captureScreen("kiosk-setup");
});

test("kiosk check-in", async ({ app, page, server, t, captureScreen }) => {
  const { attendanceNumber } = await setUpKiosk({ app, server, t });
  await typeNumber(app, attendanceNumber);
  await expect(page.getByText(t("kiosk.confirm.question"))).toBeVisible();
  await captureScreen("kiosk-confirm");
  await app.pressButton(t("kiosk.confirm.yes"));
  await expect(page.getByRole("status")).toContainText("하린");
  await captureScreen("kiosk-recorded");
  for (const [name, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await app.pressButton("7");
    await captureScreen(`kiosk-${name}`);
  }
});

test("kiosk rejections", async ({ app, page, server, t, captureScreen }) => {
  await setUpKiosk({ app, server, t });
  await exceedWrongNumberLimit({ app, server, t });
  await captureScreen("kiosk-paused");
  await app.simulateDevice({ isOffline: true });
  await captureScreen("kiosk-offline");
  await app.simulateDevice({ isOffline: false });
  await endSessionOnServer({ app, server, t });
  await page.reload();
  await expect(page.getByText(t("kiosk.revoked.title"))).toBeVisible();
  await captureScreen("kiosk-revoked");
});

test("attendance number change", async ({ app, page, server, t, captureScreen }) => {
  const { director, rosterEntry } = await createRosterFamily(server, "새번호수학학원");
  await app.launch({ user: director });
  await app.openScreen("RosterEntry", { rosterEntryId: rosterEntry.id });
  await app.pressButton(t("familyInvites.reissue.open"));
  await captureScreen("attendance-number-confirm");

  await app.pressButton(t("familyInvites.reissue.confirm"));
  await expect(page.getByText(t("familyInvites.reissue.title"))).toBeHidden();
  await captureScreen("attendance-number-changed");
});
