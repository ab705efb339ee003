import type { AppDriver } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";
import { getPlayingSound } from "./support/safety";

const AFTER_DELAY = { timeout: 20_000 };

async function scheduleCall(app: AppDriver) {
  await app.launch({ simulation: { isOffline: true } });
  await app.openTab("Home");
  await app.pressButton("Fake call");
  await app.page.getByRole("radio", { name: "Dad" }).click();
  await app.pressButton("Ring in 5 seconds");
}

test("a fake call rings offline", async ({ app }) => {
  await scheduleCall(app);

  await expect.poll(() => getPlayingSound(app), AFTER_DELAY).toBe("ringtone");
});

test("a fake call shows the chosen caller", async ({ app, page }) => {
  await scheduleCall(app);

  await expect(page.getByRole("heading", { name: "Dad" })).toBeVisible(AFTER_DELAY);
});

test("an accepted fake call replaces the ringtone with a timer", async ({ app, page }) => {
  await scheduleCall(app);

  await app.pressButton("Accept");

  await expect(page.getByText(/^00:(?!00)\d\d$/)).toBeVisible();
  expect(await getPlayingSound(app)).toBeNull();
});

test("a declined fake call does not return to its setup screen", async ({ app, page }) => {
  await scheduleCall(app);

  await app.pressButton("Decline");

  await expect(page.getByRole("button", { name: "Fake call" })).toBeVisible();
});
