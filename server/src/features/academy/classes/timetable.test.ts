import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createClassFamily } from "../../../../test/classCalendar.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

const EDIT = { name: "중1 정규반", slots: [{ weekday: 5, start: "19:00", end: "20:00" }] };

async function createTimetable() {
  const family = await createClassFamily(api);
  const { asDirector, academyPath, classId } = family;
  return {
    ...family,
    saveClass: (fields = {}, id = classId) =>
      asDirector.put(`${academyPath}/classes/${id}`).send({ ...EDIT, ...fields }),
    deleteClass: () => asDirector.delete(`${academyPath}/classes/${classId}`).expect(204),
  };
}

describe("a timetable edit", () => {
  it("applies from fromDate", async () => {
    const timetable = await createTimetable();

    await timetable.saveClass({ fromDate: "2027-01-12" }).expect(204);

    expect((await timetable.listHeldSessions("2027-01")).slice(2, 5)).toEqual([
      "11 16:00",
      "15 19:00",
      "22 19:00",
    ]);
  });

  it.each([undefined, "2026-12-01"])("keeps started sessions for fromDate %s", async (fromDate) => {
    const timetable = await createTimetable();

    await timetable.saveClass({ fromDate }).expect(204);

    expect((await timetable.listHeldSessions("2027-01")).slice(0, 3)).toEqual([
      "04 16:00",
      "08 16:00",
      "15 19:00",
    ]);
  });

  it("keeps a future start when the class is renamed", async () => {
    const { saveClass, asDirector, academyPath } = await createTimetable();
    await saveClass({ fromDate: "2027-03-01" });

    await saveClass({ name: "중2 정규반" }).expect(204);

    expect((await asDirector.get(`${academyPath}/listing`)).body.classes).toMatchObject([
      { fromDate: "2027-03-01" },
    ]);
  });

  it("keeps the cancellation of a session whose time changes", async () => {
    const timetable = await createTimetable();
    const path = await timetable.getSessionPath("2027-01-15");
    await timetable.asDirector.put(`${path}/cancellation`).send({ isCancelled: true, note: "" });

    await timetable.saveClass().expect(204);

    expect(await timetable.listHeldSessions("2027-01")).not.toContain("15 19:00");
  });
});

describe("a deleted class", () => {
  it("keeps only its started sessions", async () => {
    const timetable = await createTimetable();

    await timetable.deleteClass();

    expect(await timetable.listHeldSessions("2027-01")).toEqual(["04 16:00", "08 16:00"]);
  });

  it("releases its name", async () => {
    const timetable = await createTimetable();
    await timetable.deleteClass();

    expect((await timetable.saveClass({}, randomUUID())).status).toBe(204);
  });
});
