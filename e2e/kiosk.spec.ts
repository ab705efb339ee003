import { expect, test } from "./support/fixtures";
import {
  endSessionOnServer,
  exceedWrongNumberLimit,
  setUpKiosk,
  typeNumber,
} from "./support/kiosk";

test.describe("kiosk", { tag: "@kiosk" }, () => {
  test("records an arrival after a restart", async ({ app, page, server, t }) => {
    const { attendanceNumber } = await setUpKiosk({ app, server, t });
    await page.reload();

    await typeNumber(app, attendanceNumber);
    await app.pressButton("Yes, that's me");

    await expect(page.getByText("Welcome, 하린!")).toBeVisible();
  });

  test("ends the owner's session", async ({ app, server, t }) => {
    const { director } = await setUpKiosk({ app, server, t });

    await expect(() =>
      expect(server.callApi(director, "listMemberships", {})).rejects.toThrow("401"),
    ).toPass();
  });

  test("erases the roster from the device", async ({ app, page, server, t }) => {
    await setUpKiosk({ app, server, t });

    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain("강하린");
  });

  test("pauses after repeated wrong numbers", async ({ app, page, server, t }) => {
    await setUpKiosk({ app, server, t });

    await exceedWrongNumberLimit({ app, server, t });

    await expect(page.getByRole("button", { name: "1", exact: true })).toBeDisabled();
  });

  test("returns to the guest app after its session ends", async ({ app, page, server, t }) => {
    await setUpKiosk({ app, server, t });
    await endSessionOnServer({ app, server, t });

    await page.reload();
    await app.pressButton("Go to the app");

    await expect(page.getByRole("tablist")).toBeVisible();
  });

  test("ends after a long press on the mascot", async ({ app, page, server, t }) => {
    await setUpKiosk({ app, server, t });

    await page.getByRole("img", { name: "Hakwongil mascot" }).click({ delay: 5500 });
    await app.pressButton("Stop");

    await expect(page.getByRole("tablist")).toBeVisible();
  });

  test("is revoked from the Members screen", async ({ app, page, server }) => {
    const { director, academy } = await server.createAcademyOwner("해제수학학원");
    const kiosk = await server.callApi(director, "createKiosk", {
      path: { academyId: academy.id },
      body: { name: "Lobby" },
    });
    await app.launch({ user: director });
    await app.openScreen("Members");

    await app.pressButton("Remove Lobby");
    await app.pressButton("Remove");

    await expect(page.getByText("Lobby")).toHaveCount(0);
    await expect(server.callApi(kiosk, "getKioskSession", {})).rejects.toThrow("401");
  });
});
