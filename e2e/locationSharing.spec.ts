import { createPositionAtDistance } from "../dev/samplePosition";
import type { AppDriver } from "./support/AppDriver";
import { expect, test as baseTest } from "./support/fixtures";
import { MapDriver } from "./support/MapDriver";

const AFTER_POLLING = { timeout: 20_000 };

/** `app` is a student who is sharing, and `guardianApp` shows that student's live map. */
const test = baseTest.extend<{ guardianApp: AppDriver }>({
  async guardianApp({ app, page, server, secondApp: guardianApp }, provide) {
    const { parent, student } = await server.createFamily();
    await app.launch({ user: student });
    await app.openTab("Home");
    await app.pressButton("Share location");
    await page.getByRole("switch").click();
    await app.pressButton("Agree and turn on");
    await expect(page.getByText("just now")).toBeVisible();

    await guardianApp.launch({ user: parent });
    await guardianApp.openTab("Home");
    await guardianApp.pressButton("민준's location");
    await expect(new MapDriver(guardianApp.page).getMarkers("person")).toBeVisible();
    await provide(guardianApp);
  },
});

test("a guardian's map follows a student who is sharing", async ({ app, guardianApp }) => {
  const map = new MapDriver(guardianApp.page);
  // After a drag the camera stays in place, so the marker moves on the screen.
  await map.dragRight(40);
  const getMarkerY = async () => (await map.getMarkers("person").boundingBox())?.y ?? NaN;
  const initialY = await getMarkerY();

  await app.simulateDevice({ position: createPositionAtDistance(200) });

  await expect.poll(getMarkerY, AFTER_POLLING).toBeLessThan(initialY - 50);
});

test("a guardian's map closes when the student turns sharing off", async ({
  page,
  guardianApp,
}) => {
  await page.getByRole("switch").click();

  await expect(guardianApp.page.getByText(/^Sharing ended/)).toBeVisible(AFTER_POLLING);
});
