import type { AppDriver } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";
import { listPushes } from "./support/pushes";
import {
  createAlarmedFamily,
  createCallableFamily,
  getPlayingSound,
  holdToStopAlarm,
} from "./support/safety";
import type { ServerDriver, TestUser } from "./support/ServerDriver";

const AFTER_COUNTDOWN = { timeout: 20_000 };

async function soundAlarm(app: AppDriver, student: TestUser) {
  await app.launch({ user: student });
  await app.openTab("Home");
  await app.pressButton("Alarm");
}

function expectPush(server: ServerDriver, guardian: TestUser, title: string) {
  const listTitles = async () => (await listPushes(server, guardian)).map((push) => push.title);
  return expect.poll(listTitles, AFTER_COUNTDOWN).toContain(title);
}

test("the alarm sounds at one tap", async ({ app, server }) => {
  await soundAlarm(app, (await server.createFamily()).student);

  await expect.poll(() => getPlayingSound(app)).toBe("siren");
});

test("the alarm alerts the guardian despite a tap on its stop button", async ({ app, server }) => {
  const { parent, student } = await server.createFamily();
  await soundAlarm(app, student);

  await app.pressButton("Press and hold to stop");

  await expectPush(server, parent, "긴급: 민준 학생의 경보음");
});

test("the alarm stops when its button is held", async ({ app, server }) => {
  await soundAlarm(app, (await server.createFamily()).student);

  await holdToStopAlarm(app);

  expect(await getPlayingSound(app)).toBeNull();
});

test("the alarm reports that its push was sent", async ({ app, page, server, t }) => {
  await soundAlarm(app, (await server.createFamily()).student);

  await expect(page.getByText(t("alarm.status.sent"))).toBeVisible(AFTER_COUNTDOWN);
});

test("a student sends the guardian a safety confirmation", async ({ app, server }) => {
  const { parent, student } = await server.createFamily();
  await soundAlarm(app, student);
  await app.pressButton("Call 112");
  await holdToStopAlarm(app);

  await app.page.getByRole("button", { name: "I'm safe" }).last().click();

  await expectPush(server, parent, "민준 학생: “저는 괜찮아요”");
});

test("a stalled alert reaches the guardian after a restart", async ({ app, page, server }) => {
  const { parent, student, child } = await server.createFamily();
  await app.interruptOperation("sendAlarmAlert", "fail");
  await soundAlarm(app, student);
  await app.pressButton("Call 112");
  await holdToStopAlarm(app);
  await app.restart();

  await page.unrouteAll();

  await expect
    .poll(() => server.callApi(parent, "getChildAlarm", { path: { childId: child.id } }))
    .toMatchObject({ alarm: { isSafe: false } });
});

test("a guardian can be called from the alarm after an offline restart", async ({
  app,
  page,
  server,
}) => {
  const { student } = await createCallableFamily(server, ["Mom"]);
  await app.launch({ user: student });
  await app.openTab("Home");
  await expect(page.getByRole("heading", { name: /민준/ })).toBeVisible();
  await app.simulateDevice({ isOffline: true });
  await app.restart();
  await app.openTab("Home");

  await app.pressButton("Alarm");
  await app.pressButton("Call Mom");

  expect(await app.getSystemCalls()).toContainEqual({
    name: "openDialer",
    argument: "01012345670",
  });
});

for (const viewport of [
  { width: 375, height: 667 },
  { width: 320, height: 640 },
]) {
  test(`every call button is visible at ${viewport.width}×${viewport.height}`, async ({
    app,
    page,
    server,
  }) => {
    const guardianNames = ["Mom", "Dad", "Grandma", "Grandpa"];
    await page.setViewportSize(viewport);

    await soundAlarm(app, (await createCallableFamily(server, guardianNames)).student);

    for (const name of [...guardianNames, "112"]) {
      await expect(page.getByRole("button", { name: `Call ${name}` })).toBeInViewport({ ratio: 1 });
    }
  });
}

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

test("the student's receipt names a guardian who opens the alarm", async ({
  app,
  page,
  server,
}) => {
  const { parent, student, alarmId } = await createAlarmedFamily(server);
  await app.launch({ user: parent });
  await app.openTab("Home");

  await page.getByRole("button", { name: /sounded the alarm/ }).click();

  await expect
    .poll(() => server.callApi(student, "getAlarmReceipt", { path: { alarmId } }))
    .toMatchObject({ openerName: "김하늘" });
});

test("the live map opens the alarm screen when an alarm has no position", async ({
  app,
  page,
  server,
}) => {
  const { parent, child } = await createAlarmedFamily(server);
  await app.launch({ user: parent });

  await app.openScreen("LiveMap", { childId: child.id });

  await expect(page.getByRole("heading", { name: "민준 sounded the alarm" })).toBeVisible();
});
