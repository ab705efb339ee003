import { describe, expect, it } from "vitest";
import {
  createAttendanceEvent,
  createScanningFamily,
  scheduleClass,
} from "../../../../dev/factories/attendance.ts";
import { insertRow } from "../../../../dev/factories/insertRow.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { parseSeoulDateTime } from "../../../time/seoulTime.ts";
import { insertClosureDay, insertExcusedAbsence } from "./dayQueries.ts";
import { alertNotArrivedJob } from "./jobs.ts";

const api = setUpTestApi();

const TODAY = "2027-01-08";

/** Creates a student with a class at 16:00 today. */
async function createExpectedStudent({ isEnabled = true } = {}) {
  const family = await createScanningFamily(api);
  await scheduleClass(api, family.entryKey, { weekdays: [5] });
  await insertRow(api.db, "notification_settings", {
    userId: family.parent.id,
    topic: "notArrived",
    isEnabled,
  });
  return family;
}

/** Returns the bodies of all stored notifications. */
async function runAlertJob(time) {
  api.clock.setTime(`${TODAY}T${time}+09:00`);
  await alertNotArrivedJob.execute({}, api);
  return (await api.db.query("SELECT body FROM notifications")).rows.map(({ body }) => body);
}

describe("the not-arrived alert", () => {
  it("is not sent 14 minutes into the class", async () => {
    await createExpectedStudent();

    expect(await runAlertJob("16:14")).toEqual([]);
  });

  it("is sent 15 minutes into the class", async () => {
    await createExpectedStudent();

    expect(await runAlertJob("16:15")).toEqual([
      "바른수학학원 오후 4:00 수업에 민준 학생의 등원 기록이 아직 없어요.",
    ]);
  });

  it("is pushed once for concurrent and later runs", async () => {
    const { parent } = await createExpectedStudent();

    await Promise.all([runAlertJob("16:15"), runAlertJob("16:15")]);
    await runAlertJob("16:16");
    await api.runJobs();

    expect(api.pushSender.listPushes(parent.id)).toHaveLength(1);
  });

  it("is not sent to a guardian who has it off", async () => {
    await createExpectedStudent({ isEnabled: false });

    expect(await runAlertJob("16:15")).toEqual([]);
  });

  it.each([
    ["a closure day", insertClosureDay],
    ["an excused absence", insertExcusedAbsence],
  ])("is suppressed by %s", async (_description, insertRecord) => {
    const { owner, entryKey } = await createExpectedStudent();

    await insertRecord(api.db, { ...owner, ...entryKey, date: TODAY });

    expect(await runAlertJob("16:15")).toEqual([]);
  });

  it.each([
    ["in", "13:00", 0],
    ["out", "15:55", 0],
    ["out", "12:00", 1],
  ])("after %s at %s gives %i alerts", async (kind, time, alertCount) => {
    const { entryKey } = await createExpectedStudent();

    await createAttendanceEvent(api, entryKey, { kind, at: parseSeoulDateTime(TODAY, time) });

    expect(await runAlertJob("16:15")).toHaveLength(alertCount);
  });

  it("is not sent for an academy that takes no attendance", async () => {
    await createExpectedStudent();

    await api.db.query("DELETE FROM entrance_codes");

    expect(await runAlertJob("16:15")).toEqual([]);
  });
});
