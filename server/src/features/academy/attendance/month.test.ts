import { describe, expect, it } from "vitest";
import {
  createAttendanceEvent,
  createVisits,
  scheduleClass,
} from "../../../../dev/factories/attendance.ts";
import { createClassFamily } from "../../../../test/classCalendar.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { changeRosterStatus } from "../roster/statusService.ts";

const api = setUpTestApi();

// December 2026 has eight Mondays and Fridays: 4, 7, 11, 14, 18, 21, Christmas and 28.
const SIX_CLASS_DATES = ["04", "07", "11", "14", "18", "21"].map((day) => `2026-12-${day}`);

async function createStudent(rosterEntry = {}, visitDates = SIX_CLASS_DATES) {
  const family = await createClassFamily(api, rosterEntry);
  await createVisits(api, family.entryKey, visitDates);
  return { ...family, getSummary: async () => (await family.getMonth("2026-12")).summary };
}

describe("a student's month", () => {
  it("does not count Christmas as an absence", async () => {
    const { getSummary } = await createStudent();

    expect(await getSummary()).toMatchObject({
      scheduledCount: 7,
      attendedCount: 6,
      ratePercent: 86,
    });
  });

  it("leaves an excused absence out of the rate", async () => {
    const { getSummary, markStudent } = await createStudent();

    await markStudent("2026-12-28", "excused");

    expect(await getSummary()).toMatchObject({ ratePercent: 100, excusedCount: 1 });
  });

  it("has no session before enrolledOn", async () => {
    const { getMonth } = await createStudent({ enrolledOn: "2026-12-01" });

    expect((await getMonth("2026-11")).days).toEqual([]);
  });

  it.each(["2026-12-25", "2026-12-26"])("counts a visit on %s as an extra visit", async (date) => {
    const { getSummary } = await createStudent({}, [...SIX_CLASS_DATES, date]);

    expect(await getSummary()).toMatchObject({ ratePercent: 86, extraVisitCount: 1 });
  });

  it("has no rate at an academy that records no attendance", async () => {
    const { getSummary } = await createStudent({}, []);

    expect(await getSummary()).toMatchObject({ unrecordedCount: 7, ratePercent: null });
  });

  it("counts each of two sessions on one day", async () => {
    const { entryKey, listStatuses } = await createStudent();
    await scheduleClass(api, entryKey, {
      name: "심화반",
      weekdays: [5],
      startTime: "18:30",
      endTime: "20:00",
    });

    await createAttendanceEvent(api, entryKey, {
      kind: "out",
      at: new Date("2026-12-18T18:05+09:00"),
    });

    expect(await listStatuses("2026-12-18")).toEqual(["present", "absent"]);
  });

  it("is unchanged by a later pause", async () => {
    const { getSummary, owner, rosterEntry } = await createStudent();
    const summaryBefore = await getSummary();

    await changeRosterStatus(api, owner, {
      rosterEntryId: rosterEntry.id,
      status: "paused",
      fromDate: "2027-01-08",
    });

    expect(await getSummary()).toEqual(summaryBefore);
  });
});

describe("three missed sessions before two attended ones", () => {
  const createLateStarter = () =>
    createStudent({ enrolledOn: "2026-12-11" }, ["2026-12-21", "2026-12-28"]);

  it("produce 40% once the roll is taken", async () => {
    const { getSummary, markStudent } = await createLateStarter();

    for (const day of ["11", "14", "18"]) await markStudent(`2026-12-${day}`, "absent");

    expect((await getSummary()).ratePercent).toBe(40);
  });

  it("produce no report of full attendance before the roll is taken", async () => {
    const { asDirector, academyPath, rosterEntry } = await createLateStarter();
    const request = { period: "2026-12", language: "ko", rosterEntryIds: [rosterEntry.id] };

    const { reportIds } = (await asDirector.post(`${academyPath}/reports`).send(request)).body;

    const report = (await asDirector.get(`${academyPath}/reports/${reportIds[0]}`)).body;
    expect(report.body).toContain("2회 중 2회 출석해 출석률은 100%예요. 출결 기록이 없는 수업 3회");
  });
});

it("omits the days before readableFrom from a child's month", async () => {
  const { parent, child } = await createStudent({
    readableFrom: new Date("2026-12-20T00:00+09:00"),
  });

  const { body } = await api.as(parent).get(`/children/${child.id}/attendance?month=2026-12`);

  expect(body.items[0].days.map(({ date }) => date)).toEqual([
    "2026-12-21",
    "2026-12-25",
    "2026-12-28",
  ]);
});
