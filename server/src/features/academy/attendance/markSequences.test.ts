import { describe, expect, it } from "vitest";
import { createVisits, scheduleClass } from "../../../../dev/factories/attendance.ts";
import { createClassFamily } from "../../../../test/classCalendar.ts";
import { listPushes } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { getDayRange } from "../classes/dateRanges.ts";
import { listClassSessions } from "../classes/sessionService.ts";
import { alertMissingStudents } from "./alertService.ts";
import { recordCheckIn } from "./checkInService.ts";
import { updateRollCall } from "./rollCallService.ts";

const api = setUpTestApi();

const TODAY = "2027-01-08";

const setTime = (time) => api.clock.setTime(`${TODAY}T${time}+09:00`);
const listPushTitles = async (user) => (await listPushes(api, user)).map(({ title }) => title);

function checkInAt({ owner, rosterEntry }, time) {
  setTime(time);
  return recordCheckIn(api, {
    accountId: owner.accountId,
    rosterEntryId: rosterEntry.id,
    source: "kiosk",
  });
}

/** Creates a student who normally checks in, with sessions at 16:00-18:00 and 18:00-19:00. */
async function createConsecutiveSessions() {
  const family = await createClassFamily(api);
  const { owner, entryKey } = family;
  await scheduleClass(api, entryKey, {
    weekdays: [5],
    name: "심화반",
    startTime: "18:00",
    endTime: "19:00",
  });
  await createVisits(api, entryKey, ["2027-01-04"]);
  const rosters = await listClassSessions(api.db, owner, getDayRange(TODAY));

  function markPresentAt(sessionIndex, time) {
    setTime(time);
    return updateRollCall(
      api,
      { ...owner, date: TODAY, classSessionId: rosters[sessionIndex].classSession.id },
      { marks: [{ rosterEntryId: entryKey.rosterEntryId, status: "present" }] },
    );
  }
  return { ...family, markPresentAt };
}

describe("a present mark at the first of two sessions", () => {
  it("suppresses the second session's not-arrived alert", async () => {
    const family = await createConsecutiveSessions();
    await family.markPresentAt(0, "16:05");

    setTime("18:15");
    await alertMissingStudents(api);

    expect(await listPushTitles(family.parent)).toEqual(["등원 알림"]);
  });

  it("leaves the second session unrecorded without a departure", async () => {
    const family = await createConsecutiveSessions();
    await family.markPresentAt(0, "16:05");

    setTime("20:00");

    expect(await family.listStatuses(TODAY)).toEqual(["present", "unrecorded"]);
  });

  it.each([
    ["absent", "18:03"],
    ["present", "19:03"],
  ])("marks the second session %s with a departure at %s", async (status, time) => {
    const family = await createConsecutiveSessions();
    await family.markPresentAt(0, "16:05");

    await checkInAt(family, time);
    setTime("20:00");

    expect(await family.listStatuses(TODAY)).toEqual(["present", status]);
  });

  it("suppresses the arrival push of the second session's mark", async () => {
    const family = await createConsecutiveSessions();
    await family.markPresentAt(0, "16:05");

    await family.markPresentAt(1, "18:40");
    await checkInAt(family, "19:02");

    expect(await listPushTitles(family.parent)).toEqual(["등원 알림", "하원 알림"]);
  });
});

it("does not count the departure after a marked second session for the first", async () => {
  const family = await createConsecutiveSessions();
  await family.markPresentAt(1, "18:05");

  await checkInAt(family, "18:58");

  expect(await family.listStatuses(TODAY)).toEqual(["absent", "present"]);
});

it("notifies the guardians when a checked-in student's absent mark becomes present", async () => {
  const family = await createClassFamily(api);
  await checkInAt(family, "16:01");
  setTime("16:05");
  await family.markStudent(TODAY, "absent");
  await api.runJobs();

  setTime("16:06");
  await family.markStudent(TODAY, "present");

  expect(await listPushTitles(family.parent)).toEqual(["등원 알림", "미등원 알림", "등원 알림"]);
});

it("notifies the guardians when an excused absence is marked absent", async () => {
  const { parent, child, getSessionSuffix, markStudent } = await createClassFamily(api);
  await api
    .as(parent)
    .put(`/children/${child.id}/${await getSessionSuffix(TODAY)}/absence-report`)
    .send({ kind: "absent", reason: "other", note: "" })
    .expect(204);
  await markStudent(TODAY, "excused");

  setTime("16:01");
  await markStudent(TODAY, "absent");

  expect((await listPushes(api, parent)).at(-1).body).toContain("결석으로 기록돼요");
});
