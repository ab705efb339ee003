import { describe, expect, it } from "vitest";
import { createVisits, scheduleClass } from "../../../../dev/factories/attendance.ts";
import { createRosterEntry } from "../../../../dev/factories/roster.ts";
import { createClassFamily } from "../../../../test/classCalendar.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

const TODAY = "2027-01-08";

const setTime = (time) => api.clock.setTime(`${TODAY}T${time}+09:00`);

describe("a move from a 16:00 class to a 19:00 class", () => {
  it.each([
    ["15:00", "08 19:00"],
    ["19:30", "08 16:00"],
    ["22:00", "08 16:00"],
  ])("at %s leaves today's session %s", async (time, expectedSession) => {
    const { academy, asDirector, academyPath, rosterEntry, listHeldSessions } =
      await createClassFamily(api);
    const classmate = await createRosterEntry(api, academy.id);
    const { classId } = await scheduleClass(
      api,
      { academyId: academy.id, rosterEntryId: classmate.id },
      { weekdays: [5], name: "저녁반", startTime: "19:00", endTime: "21:00" },
    );
    setTime(time);

    await asDirector
      .patch(`${academyPath}/roster/${rosterEntry.id}`)
      .send({ classIds: [classId] })
      .expect(204);

    expect((await listHeldSessions("2027-01")).slice(0, 3)).toEqual([
      "04 16:00",
      expectedSession,
      "15 19:00",
    ]);
  });
});

describe("a status change after today's session", () => {
  async function changeStatus({ asDirector, academyPath, rosterEntry }, status, fromDate) {
    setTime("19:00");
    await asDirector
      .put(`${academyPath}/roster/${rosterEntry.id}/status`)
      .send({ status, fromDate })
      .expect(204);
  }

  it("keeps the attendance of a student who pauses", async () => {
    const family = await createClassFamily(api);
    await family.markStudent(TODAY, "present");

    await changeStatus(family, "paused", TODAY);

    expect(await family.listStatuses(TODAY)).toEqual(["present"]);
  });

  it("adds no absence for a student who resumes", async () => {
    const family = await createClassFamily(api);
    await createVisits(api, family.entryKey, ["2027-01-04"]);
    await changeStatus(family, "paused", "2027-01-05");

    await changeStatus(family, "active", TODAY);

    expect((await family.getMonth("2027-01")).summary.absentCount).toBe(0);
  });
});
