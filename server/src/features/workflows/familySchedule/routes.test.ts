import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { buildSchedule, createEnrollment } from "../../../../dev/factories/enrollments.ts";
import { createChild, createFamily } from "../../../../dev/factories/families.ts";
import { createRosterFamily } from "../../../../dev/factories/roster.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

const SCHEDULE = buildSchedule([1], "16:00", "17:00");

const getSchedule = async (user) => (await api.as(user).get("/me/schedule")).body;

it("returns a student's weekly times without any money", async () => {
  const { student, child } = await createFamily(api);
  const { id } = await createEnrollment(api, child.id, { schedule: SCHEDULE, paymentDay: 5 });

  expect((await getSchedule(student)).enrollments).toEqual([
    {
      id,
      childId: child.id,
      academyId: null,
      label: "바른수학학원",
      subject: "math",
      startMonth: "2026-12",
      endMonth: null,
      escortNote: null,
      schedules: [SCHEDULE],
    },
  ]);
});

it("omits a sibling's enrollments for a student", async () => {
  const { parent, student } = await createFamily(api);
  await createEnrollment(api, (await createChild(api, parent.id)).id, { schedule: SCHEDULE });

  expect((await getSchedule(student)).enrollments).toEqual([]);
});

it("keeps the times before a changed schedule's fromDate", async () => {
  const { parent, child } = await createFamily(api);
  const { id } = await createEnrollment(api, child.id, { schedule: SCHEDULE });
  const schedule = { ...buildSchedule([2], "15:00", "16:00"), fromDate: "2027-01-08" };

  await api.as(parent).patch(`/children/${child.id}/enrollments/${id}`).send({ schedule });

  expect((await getSchedule(parent)).enrollments[0].schedules).toEqual([SCHEDULE, schedule]);
});

it("returns a linked academy's class sessions of this week and the next", async () => {
  api.clock.setTime("2027-01-04T09:00:00+09:00");
  const { director, academy, parent, rosterEntry } = await createRosterFamily(api);
  const classId = randomUUID();
  const client = api.as(director);
  await client
    .put(`/academies/${academy.id}/classes/${classId}`)
    .send({ name: "중1 A반", slots: SCHEDULE.slots });
  await client
    .patch(`/academies/${academy.id}/roster/${rosterEntry.id}`)
    .send({ classIds: [classId] });

  const [linkedSchedule] = (await getSchedule(parent)).linkedSchedules;

  expect(linkedSchedule.classSessions).toMatchObject([
    { date: "2027-01-04", start: "16:00", end: "17:00", status: "scheduled" },
    { date: "2027-01-11", start: "16:00", end: "17:00", status: "scheduled" },
  ]);
});
