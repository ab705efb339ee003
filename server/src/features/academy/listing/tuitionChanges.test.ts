import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { insertRows } from "../../../../dev/factories/insertRow.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { createCourseEdit } from "../../../../test/courseEdits.ts";
import { createListingOwner } from "../../../../test/listingOwner.ts";
import { listPushBodies } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { getNextNotificationTime } from "./flushTuitionChangesJob.ts";
import { notifyTuitionChangeJob } from "./notifyTuitionChangeJob.ts";

const api = setUpTestApi();

async function skipJobDelays() {
  await api.db.query(`
    SELECT FROM graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), now())`);
}

async function listTuitionPushes(user) {
  await skipJobDelays();
  return listPushBodies(api, user);
}

async function createFavoriteScenario(language = "ko") {
  const extras = [{ label: "차량비", amountKRW: 20_000 }];
  const owner = await createListingOwner(api, { courses: [{ monthlyFeeKRW: 300_000, extras }] });
  const parent = await createUser(api, { language });
  await api.as(parent).put(`/me/favorites/${owner.academyId}`).expect(204);
  const [course] = (await owner.getDetail()).courses;
  return { owner, parent, course };
}

it.each([
  ["fee", { monthlyFeeKRW: 320_000 }, "중등 수학: 300,000원 → 320,000원"],
  [
    "extra",
    { extras: [{ label: "차량비", amountKRW: 25_000 }] },
    "중등 수학 차량비: 20,000원 → 25,000원",
  ],
  ["set of extras", { extras: [] }, "중등 수학 차량비: 20,000원 → 없음"],
])("pushes the old and new amount of a changed %s", async (_name, changes, expectedBody) => {
  const { owner, parent, course } = await createFavoriteScenario();

  await owner.saveCourses([{ ...course, ...changes }]).expect(204);

  expect(await listTuitionPushes(parent)).toEqual([expectedBody]);
});

it.each([
  ["nothing", {}],
  ["the name", { name: "중등 심화" }],
  ["the hours", { monthlyMinutes: 960 }],
  ["an extra's label", { extras: [{ label: "셔틀비", amountKRW: 20_000 }] }],
])("pushes nothing for a save that changes %s", async (_name, changes) => {
  const { owner, parent, course } = await createFavoriteScenario();

  await owner.saveCourses([{ ...course, ...changes }]).expect(204);

  expect(await listTuitionPushes(parent)).toEqual([]);
});

it("pushes once, in the recipient's language, for a save with many changes", async () => {
  const { owner, parent, course } = await createFavoriteScenario("en");
  const newCourses = ["A", "B", "C", "D"].map((name) => createCourseEdit({ name }));

  await owner.saveCourses([{ ...course, monthlyFeeKRW: 280_000 }, ...newCourses]);

  expect(await listTuitionPushes(parent)).toEqual([
    "중등 수학: ₩300,000 → ₩280,000\nA: none → ₩450,000\nB: none → ₩450,000\nand 2 more",
  ]);
});

it("pushes the old amount of a deleted course", async () => {
  const { owner, parent, course } = await createFavoriteScenario();

  await owner.saveCourses([], [course.id]).expect(204);

  expect(await listTuitionPushes(parent)).toEqual(["중등 수학: 300,000원 → 없음"]);
});

it("compares a new course with the deleted one of the same name", async () => {
  const { owner, parent, course } = await createFavoriteScenario();

  await owner.saveCourses([{ ...course, id: randomUUID(), monthlyFeeKRW: 350_000 }], [course.id]);

  expect(await listTuitionPushes(parent)).toEqual(["중등 수학: 300,000원 → 350,000원"]);
});

it("pushes once when the same save arrives twice concurrently", async () => {
  const { owner, parent, course } = await createFavoriteScenario();
  const courses = [{ ...course, monthlyFeeKRW: 320_000 }];

  await Promise.all([
    owner.saveCourses(courses).expect(204),
    owner.saveCourses(courses).expect(204),
  ]);

  expect(await listTuitionPushes(parent)).toHaveLength(1);
});

it("pushes the first and last amount of 50 successive saves once", async () => {
  const { owner, parent, course } = await createFavoriteScenario();

  for (let increaseKRW = 1; increaseKRW <= 50; increaseKRW++) {
    await owner.saveCourses([{ ...course, monthlyFeeKRW: 300_000 + increaseKRW }]).expect(204);
  }

  expect(await listTuitionPushes(parent)).toEqual(["중등 수학: 300,000원 → 300,050원"]);
});

it("postpones a due notification when another save follows", async () => {
  const { owner, parent, course } = await createFavoriteScenario();
  await owner.saveCourses([{ ...course, monthlyFeeKRW: 3_200_000 }]).expect(204);
  await skipJobDelays();

  await owner.saveCourses([{ ...course, monthlyFeeKRW: 320_000 }]).expect(204);

  expect(await listPushBodies(api, parent)).toEqual([]);
});

it("pushes nothing for a change that the next save reverts", async () => {
  const { owner, parent, course } = await createFavoriteScenario();

  await owner.saveCourses([{ ...course, monthlyFeeKRW: 320_000 }]).expect(204);
  await owner.saveCourses([course]).expect(204);

  expect(await listTuitionPushes(parent)).toEqual([]);
});

it("omits a change that was saved before the first favorite", async () => {
  const [owner, parent] = [await createListingOwner(api), await createUser(api)];
  const course = createCourseEdit();
  await owner.saveCourses([course]).expect(204);
  await api.as(parent).put(`/me/favorites/${owner.academyId}`).expect(204);

  await owner.saveCourses([{ ...course, monthlyFeeKRW: 470_000 }]).expect(204);

  expect(await listTuitionPushes(parent)).toEqual(["고등 수학: 450,000원 → 470,000원"]);
});

it("pushes a save that follows a notification separately", async () => {
  const { owner, parent, course } = await createFavoriteScenario();
  await owner.saveCourses([{ ...course, monthlyFeeKRW: 320_000 }]).expect(204);
  await listTuitionPushes(parent);

  await owner.saveCourses([{ ...course, monthlyFeeKRW: 330_000 }]).expect(204);

  expect((await listTuitionPushes(parent))[1]).toBe("중등 수학: 320,000원 → 330,000원");
});

it.each([
  [[], "2027-01-08T12:00:10Z"],
  [["2027-01-08T11:58:00Z"], "2027-01-08T12:08:00Z"],
  [["2027-01-08T11:00:00Z", "2027-01-08T10:00:00Z"], "2027-01-08T12:00:10Z"],
  [
    ["2027-01-08T11:00:00Z", "2027-01-08T10:00:00Z", "2027-01-08T09:00:00Z"],
    "2027-01-09T09:00:00Z",
  ],
])("schedules the notification after %j for %s", (notificationTimes, expectedTime) => {
  const now = new Date("2027-01-08T12:00:00Z");

  expect(getNextNotificationTime(notificationTimes, now)).toEqual(new Date(expectedTime));
});

it("does not notify a holder of another academy's favorite", async () => {
  const { owner, course } = await createFavoriteScenario();
  const { parent: otherParent } = await createFavoriteScenario();

  await owner.saveCourses([{ ...course, monthlyFeeKRW: 320_000 }]).expect(204);

  expect(await listTuitionPushes(otherParent)).toEqual([]);
});

it("leaves the fan-out to the job", async () => {
  const { owner, course } = await createFavoriteScenario();

  await owner.saveCourses([{ ...course, monthlyFeeKRW: 320_000 }]).expect(204);

  expect((await api.db.query("SELECT FROM notifications")).rowCount).toBe(0);
});

it("notifies each of 1,001 holders once when the job runs twice", async () => {
  const { academyId } = await createListingOwner(api);
  const createdAt = api.clock.now();
  const userFields = { role: "parent", displayName: "학부모", language: "ko", createdAt };
  const userIds = Array.from({ length: 1001 }, () => randomUUID());
  const users = userIds.map((id) => ({ id, email: `${id}@example.com`, ...userFields }));
  const favorites = userIds.map((userId) => ({ userId, academyId, createdAt }));
  await insertRows(api.db, "users", users);
  await insertRows(api.db, "favorites", favorites);
  const body = { ko: "변경", en: "Changed" };
  const payload = { changeId: randomUUID(), academyId, academyName: "바른수학학원", body };

  await notifyTuitionChangeJob.execute(payload, api);
  await notifyTuitionChangeJob.execute(payload, api);

  const { rows } = await api.db.query("SELECT user_id FROM notifications");
  expect(rows.map((row) => row.user_id).toSorted()).toEqual(userIds.toSorted());
});
