import { expect, it } from "vitest";
import { createAcademyMember } from "../../../../dev/factories/academyMembers.ts";
import { createVisits, scheduleClass } from "../../../../dev/factories/attendance.ts";
import { createRosterEntry, createRosterFamily } from "../../../../dev/factories/roster.ts";
import { createClassFamily } from "../../../../test/classCalendar.ts";
import { listPushBodies } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { getDayRange } from "../classes/dateRanges.ts";
import { listClassSessions } from "../classes/sessionService.ts";
import { alertMissingStudents } from "./alertService.ts";

const api = setUpTestApi();

const SATURDAY = "2027-01-09";

/** A linked student, and another class's session on SATURDAY at 16:00. */
async function createOtherSession(rosterEntry = {}) {
  const family = await createClassFamily(api, rosterEntry);
  const academyId = family.academy.id;
  const host = await createRosterEntry(api, academyId, { name: "홍서준" });
  const { classId } = await scheduleClass(
    api,
    { academyId, rosterEntryId: host.id },
    { weekdays: [6], name: "토요반" },
  );
  const [{ classSession }] = await listClassSessions(
    api.db,
    { classIds: [classId] },
    getDayRange(SATURDAY),
  );
  const path = `${family.academyPath}/class-sessions/${SATURDAY}/${classSession.id}`;
  const setVisiting = (isVisiting, rosterEntryId = family.rosterEntry.id) =>
    family.asDirector
      .patch(`${path}/visitors`)
      .send({ rosterEntryIds: [rosterEntryId], isVisiting });
  async function createInstructorClient() {
    const user = await createAcademyMember(api, academyId, {
      role: "instructor",
      classIds: [classId],
    });
    return api.as(user);
  }
  return { ...family, rollCallPath: `${path}/roll-call`, setVisiting, createInstructorClient };
}

it("lists the visitor and the instructor in the instructor's roll call", async () => {
  const { setVisiting, createInstructorClient, rollCallPath } = await createOtherSession();
  const asInstructor = await createInstructorClient();

  await setVisiting(true).expect(204);

  expect((await asInstructor.get(rollCallPath)).body).toMatchObject({
    instructorNames: ["이선생"],
    students: [
      { name: "김민준", isVisitor: true },
      { name: "홍서준", isVisitor: false },
    ],
  });
});

it.each(["attendance-overview", `attendance/${SATURDAY}`])(
  "counts the visitor in the instructor's %s",
  async (path) => {
    const { setVisiting, createInstructorClient, academyPath } = await createOtherSession();
    const asInstructor = await createInstructorClient();
    await setVisiting(true).expect(204);
    api.clock.setTime(`${SATURDAY}T15:00:00+09:00`);

    const { body } = await asInstructor.get(`${academyPath}/${path}`);

    expect(body.classSessions).toMatchObject([{ studentCount: 2 }]);
  },
);

it("lists only the visited session's absence report for the instructor", async () => {
  const session = await createOtherSession();
  const asInstructor = await session.createInstructorClient();
  await session.setVisiting(true).expect(204);
  for (const date of [SATURDAY, "2027-01-11"]) {
    await api
      .as(session.parent)
      .put(`/children/${session.child.id}/${await session.getSessionSuffix(date)}/absence-report`)
      .send({ kind: "absent", reason: "other", note: "" })
      .expect(204);
  }

  const { body } = await asInstructor.get(`${session.academyPath}/absence-reports`);

  expect(body.items).toMatchObject([{ studentName: "김민준", classSession: { date: SATURDAY } }]);
});

it("counts the instructor's mark in the visitor's month", async () => {
  const session = await createOtherSession();
  const asInstructor = await session.createInstructorClient();
  await session.setVisiting(true).expect(204);
  api.clock.setTime(`${SATURDAY}T16:00:00+09:00`);

  await asInstructor
    .patch(session.rollCallPath)
    .send({ marks: [{ rosterEntryId: session.rosterEntry.id, status: "present" }] })
    .expect(204);

  expect(await session.listStatuses(SATURDAY)).toEqual(["present"]);
});

it("notifies the family once when the visitor is added twice", async () => {
  const { setVisiting, parent } = await createOtherSession();

  await setVisiting(true).expect(204);
  await setVisiting(true).expect(204);

  expect(await listPushBodies(api, parent)).toEqual([
    expect.stringContaining("토요반 보강이 있어요."),
  ]);
});

it("does not expect a removed visitor", async () => {
  const { setVisiting, listHeldSessions } = await createOtherSession();
  await setVisiting(true).expect(204);

  await setVisiting(false).expect(204);

  expect(await listHeldSessions("2027-01")).not.toContain("09 16:00");
});

it("stores a not-arrived alert for a missing visitor", async () => {
  const { setVisiting, entryKey } = await createOtherSession();
  await createVisits(api, entryKey, ["2027-01-04"]);
  await setVisiting(true).expect(204);
  api.clock.setTime(`${SATURDAY}T16:15:00+09:00`);

  await alertMissingStudents(api);

  const { rows } = await api.db.query("SELECT roster_entry_id AS id FROM not_arrived_alerts");
  expect(rows).toContainEqual({ id: entryKey.rosterEntryId });
});

it("rejects a paused student", async () => {
  const { setVisiting } = await createOtherSession({ status: "paused" });

  expect((await setVisiting(true)).body.code).toBe("studentNotInClass");
});

it("rejects a student of another academy", async () => {
  const { setVisiting } = await createOtherSession();
  const { rosterEntry } = await createRosterFamily(api);

  expect((await setVisiting(true, rosterEntry.id)).status).toBe(404);
});
