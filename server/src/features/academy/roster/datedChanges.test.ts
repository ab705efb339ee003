import { describe, expect, it } from "vitest";
import { createAcademyMember, createClass } from "../../../../dev/factories/academyMembers.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createRosterEntry, createRosterFamily } from "../../../../dev/factories/roster.ts";
import { listPushes } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { changeRosterClasses } from "./classService.ts";
import { notifyStatusChangesJob } from "./notifyStatusChangesJob.ts";
import { revokeClassAccessJob } from "./revokeClassAccessJob.ts";
import { editRosterEntry, getMemberRoster } from "./service.ts";
import { changeRosterStatus } from "./statusService.ts";

const api = setUpTestApi();

const setDate = (date) => api.clock.setTime(`${date}T12:00:00+09:00`);

async function getEntryOn({ owner }, date) {
  const clock = { now: () => new Date(`${date}T12:00:00+09:00`) };
  return (await getMemberRoster({ db: api.db, clock }, owner)).entries[0];
}

async function listValuesOn(student, fieldName, dates) {
  const entries = await Promise.all(dates.map((date) => getEntryOn(student, date)));
  return entries.map((entry) => entry[fieldName]);
}

describe("changeRosterStatus", () => {
  const changeStatus = ({ owner, rosterEntry }, status, fromDate) =>
    changeRosterStatus(api, owner, { rosterEntryId: rosterEntry.id, status, fromDate });

  it.each([
    ["2026-12-14", "2026-12-15"],
    ["2027-01-31", "2027-02-01"],
  ])("keeps %s active for a pause from %s", async (previousDate, fromDate) => {
    const student = await createRosterFamily(api);

    await changeStatus(student, "paused", fromDate);

    expect(await listValuesOn(student, "status", [previousDate, fromDate])).toEqual([
      "active",
      "paused",
    ]);
  });

  it("keeps the days of a pause after a resumption", async () => {
    const student = await createRosterFamily(api);
    await changeStatus(student, "paused", "2026-12-01");

    await changeStatus(student, "active", "2027-01-01");

    expect(await listValuesOn(student, "status", ["2026-12-31", "2027-01-01"])).toEqual([
      "paused",
      "active",
    ]);
  });

  it("replaces the changes from its date on", async () => {
    const student = await createRosterFamily(api);
    await changeStatus(student, "withdrawn", "2027-03-01");

    await changeStatus(student, "active", "2027-02-01");

    expect((await getEntryOn(student, "2027-03-01")).statusChanges).toEqual([]);
  });

  it("notifies the family of a future change once, on its date", async () => {
    const student = await createRosterFamily(api);
    await changeStatus(student, "paused", "2027-02-01");

    const pushCounts = [];
    for (const date of ["2027-01-31", "2027-02-01", "2027-02-02"]) {
      setDate(date);
      await notifyStatusChangesJob.execute({}, api);
      pushCounts.push((await listPushes(api, student.parent)).length);
    }

    expect(pushCounts).toEqual([0, 1, 1]);
  });
});

describe("changeRosterClasses", () => {
  async function createMovedStudent() {
    const { owner, academy } = await createAcademyOwner(api);
    const { id: oldId } = await createClass(api, academy.id, "A반");
    const { id: newId } = await createClass(api, academy.id, "B반");
    const { id } = await createRosterEntry(api, academy.id, { classIds: [oldId] });
    const moveStudent = (removedId, addedId, fromDate, scope = owner) =>
      changeRosterClasses(api, scope, {
        rosterEntryIds: [id],
        removedClassIds: [removedId],
        addedClassIds: [addedId],
        fromDate,
      });
    await moveStudent(oldId, newId, "2027-02-01");
    return { owner, academy, oldId, newId, moveStudent };
  }

  it("keeps the previous class before fromDate", async () => {
    const student = await createMovedStudent();

    expect(await listValuesOn(student, "classIds", ["2027-01-31", "2027-02-01"])).toEqual([
      [student.oldId],
      [student.newId],
    ]);
  });

  it("lists a future move in upcomingClassChanges", async () => {
    const student = await createMovedStudent();

    expect((await getEntryOn(student, "2027-01-31")).upcomingClassChanges).toEqual([
      { classId: student.oldId, fromDate: "2027-02-01", kind: "removed" },
      { classId: student.newId, fromDate: "2027-02-01", kind: "added" },
    ]);
  });

  it("cancels a future move with the opposite move", async () => {
    const student = await createMovedStudent();

    await student.moveStudent(student.newId, student.oldId, "2027-02-01");

    expect((await getEntryOn(student, "2027-01-31")).upcomingClassChanges).toEqual([]);
  });

  it("ignores the entries of another account", async () => {
    const student = await createMovedStudent();
    const { owner: otherOwner } = await createAcademyOwner(api);

    await student.moveStudent(student.newId, student.oldId, "2027-02-01", otherOwner);

    expect((await getEntryOn(student, "2027-02-01")).classIds).toEqual([student.newId]);
  });

  it("ends the previous instructor's access on fromDate", async () => {
    const { academy, oldId } = await createMovedStudent();
    const instructor = await createAcademyMember(api, academy.id, {
      role: "instructor",
      classIds: [oldId],
    });

    const entryCounts = [];
    for (const date of ["2027-01-31", "2027-02-01"]) {
      setDate(date);
      const { body } = await api.as(instructor).get(`/academies/${academy.id}/roster`);
      entryCounts.push(body.entries.length);
    }

    expect(entryCounts).toEqual([1, 0]);
  });

  it("increases the previous instructor's Access-Version on fromDate", async () => {
    const { academy, oldId } = await createMovedStudent();
    const instructor = await createAcademyMember(api, academy.id, {
      role: "instructor",
      classIds: [oldId],
    });
    setDate("2027-02-01");

    await revokeClassAccessJob.execute({}, api);

    expect((await api.as(instructor).get("/me")).headers["access-version"]).toBe("1");
  });
});

describe("the grade", () => {
  it("advances on 1 March", async () => {
    const student = await createRosterFamily(api, { rosterEntry: { grade: "elementary6" } });

    expect(await listValuesOn(student, "grade", ["2027-02-28", "2027-03-01"])).toEqual([
      "elementary6",
      "middle1",
    ]);
  });

  it("remains advanced after an edit of another field", async () => {
    const student = await createRosterFamily(api, { rosterEntry: { grade: "middle1" } });
    setDate("2027-03-02");

    await editRosterEntry(api, student.owner, { id: student.rosterEntry.id, school: "샛별중" });

    expect((await getEntryOn(student, "2027-03-02")).grade).toBe("middle2");
  });

  it.each(["preschool", "high3"])("needs confirmation in March for %s", async (grade) => {
    const student = await createRosterFamily(api, { rosterEntry: { grade } });

    expect(
      await listValuesOn(student, "needsGradeConfirmation", ["2027-02-28", "2027-03-01"]),
    ).toEqual([false, true]);
  });

  it("is confirmed by saving the same value", async () => {
    const student = await createRosterFamily(api, { rosterEntry: { grade: "preschool" } });
    setDate("2027-03-02");

    await editRosterEntry(api, student.owner, { id: student.rosterEntry.id, grade: "preschool" });

    expect((await getEntryOn(student, "2027-03-02")).needsGradeConfirmation).toBe(false);
  });
});

it("returns an instructor the contacts of their class without the note", async () => {
  const { academy } = await createAcademyOwner(api);
  const classIds = [(await createClass(api, academy.id, "A반")).id];
  const contacts = [{ relation: "mother", phone: "01000001001" }];
  await createRosterEntry(api, academy.id, { classIds, contacts, note: "형제 할인" });
  const instructor = await createAcademyMember(api, academy.id, { role: "instructor", classIds });

  const { body } = await api.as(instructor).get(`/academies/${academy.id}/roster`);

  expect(body.entries).toMatchObject([{ contacts, note: null }]);
});
