import { describe, expect, it } from "vitest";
import { createAttendanceEvent, createVisits } from "../../../../dev/factories/attendance.ts";
import { createClassFamily } from "../../../../test/classCalendar.ts";
import { listPushBodies } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { parseSeoulDateTime } from "../../../time/seoulTime.ts";
import { alertNotArrivedJob } from "./jobs.ts";

const api = setUpTestApi();

const TODAY = "2027-01-08";

/** Creates a student who normally checks in, with a class at 16:00 today. */
async function createExpectedStudent(visitDate = "2027-01-04") {
  const family = await createClassFamily(api);
  await createVisits(api, family.entryKey, [visitDate]);
  return family;
}

/** Returns the bodies of the stored alerts. */
async function runAlertJob(time, date = TODAY) {
  api.clock.setTime(`${date}T${time}+09:00`);
  await alertNotArrivedJob.execute({}, api);
  const { rows } = await api.db.query("SELECT body FROM notifications WHERE kind = 'notArrived'");
  return rows.map(({ body }) => body);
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

  it("is pushed once, by default, for concurrent runs and a later absent mark", async () => {
    const { parent, markStudent } = await createExpectedStudent();

    await Promise.all([runAlertJob("16:15"), runAlertJob("16:15")]);
    await markStudent(TODAY, "absent");

    expect(await listPushBodies(api, parent)).toHaveLength(1);
  });

  it("is not sent for a student who does not normally check in", async () => {
    await createClassFamily(api);

    expect(await runAlertJob("16:15")).toEqual([]);
  });

  it.each([
    ["16:05", 1],
    ["18:00", 0],
  ])("after an absent mark at %s produces %i pushes", async (time, pushCount) => {
    const { parent, markStudent } = await createClassFamily(api);
    api.clock.setTime(`${TODAY}T${time}+09:00`);

    await markStudent(TODAY, "absent");

    expect(await listPushBodies(api, parent)).toHaveLength(pushCount);
  });

  it("is not sent on a public holiday", async () => {
    await createExpectedStudent("2027-02-05");

    expect(await runAlertJob("16:15", "2027-02-08")).toEqual([]);
  });

  it("is suppressed by an excused mark", async () => {
    const { markStudent } = await createExpectedStudent();

    await markStudent(TODAY, "excused");

    expect(await runAlertJob("16:15")).toEqual([]);
  });

  it("is suppressed by a reported absence", async () => {
    const { parent, child, getSessionSuffix } = await createExpectedStudent();

    await api
      .as(parent)
      .put(`/children/${child.id}/${await getSessionSuffix(TODAY)}/absence-report`)
      .send({ kind: "absent", reason: "sick", note: "" })
      .expect(204);

    expect(await runAlertJob("16:15")).toEqual([]);
  });

  it("follows a moved session", async () => {
    const { asDirector, getSessionPath } = await createExpectedStudent();
    await asDirector
      .post(`${await getSessionPath(TODAY)}/move`)
      .send({ date: TODAY, start: "19:00", end: "21:00", note: "" });

    await runAlertJob("16:15");

    expect(await runAlertJob("19:15")).toEqual([expect.stringContaining("오후 7:00")]);
  });

  it.each([
    ["in", "13:00", 0],
    ["in", "15:55", 0],
    ["out", "15:20", 1],
  ])("after %s at %s produces %i alerts", async (kind, time, alertCount) => {
    const { entryKey } = await createExpectedStudent();

    await createAttendanceEvent(api, entryKey, { kind, at: parseSeoulDateTime(TODAY, time) });

    expect(await runAlertJob("16:15")).toHaveLength(alertCount);
  });
});
