import { createScanningFamily } from "./support/attendance";
import { doubleTap } from "./support/doubleTap";
import { FamilyDriver } from "./support/FamilyDriver";
import { expect, test } from "./support/fixtures";
import { createReceivedInquiry } from "./support/inquiries";
import { createOverdueFamily } from "./support/roster";

// The second tap must be able to land during an animation.
test.use({ contextOptions: { reducedMotion: "no-preference" } });

/** Collects the URL of each request that writes to an academy from now on. */
function recordWrites(page) {
  const urls = [];
  page.on("request", (request) => {
    if (request.method() !== "GET" && request.url().includes("/academies/"))
      urls.push(request.url());
  });
  return urls;
}

for (const intervalMs of [120, 350]) {
  test.describe(`two taps ${intervalMs} ms apart`, () => {
    test("record a check-in and no check-out", async ({ app, page, server }) => {
      const { director } = await createScanningFamily(server, `연타출결${intervalMs}학원`);
      await app.launch({ user: director });
      await app.openScreen("AttendanceBook");
      const writes = recordWrites(page);

      await doubleTap(page.getByRole("button", { name: /in now$/ }), intervalMs);

      await expect(page.getByRole("button", { name: /out now$/ })).toBeVisible();
      expect(writes).toHaveLength(1);
    });

    test("pay one month", async ({ app, page, server }) => {
      const family = await createOverdueFamily(server, `연타수납${intervalMs}학원`);
      await app.launch({ user: family.director });
      await app.openScreen("RosterEntry", { rosterEntryId: family.rosterEntry.id });
      const writes = recordWrites(page);

      const receiveButton = page.getByRole("button", { name: /received for/ });
      const firstMonthLabel = await receiveButton.innerText();

      await doubleTap(receiveButton, intervalMs);

      await expect(page.getByText("Paid", { exact: true })).toHaveCount(1);
      await expect(receiveButton).not.toHaveText(firstMonthLabel, { useInnerText: true });
      expect(writes).toHaveLength(1);
    });

    test("move one inquiry", async ({ app, page, server }) => {
      const owner = await createReceivedInquiry(server, `연타상담${intervalMs}학원`);
      await server.callApi(await server.createUser("parent"), "sendInquiry", {
        path: { academyId: owner.academy.id },
        body: { name: "Jiwoo", phone: "01000000352", childGrade: "middle2", message: "Hello" },
      });
      await app.launch({ user: owner.director });
      await app.openScreen("InquiryBoard");
      const writes = recordWrites(page);

      await doubleTap(page.getByRole("button", { name: /to Contacted$/ }).first(), intervalMs);

      await expect(page.getByRole("radio", { name: "Contacted 1" })).toBeVisible();
      expect(writes).toHaveLength(1);
    });

    test("save a child without a warning about unsaved input", async ({ app, page, server, t }) => {
      const family = new FamilyDriver(app, t);
      await family.openDashboard(await server.createUser("parent"));
      await app.pressButton(t("family.child.add"));
      await family.fillField(t("family.child.name"), "Minjun");
      await family.selectOption(t("domain.childGrade.middle1"));

      await doubleTap(page.getByRole("button", { name: "Save" }), intervalMs);

      await expect(page.getByRole("dialog")).toBeHidden();
      await expect(page.getByText(t("forms.discardTitle"))).toBeHidden();
      await expect(page.getByRole("button", { name: /^Minjun/ })).toHaveCount(1);
    });

    test("end a fake call without starting the alarm below", async ({ app, page, server }) => {
      const { student } = await server.createFamily();
      await app.launch({ user: student });
      await app.openTab("Home");
      await expect(page.getByRole("heading", { name: /민준/ })).toBeVisible();
      const alarmTile = page.getByRole("button", { name: "Alarm", exact: true });
      const tileBox = await alarmTile.boundingBox();
      // At this height the call's End button is over the tile.
      await page.setViewportSize({ width: 390, height: Math.round(tileBox.y) + 120 });
      await app.openScreen("IncomingCall", { callerName: "Mom" });
      await app.pressButton("Accept");
      const getSound = () => page.evaluate(() => window.preview.simulation.getState().playingSound);

      const { x, y } = await doubleTap(page.getByRole("button", { name: /^End/ }), intervalMs);

      await expect(alarmTile).toBeVisible();
      expect(await getSound()).toBeNull();
      await page.mouse.click(x, y);
      await expect.poll(getSound).toBe("siren");
    });
  });
}

test("two fast taps on a stepper move two months", async ({ app, page, server }) => {
  const { parent, child } = await createScanningFamily(server, "연타달력학원");
  await page.clock.setSystemTime("2027-03-15T12:00+09:00");
  await app.launch({ user: parent });
  await app.openScreen("ChildAttendance", { childId: child.id });

  await doubleTap(page.getByRole("button", { name: "Previous month" }), 120);

  await expect(page.getByText(/^Jan\w* 2027$/)).toBeVisible();
});
