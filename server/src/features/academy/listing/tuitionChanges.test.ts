import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { insertRows } from "../../../../dev/factories/insertRow.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { createCourseEdit } from "../../../../test/courseEdits.ts";
import { createListingOwner } from "../../../../test/listingOwner.ts";
import { listPushBodies } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { notifyTuitionChangeJob } from "./notifyTuitionChangeJob.ts";

const api = setUpTestApi();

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

  expect(await listPushBodies(api, parent)).toEqual([expectedBody]);
});

it.each([
  ["nothing", {}],
  ["the name", { name: "중등 심화" }],
  ["the hours", { monthlyMinutes: 960 }],
  ["an extra's label", { extras: [{ label: "셔틀비", amountKRW: 20_000 }] }],
])("pushes nothing for a save that changes %s", async (_name, changes) => {
  const { owner, parent, course } = await createFavoriteScenario();

  await owner.saveCourses([{ ...course, ...changes }]).expect(204);

  expect(await listPushBodies(api, parent)).toEqual([]);
});

it("pushes once, in the recipient's language, for a save with many changes", async () => {
  const { owner, parent, course } = await createFavoriteScenario("en");
  const newCourses = ["A", "B", "C", "D"].map((name) => createCourseEdit({ name }));

  await owner.saveCourses([{ ...course, monthlyFeeKRW: 280_000 }, ...newCourses]);

  expect(await listPushBodies(api, parent)).toEqual([
    "중등 수학: ₩300,000 → ₩280,000\nA: none → ₩450,000\nB: none → ₩450,000\nand 2 more",
  ]);
});

it("pushes the old amount of a deleted course", async () => {
  const { owner, parent, course } = await createFavoriteScenario();

  await owner.saveCourses([], [course.id]).expect(204);

  expect(await listPushBodies(api, parent)).toEqual(["중등 수학: 300,000원 → 없음"]);
});

it("compares a new course with the deleted one of the same name", async () => {
  const { owner, parent, course } = await createFavoriteScenario();

  await owner.saveCourses([{ ...course, id: randomUUID(), monthlyFeeKRW: 350_000 }], [course.id]);

  expect(await listPushBodies(api, parent)).toEqual(["중등 수학: 300,000원 → 350,000원"]);
});

it("pushes once when the same save arrives twice concurrently", async () => {
  const { owner, parent, course } = await createFavoriteScenario();
  const courses = [{ ...course, monthlyFeeKRW: 320_000 }];

  await Promise.all([
    owner.saveCourses(courses).expect(204),
    owner.saveCourses(courses).expect(204),
  ]);

  expect(await listPushBodies(api, parent)).toHaveLength(1);
});

it("does not notify a holder of another academy's favorite", async () => {
  const { owner, course } = await createFavoriteScenario();
  const { parent: otherParent } = await createFavoriteScenario();

  await owner.saveCourses([{ ...course, monthlyFeeKRW: 320_000 }]).expect(204);

  expect(await listPushBodies(api, otherParent)).toEqual([]);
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
