import { expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

const COURSES = [
  { gradeBands: ["elementary"], monthlyFeeKRW: 130_000 },
  { gradeBands: ["middle"], monthlyFeeKRW: 225_000 },
  { gradeBands: ["high"], monthlyFeeKRW: 400_000 },
];

async function addFavorite(user, academy, selection) {
  api.clock.advanceTime({ minutes: 1 });
  await api.as(user).put(`/me/favorites/${academy.id}`).query(selection).expect(204);
}

async function listMonthlyTotals(user) {
  const { body } = await api.as(user).get("/me/favorites");
  return body.items.map(({ price }) => price.course.monthlyTotalKRW);
}

it("prices each favorite for the selection that it was saved under", async () => {
  const user = await createUser(api);
  for (const selection of [{}, { subject: "math", grade: "elementary" }, {}]) {
    await addFavorite(user, await createAcademy(api, { courses: COURSES }), selection);
  }

  expect(await listMonthlyTotals(user)).toEqual([225_000, 130_000, 225_000]);
});

it("replaces the selection when the favorite is saved again", async () => {
  const user = await createUser(api);
  const academy = await createAcademy(api, { courses: COURSES });
  await addFavorite(user, academy, { grade: "elementary" });

  await addFavorite(user, academy, { grade: "high" });

  expect(await listMonthlyTotals(user)).toEqual([400_000]);
});
