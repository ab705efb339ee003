import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createFamily, createTwoGuardianFamily } from "../../../../dev/factories/families.ts";
import { readLocation } from "../../../../test/locationSharing.ts";
import { listPushBodies } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { purgeAlarmsJob } from "./jobs.ts";

const api = setUpTestApi();

const STOPPED_BODY = "경보음이 오후 4:00에 꺼졌어요. 괜찮은지 연락해 보세요.";
const SAFE_BODY = "민준 학생이 오후 4:00에 경보음을 끄고 괜찮다고 알렸어요.";

async function soundAlarm(family, elapsedSeconds = 0) {
  const body = { id: randomUUID(), elapsedSeconds, hasLocationAccess: false };
  await api.as(family.student).post("/me/alarm-alerts").send(body).expect(200);
  return { ...family, alarmId: body.id };
}

const createAlarm = async (elapsedSeconds) => soundAlarm(await createFamily(api), elapsedSeconds);
const stopAlarm = ({ student, alarmId }, body = { isSafe: false }) =>
  api.as(student).put(`/me/alarm-alerts/${alarmId}/stop`).send(body).expect(204);
const openAlarm = ({ child, alarmId }, guardian) =>
  api.as(guardian).put(`/children/${child.id}/alarms/${alarmId}/opened`).expect(204);
const readReceipt = async ({ student, alarmId }) =>
  (await api.as(student).get(`/me/alarm-alerts/${alarmId}`).expect(200)).body;
const readChildAlarm = async ({ parent, child }) =>
  (await api.as(parent).get(`/children/${child.id}/alarm`).expect(200)).body;

async function listStopBodies({ parent }) {
  await api.runJobs();
  const pushes = api.pushSender.listPushes(parent.id);
  return pushes.filter(({ data }) => data.kind === "alarmStopped").map(({ body }) => body);
}

describe("a delayed alert", () => {
  it.each([
    { elapsedSeconds: 600, expected: "학생이 오후 3:50에" },
    { elapsedSeconds: 86_400, expected: "학생이 1월 7일 오후 4:00에" },
    { elapsedSeconds: Number.MAX_SAFE_INTEGER, expected: "학생이 12월 9일 오후 4:00에" },
  ])("states the alarm's time after $elapsedSeconds s", async ({ elapsedSeconds, expected }) => {
    const { parent } = await createAlarm(elapsedSeconds);

    expect(await listPushBodies(api, parent)).toEqual([expect.stringContaining(expected)]);
  });

  it("is active although the alarm started three hours ago", async () => {
    const alarm = await createAlarm(3 * 3600);

    expect((await readLocation(api, alarm)).alarmAt).toBe("2027-01-08T04:00:00.000Z");
  });
});

describe("an alarm's receipt", () => {
  it("claims nothing before a push is accepted", async () => {
    const alarm = await createAlarm();

    expect(await readReceipt(alarm)).toEqual({ isPushAccepted: false, openerName: null });
  });

  it("reports an accepted push", async () => {
    const alarm = await createAlarm();

    await api.pool.query("UPDATE notifications SET delivered_session_ids = $1", [[randomUUID()]]);

    expect((await readReceipt(alarm)).isPushAccepted).toBe(true);
  });

  it("ignores the accepted push of an earlier alarm", async () => {
    const earlierAlarm = await createAlarm();
    await api.pool.query("UPDATE notifications SET delivered_session_ids = $1", [[randomUUID()]]);

    const alarm = await soundAlarm(earlierAlarm);

    expect((await readReceipt(alarm)).isPushAccepted).toBe(false);
  });

  it("names the first guardian who opened the alarm", async () => {
    const alarm = await soundAlarm(await createTwoGuardianFamily(api));
    await api.as(alarm.guardian).patch("/me").send({ displayName: "할머니" });

    await openAlarm(alarm, alarm.guardian);
    await openAlarm(alarm, alarm.parent);

    expect((await readReceipt(alarm)).openerName).toBe("할머니");
  });

  it("ignores a guardian who opens it through another child", async () => {
    const alarm = await createAlarm();
    const { parent, child } = await createFamily(api);

    await openAlarm({ ...alarm, child }, parent);

    expect((await readReceipt(alarm)).openerName).toBeNull();
  });
});

it("marks an opened alarm's notification read for that guardian only", async () => {
  const alarm = await soundAlarm(await createTwoGuardianFamily(api));
  const isAlarmRead = async (guardian) =>
    (await api.as(guardian).get("/me/notifications").expect(200)).body.items[0].isRead;

  await openAlarm(alarm, alarm.guardian);

  expect([await isAlarmRead(alarm.guardian), await isAlarmRead(alarm.parent)]).toEqual([
    true,
    false,
  ]);
});

describe("stopping an alarm", () => {
  it.each([
    { safeFlags: [false], expected: [STOPPED_BODY] },
    { safeFlags: [true], expected: [SAFE_BODY] },
    { safeFlags: [false, false], expected: [STOPPED_BODY] },
    { safeFlags: [false, true], expected: [STOPPED_BODY, SAFE_BODY] },
    { safeFlags: [true, false], expected: [SAFE_BODY] },
  ])("pushes each change once for isSafe $safeFlags", async ({ safeFlags, expected }) => {
    const alarm = await createAlarm();

    for (const isSafe of safeFlags) {
      await stopAlarm(alarm, { isSafe });
      await api.runJobs();
    }

    expect(await listStopBodies(alarm)).toEqual(expected);
  });

  it("clears alarmAt", async () => {
    const alarm = await createAlarm();

    await stopAlarm(alarm);

    expect((await readLocation(api, alarm)).alarmAt).toBeNull();
  });

  it("clears alarmAt although an earlier alarm was never stopped", async () => {
    const earlierAlarm = await createAlarm();
    api.clock.advanceTime({ minutes: 1 });

    await stopAlarm(await soundAlarm(earlierAlarm));

    expect((await readLocation(api, earlierAlarm)).alarmAt).toBeNull();
  });

  it("pushes nothing when a later alarm exists", async () => {
    const earlierAlarm = await createAlarm();
    api.clock.advanceTime({ minutes: 1 });
    await soundAlarm(earlierAlarm);

    await stopAlarm(earlierAlarm);

    expect(await listStopBodies(earlierAlarm)).toEqual([]);
  });
});

describe("a child's latest alarm", () => {
  it("has the times that the phone reported", async () => {
    const alarm = await createAlarm(600);

    await stopAlarm(alarm, { isSafe: true, elapsedSeconds: 540 });

    expect((await readChildAlarm(alarm)).alarm).toEqual({
      id: alarm.alarmId,
      startedAt: "2027-01-08T06:50:00.000Z",
      ageSeconds: 600,
      stoppedAt: "2027-01-08T06:51:00.000Z",
      isSafe: true,
    });
  });

  it("is erased after 90 days", async () => {
    await createAlarm();
    api.clock.advanceTime({ days: 91 });

    await purgeAlarmsJob.execute({}, api);

    expect((await api.pool.query("SELECT id FROM alarms")).rows).toEqual([]);
  });
});
