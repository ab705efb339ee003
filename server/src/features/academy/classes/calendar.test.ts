import { describe, expect, it } from "vitest";
import { createRosterEntry } from "../../../../dev/factories/roster.ts";
import { createClassFamily } from "../../../../test/classCalendar.ts";
import { listPushBodies } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { hasHolidayData } from "./holidays.ts";

const api = setUpTestApi();

const SATURDAY = { date: "2027-01-16", start: "10:00", end: "12:00", note: "" };

async function createCalendar() {
  const family = await createClassFamily(api);
  const { asDirector, academyPath, classId, getSessionPath } = family;
  return {
    ...family,
    setClosure: (startDate, endDate, fields = {}) =>
      asDirector
        .put(`${academyPath}/calendar/closure`)
        .send({ startDate, endDate, isClosed: true, note: "", ...fields }),
    setCancelled: async (date, isCancelled) =>
      asDirector
        .put(`${await getSessionPath(date)}/cancellation`)
        .send({ isCancelled, note: "" })
        .expect(204),
    moveSession: async (date, target) =>
      asDirector
        .post(`${await getSessionPath(date)}/move`)
        .send(target)
        .expect(204),
    addMakeUp: (fields = {}) =>
      asDirector
        .post(`${academyPath}/classes/${classId}/make-ups`)
        .send({ ...SATURDAY, rosterEntryIds: null, ...fields }),
  };
}

describe("a public holiday", () => {
  it.each([
    ["2026-12", "25 16:00"],
    ["2027-02", "08 16:00"],
  ])("closes the session of %s-%s", async (month, holidaySession) => {
    const { listHeldSessions } = await createCalendar();

    expect(await listHeldSessions(month)).not.toContain(holidaySession);
  });

  it("has its session once the academy opens it", async () => {
    const { asDirector, academyPath, listHeldSessions } = await createCalendar();

    await asDirector
      .put(`${academyPath}/calendar/2027-02-08/holiday`)
      .send({ isOpen: true })
      .expect(204);

    expect(await listHeldSessions("2027-02")).toContain("08 16:00");
  });

  it("is named in the request's language", async () => {
    const { asDirector, academyPath } = await createCalendar();

    const { body } = await asDirector
      .get(`${academyPath}/calendar?month=2026-12`)
      .set("Accept-Language", "en");

    expect(body.days[24]).toMatchObject({ isClosed: true, holidayName: "Christmas" });
  });

  it("closes nothing in a year without holiday data", async () => {
    const { listHeldSessions } = await createCalendar();

    expect(await listHeldSessions("2099-12")).toContain("25 16:00");
  });

  it.each([
    [2027, true],
    [2099, false],
  ])("data for %i is reported as %s", (year, hasData) => {
    expect(hasHolidayData(year)).toBe(hasData);
  });
});

describe("a closure", () => {
  it("closes every session of its range", async () => {
    const calendar = await createCalendar();

    await calendar.setClosure("2027-01-11", "2027-01-25").expect(204);

    expect(await calendar.listHeldSessions("2027-01")).toEqual([
      "04 16:00",
      "08 16:00",
      "29 16:00",
    ]);
  });

  it("notifies the family once for two concurrent requests", async () => {
    const calendar = await createCalendar();

    await Promise.all(
      [1, 2].map(() => calendar.setClosure("2027-01-08", "2027-01-08", { note: "폭설" })),
    );

    expect(await listPushBodies(api, calendar.parent)).toEqual([
      "민준 · 바른수학학원\n1월 8일(금)에 학원이 쉬어요.\n폭설",
    ]);
  });

  it("notifies the family of its removal", async () => {
    const calendar = await createCalendar();
    await calendar.setClosure("2027-01-11", "2027-01-15");

    await calendar.setClosure("2027-01-15", "2027-01-15", { isClosed: false });

    expect(await listPushBodies(api, calendar.parent)).toContainEqual(
      expect.stringContaining("1월 15일(금)에 수업을 해요."),
    );
  });

  it("sends no notification for past days", async () => {
    const calendar = await createCalendar();

    await calendar.setClosure("2027-01-04", "2027-01-07").expect(204);

    expect(await listPushBodies(api, calendar.parent)).toEqual([]);
  });

  it("is rejected for 93 days", async () => {
    const calendar = await createCalendar();

    const { body } = await calendar.setClosure("2027-03-01", "2027-06-01");

    expect(body.code).toBe("closureTooLong");
  });

  it("closes an earlier make-up session", async () => {
    const calendar = await createCalendar();
    await calendar.addMakeUp().expect(204);

    await calendar.setClosure(SATURDAY.date, SATURDAY.date);

    expect(await calendar.listHeldSessions("2027-01")).not.toContain("16 10:00");
  });

  it("does not close a session that a member reopens", async () => {
    const calendar = await createCalendar();
    await calendar.setClosure("2027-01-11", "2027-01-15");

    await calendar.setCancelled("2027-01-11", false);

    expect(await calendar.listHeldSessions("2027-01")).toContain("11 16:00");
  });
});

describe("a change to one session", () => {
  it("removes a cancelled session", async () => {
    const calendar = await createCalendar();

    await calendar.setCancelled("2027-01-11", true);

    expect(await calendar.listHeldSessions("2027-01")).not.toContain("11 16:00");
  });

  it("lists a moved session only at its new time", async () => {
    const calendar = await createCalendar();

    await calendar.moveSession("2027-01-11", SATURDAY);

    expect((await calendar.listHeldSessions("2027-01")).slice(1, 4)).toEqual([
      "08 16:00",
      "15 16:00",
      "16 10:00",
    ]);
  });

  it("expects only the chosen students at a make-up session", async () => {
    const calendar = await createCalendar();
    const classmate = await createRosterEntry(api, calendar.academy.id, {
      classIds: [calendar.classId],
    });

    await calendar.addMakeUp({ rosterEntryIds: [classmate.id] }).expect(204);

    expect(await calendar.listHeldSessions("2027-01")).not.toContain("16 10:00");
  });

  it("rejects a make-up session for a student of another class", async () => {
    const calendar = await createCalendar();
    const { id } = await createRosterEntry(api, calendar.academy.id);

    expect((await calendar.addMakeUp({ rosterEntryIds: [id] })).body.code).toBe(
      "studentNotInClass",
    );
  });

  it.each([
    [
      "1월 11일(월) 오후 4:00 중1 정규반 수업을 쉬어요.",
      (calendar) => calendar.setCancelled("2027-01-11", true),
    ],
    [
      "수업을 1월 16일(토) 오전 10:00에 해요.",
      (calendar) => calendar.moveSession("2027-01-11", SATURDAY),
    ],
    ["1월 16일(토) 오전 10:00에 중1 정규반 보강이 있어요.", (calendar) => calendar.addMakeUp()],
  ])("notifies the family: %s", async (expectedText, applyChange) => {
    const calendar = await createCalendar();

    await applyChange(calendar);

    expect(await listPushBodies(api, calendar.parent)).toEqual([
      expect.stringContaining(expectedText),
    ]);
  });
});

describe("a second make-up session", () => {
  it("is rejected at the time of the first", async () => {
    const { addMakeUp } = await createCalendar();
    await addMakeUp().expect(204);

    expect((await addMakeUp()).body.code).toBe("classSessionExists");
  });

  it("is accepted at another time of the day", async () => {
    const { addMakeUp } = await createCalendar();
    await addMakeUp().expect(204);

    expect((await addMakeUp({ start: "13:00", end: "15:00" })).status).toBe(204);
  });

  it("is accepted after the first is cancelled", async () => {
    const { addMakeUp, setCancelled } = await createCalendar();
    await addMakeUp().expect(204);
    await setCancelled(SATURDAY.date, true);

    expect((await addMakeUp()).status).toBe(204);
  });

  it("is accepted for another student", async () => {
    const { addMakeUp, academy, classId, rosterEntry } = await createCalendar();
    const classmate = await createRosterEntry(api, academy.id, {
      name: "이서연",
      classIds: [classId],
    });
    await addMakeUp({ rosterEntryIds: [rosterEntry.id] }).expect(204);

    expect((await addMakeUp({ rosterEntryIds: [classmate.id] })).status).toBe(204);
  });
});
