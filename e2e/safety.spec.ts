import { createPositionAtDistance } from "../dev/samplePosition";
import { AppDriver } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";
import { MapDriver } from "./support/MapDriver";
import { listPushes } from "./support/pushes";

const getPlayingSound = ({ page }: AppDriver) =>
  page.evaluate(() => window.preview.simulation.getState().playingSound);

test("a guardian's map follows a student until they turn sharing off", async ({
  app,
  page,
  server,
  browser,
}) => {
  const { parent, student } = await server.createFamily();
  await app.launch({ user: student });
  await app.openTab("Home");
  await app.pressButton("Share location");
  await page.getByRole("switch").click();
  await app.pressButton("Agree and turn on");
  await expect(page.getByText("just now")).toBeVisible();

  const guardianApp = new AppDriver(await browser.newPage());
  await guardianApp.launch({ user: parent });
  await guardianApp.openTab("Home");
  await guardianApp.pressButton("민준's location");
  const map = new MapDriver(guardianApp.page);
  const marker = map.getMarkers("person");
  await expect(marker).toBeVisible();
  // After a drag the camera stays in place, so the marker moves on the screen.
  await map.dragRight(40);
  const getMarkerY = async () => (await marker.boundingBox())?.y ?? NaN;
  const initialY = await getMarkerY();

  await app.simulateDevice({ position: createPositionAtDistance(200) });
  await expect.poll(getMarkerY, { timeout: 20_000 }).toBeLessThan(initialY - 50);

  await page.getByRole("switch").click();
  await expect(guardianApp.page.getByText(/^Sharing ended/)).toBeVisible({ timeout: 20_000 });
  await guardianApp.page.close();
});

test("the alarm sounds at one tap, alerts the guardian and stops only when held", async ({
  app,
  page,
  server,
}) => {
  const { parent, student } = await server.createFamily();
  await app.launch({ user: student });
  await app.openTab("Home");

  await app.pressButton("Alarm");
  await expect.poll(() => getPlayingSound(app)).toBe("siren");
  await app.pressButton("Press and hold to stop");
  await expect(page.getByText(/^Guardians alerted/)).toBeVisible({ timeout: 20_000 });
  await expect.poll(() => listPushes(server, parent)).toMatchObject([{ data: { kind: "alarm" } }]);

  await page.getByRole("button", { name: "Press and hold to stop" }).hover();
  await page.mouse.down();
  await expect.poll(() => getPlayingSound(app)).toBeNull();
  await expect(page.getByRole("button", { name: "Fake call" })).toBeVisible();
});

test("a guardian can be called from the alarm after an offline restart", async ({
  app,
  page,
  server,
}) => {
  const { parent, student } = await server.createFamily();
  await server.callApi(parent, "updateProfile", { body: { phone: "01012345678" } });
  await app.launch({ user: student });
  await app.openTab("Home");
  await expect(page.getByRole("heading", { name: /민준/ })).toBeVisible();
  await app.simulateDevice({ isOffline: true });
  await app.restart();
  await app.openTab("Home");

  await app.pressButton("Alarm");
  await app.pressButton("Call 김하늘");

  await expect(page.getByText(/^Guardians not alerted yet/)).toBeVisible();
  expect(await app.getSystemCalls()).toContainEqual({
    name: "openDialer",
    argument: "01012345678",
  });
});

test("a fake call rings offline and shows a timer when accepted", async ({ app, page, server }) => {
  await app.launch({ user: await server.createUser("parent"), simulation: { isOffline: true } });
  await app.openTab("Home");
  await app.pressButton("Fake call");
  await page.getByRole("radio", { name: "Dad" }).click();

  await app.pressButton("Ring in 5 seconds");
  await expect.poll(() => getPlayingSound(app), { timeout: 20_000 }).toBe("ringtone");
  await expect(page.getByRole("heading", { name: "Dad" })).toBeVisible();

  await app.pressButton("Accept");
  await expect(page.getByText(/^00:0[1-9]$/)).toBeVisible();
  expect(await getPlayingSound(app)).toBeNull();
});

test("a declined fake call does not return to its setup screen", async ({ app, page }) => {
  await app.launch();
  await app.openTab("Home");
  await app.pressButton("Fake call");
  await app.pressButton("Ring in 5 seconds");

  await app.pressButton("Decline");

  await expect(page.getByRole("button", { name: "Fake call" })).toBeVisible();
});

test("a student whose session has ended still reaches the alarm in one tap", async ({
  app,
  page,
  server,
}) => {
  const { student } = await server.createFamily();
  await server.callApi(student, "signOut", {});
  await app.launch({ user: student });
  await expect(page.getByText("Your session ended.")).toBeVisible();

  await app.pressButton("Alarm");

  await expect.poll(() => getPlayingSound(app)).toBe("siren");
});
