import { describe, expect, it } from "vitest";
import {
  createScanningFamily,
  createVisits,
  scheduleClass,
} from "../../../../dev/factories/attendance.ts";
import { createRosterEntry } from "../../../../dev/factories/roster.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { recordWeeklySchedulesJob } from "./jobs.ts";

const api = setUpTestApi();

// December 2026 has eight Mondays and Fridays: 4, 7, 11, 14, 18, 21, 25 and 28.
const SIX_CLASS_DATES = ["04", "07", "11", "14", "18", "21"].map((day) => `2026-12-${day}`);

async function createStudent(rosterEntry = {}, visitDates = SIX_CLASS_DATES) {
  const family = await createScanningFamily(api, { rosterEntry });
  const { classId } = await scheduleClass(api, family.entryKey, { weekdays: [1, 5] });
  await createVisits(api, family.entryKey, visitDates);
  const academyPath = `/academies/${family.academy.id}`;
  const studentPath = `${academyPath}/roster/${family.rosterEntry.id}/attendance`;
  const asDirector = api.as(family.director);
  const getMonth = async (month = "2026-12") =>
    (await asDirector.get(studentPath).query({ month }).expect(200)).body;
  return { ...family, classId, academyPath, studentPath, asDirector, getMonth };
}

describe("a student's month", () => {
  it("gives 75% for six visits in eight scheduled classes", async () => {
    const { getMonth } = await createStudent();

    expect((await getMonth()).summary).toMatchObject({
      scheduledCount: 8,
      attendedCount: 6,
      ratePercent: 75,
    });
  });

  it("does not count a closure day as scheduled", async () => {
    const { getMonth, asDirector, academyPath } = await createStudent();

    await asDirector
      .put(`${academyPath}/attendance/2026-12-25/closure`)
      .send({ isClosed: true })
      .expect(204);

    expect((await getMonth()).summary).toMatchObject({ scheduledCount: 7, ratePercent: 86 });
  });

  it("does not count an excused absence as scheduled", async () => {
    const { getMonth, asDirector, studentPath } = await createStudent();

    await asDirector.put(`${studentPath}/2026-12-28/excuse`).send({ isExcused: true }).expect(204);

    expect((await getMonth()).summary).toMatchObject({ scheduledCount: 7, excusedCount: 1 });
  });

  it("has no rate for a month before enrolledOn", async () => {
    const { getMonth } = await createStudent({ enrolledOn: "2026-12-01" });

    expect((await getMonth("2026-11")).summary).toMatchObject({
      scheduledCount: 0,
      ratePercent: null,
    });
  });

  it("counts a visit on a day without a class separately", async () => {
    const { getMonth, entryKey } = await createStudent();

    await createVisits(api, entryKey, ["2026-12-26"]);

    expect((await getMonth()).summary).toMatchObject({ ratePercent: 75, extraVisitCount: 1 });
  });

  it.each([
    ["17:59", "upcoming"],
    ["18:00", "absent"],
  ])("at %s reports today's class that ends at 18:00 as %s", async (time, status) => {
    const { getMonth } = await createStudent({}, ["2027-01-04"]);

    api.clock.setTime(`2027-01-08T${time}+09:00`);

    expect((await getMonth("2027-01")).days).toContainEqual({
      date: "2027-01-08",
      status,
      events: [],
    });
  });

  it("keeps earlier months when the timetable changes", async () => {
    const { getMonth, asDirector, academyPath, classId } = await createStudent();
    await recordWeeklySchedulesJob.execute({}, api);

    await asDirector.delete(`${academyPath}/classes/${classId}`).expect(204);
    api.clock.advanceTime({ days: 1 });
    await recordWeeklySchedulesJob.execute({}, api);

    expect((await getMonth()).summary.ratePercent).toBe(75);
  });

  it("expects no class after the recorded end of a schedule", async () => {
    const { getMonth, asDirector, academyPath, classId } = await createStudent();
    await recordWeeklySchedulesJob.execute({}, api);

    api.clock.advanceTime({ days: 1 });
    await asDirector.delete(`${academyPath}/classes/${classId}`).expect(204);
    await recordWeeklySchedulesJob.execute({}, api);
    api.clock.advanceTime({ days: 10 });

    expect((await getMonth("2027-01")).days.at(-1).date).toBe("2027-01-08");
  });
});

describe("a class day without a visit", () => {
  async function createClassmateVisits({ academy }, dates) {
    const { id } = await createRosterEntry(api, academy.id);
    await createVisits(api, { academyId: academy.id, rosterEntryId: id }, dates);
  }

  async function listAbsenceDates({ getMonth }) {
    const { days } = await getMonth();
    return days.filter(({ status }) => status === "absent").map(({ date }) => date);
  }

  it("gives no rate at an academy that takes no attendance", async () => {
    const { getMonth } = await createStudent({}, []);

    expect((await getMonth()).summary).toMatchObject({ absentCount: 0, ratePercent: null });
  });

  it("is no absence before the student's first event", async () => {
    const student = await createStudent({}, ["2026-12-21", "2026-12-28"]);
    await createClassmateVisits(student, SIX_CLASS_DATES);

    expect(await listAbsenceDates(student)).toEqual(["2026-12-25"]);
  });

  it("is no absence over a week after the academy's latest event", async () => {
    const student = await createStudent({}, ["2026-12-04"]);

    expect(await listAbsenceDates(student)).toEqual(["2026-12-07", "2026-12-11"]);
  });

  it("is an absence while the academy records other students", async () => {
    const student = await createStudent({}, ["2026-11-30"]);
    await createClassmateVisits(student, SIX_CLASS_DATES);

    expect(await listAbsenceDates(student)).toHaveLength(8);
  });
});

describe("GET /children/{childId}/attendance", () => {
  it("omits the days before readableFrom", async () => {
    const readableFrom = new Date("2026-12-20T00:00+09:00");
    const { parent, child } = await createStudent({ readableFrom });

    const { body } = await api.as(parent).get(`/children/${child.id}/attendance?month=2026-12`);

    expect(body.items[0].days.map(({ date }) => date)).toEqual([
      "2026-12-21",
      "2026-12-25",
      "2026-12-28",
    ]);
  });
});
