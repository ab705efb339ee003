import sql from "sql-template-tag";
import { describe, expect, it } from "vitest";
import { createAcademyMember, createClass } from "../../../../dev/factories/academyMembers.ts";
import { ENTRANCE_POSITION } from "../../../../dev/factories/attendance.ts";
import { insertRow } from "../../../../dev/factories/insertRow.ts";
import { createRosterEntry } from "../../../../dev/factories/roster.ts";
import { createClassFamily } from "../../../../test/classCalendar.ts";
import { listPushBodies } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { executeStatement } from "../../../db/query.ts";

const api = setUpTestApi();

const TODAY = "2027-01-08";
const LAST_MONDAY = "2027-01-04";

async function createRollCall(rosterEntry = {}) {
  const family = await createClassFamily(api, rosterEntry);
  const { asDirector, academyPath, getSessionPath, student, code } = family;
  return {
    ...family,
    listStudents: async (date) =>
      (await asDirector.get(`${await getSessionPath(date)}/roll-call`).expect(200)).body.students,
    markAllPresent: async (rosterEntryIds = [family.rosterEntry.id]) =>
      asDirector
        .patch(`${await getSessionPath(TODAY)}/roll-call`)
        .send({
          marks: rosterEntryIds.map((rosterEntryId) => ({ rosterEntryId, status: "present" })),
          keepsRecords: true,
        })
        .expect(204),
    getOverview: async (member = family.director) =>
      (await api.as(member).get(`${academyPath}/attendance-overview`).expect(200)).body,
    sendScan: async () =>
      (
        await api
          .as(student)
          .post("/attendance")
          .send({ ...code, ...ENTRANCE_POSITION })
          .expect(200)
      ).body,
  };
}

describe("a mark", () => {
  it("sets the status of a past session", async () => {
    const { markStudent, listStudents } = await createRollCall();

    await markStudent(LAST_MONDAY, "late");

    expect(await listStudents(LAST_MONDAY)).toMatchObject([
      { status: "late", unmarkedStatus: "unrecorded" },
    ]);
  });

  it("returns the academy's name for the member who set it", async () => {
    const { markStudent, listStudents, director } = await createRollCall();
    await executeStatement(
      api.db,
      sql`UPDATE academy_members SET name = '정 선생님' WHERE user_id = ${director.id}`,
    );

    await markStudent(TODAY, "present");

    expect(await listStudents(TODAY)).toMatchObject([{ markedByName: "정 선생님" }]);
  });

  it("is removed by a null status", async () => {
    const { markStudent, listStatuses } = await createRollCall();
    await markStudent(TODAY, "present");

    await markStudent(TODAY, null);

    expect(await listStatuses(TODAY)).toEqual(["unrecorded"]);
  });

  it.each([
    ["2027-01-11", "attendanceInFuture"],
    ["2027-01-01", "classSessionNotHeld"],
  ])("of present on %s is rejected with %s", async (date, code) => {
    const { markStudent } = await createRollCall();

    expect((await markStudent(date, "present")).body.code).toBe(code);
  });
});

describe("an edit with keepsRecords", () => {
  it("keeps an earlier mark", async () => {
    const { markStudent, markAllPresent, listStatuses } = await createRollCall();
    await markStudent(TODAY, "absent");

    await markAllPresent();

    expect(await listStatuses(TODAY)).toEqual(["absent"]);
  });

  it("skips a student whose guardian has reported an absence", async () => {
    const { markAllPresent, listStatuses, parent, child, getSessionSuffix } =
      await createRollCall();
    await api
      .as(parent)
      .put(`/children/${child.id}/${await getSessionSuffix(TODAY)}/absence-report`)
      .send({ kind: "absent", reason: "sick", note: "" })
      .expect(204);

    await markAllPresent();

    expect(await listStatuses(TODAY)).toEqual(["unrecorded"]);
  });

  it("marks the other students when one is no longer in the session", async () => {
    const { markAllPresent, listStatuses, academy, rosterEntry } = await createRollCall();
    const removedEntry = await createRosterEntry(api, academy.id);

    await markAllPresent([removedEntry.id, rosterEntry.id]);

    expect(await listStatuses(TODAY)).toEqual(["present"]);
  });
});

describe("a present mark during the session", () => {
  it("sends one push with the student's scan three minutes later", async () => {
    const { markStudent, sendScan, parent } = await createRollCall();
    await markStudent(TODAY, "present");

    api.clock.advanceTime({ minutes: 3 });
    await sendScan();

    expect(await listPushBodies(api, parent)).toEqual([
      "바른수학학원에서 오후 4:00에 민준 학생의 등원을 확인했어요.",
    ]);
  });

  it.each([
    [30, "in"],
    [31, "out"],
  ])("classifies a scan %i minutes later as %s", async (minutes, kind) => {
    const { markStudent, sendScan } = await createRollCall();
    await markStudent(TODAY, "present");

    api.clock.advanceTime({ minutes });

    expect((await sendScan()).event.kind).toBe(kind);
  });

  it("is withdrawn with a push when it becomes absent", async () => {
    const { markStudent, parent } = await createRollCall();
    await markStudent(TODAY, "present");

    await markStudent(TODAY, "absent");

    expect(await listPushBodies(api, parent)).toContainEqual(
      expect.stringContaining("등원 기록을 취소했어요"),
    );
  });
});

it("pushes no present mark of a past session", async () => {
  const { markStudent, parent } = await createRollCall();

  await markStudent(LAST_MONDAY, "present");

  expect(await listPushBodies(api, parent)).toEqual([]);
});

it("rejects a mark before a student's enrollment when a classmate was enrolled", async () => {
  const { markStudent, academy, classId } = await createRollCall();
  const { id } = await createRosterEntry(api, academy.id, {
    enrolledOn: TODAY,
    classIds: [classId],
  });

  expect((await markStudent(LAST_MONDAY, "present", id)).body.code).toBe("studentNotInClass");
});

describe("a class whose students were entered today", () => {
  it("is in an earlier day's book, at its own time", async () => {
    const { asDirector, academyPath } = await createRollCall({ enrolledOn: TODAY });

    const { body } = await asDirector.get(`${academyPath}/attendance/${LAST_MONDAY}`);

    expect(body.classSessions).toMatchObject([{ start: "16:00", studentCount: 1 }]);
  });

  it("counts only the earlier sessions that were marked", async () => {
    const { markStudent, getMonth } = await createRollCall({ enrolledOn: TODAY });

    await markStudent("2026-12-28", "present");

    expect((await getMonth("2026-12")).summary).toMatchObject({
      attendedCount: 1,
      unrecordedCount: 0,
    });
  });
});

describe("the overview", () => {
  it("lists today's sessions and the last week's unrecorded ones", async () => {
    const { getOverview } = await createRollCall();

    expect(await getOverview()).toMatchObject({
      classSessions: [{ date: TODAY }],
      unrecordedSessions: [{ date: LAST_MONDAY }],
    });
  });

  it("omits a past session once its roll is taken", async () => {
    const { getOverview, markStudent } = await createRollCall();

    await markStudent(LAST_MONDAY, "absent");

    expect((await getOverview()).unrecordedSessions).toEqual([]);
  });

  it("omits the sessions before the day on which their class was entered", async () => {
    const { getOverview, classId } = await createRollCall();

    await executeStatement(
      api.db,
      sql`UPDATE classes SET created_on = ${TODAY} WHERE id = ${classId}`,
    );

    expect((await getOverview()).unrecordedSessions).toEqual([]);
  });

  it("omits another class of an instructor's student", async () => {
    const { getOverview, academy, rosterEntry } = await createRollCall();
    const { id: classId } = await createClass(api, academy.id);
    await insertRow(api.db, "roster_classes", { rosterEntryId: rosterEntry.id, classId });
    const instructor = await createAcademyMember(api, academy.id, {
      role: "instructor",
      classIds: [classId],
    });

    expect(await getOverview(instructor)).toMatchObject({
      classSessions: [],
      unrecordedSessions: [],
    });
  });
});
