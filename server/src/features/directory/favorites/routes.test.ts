import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { upsertFavorite } from "./queries.ts";
import { MAX_FAVORITE_COUNT } from "./service.ts";

const api = setUpTestApi();

const addFavorite = (user, academy) => api.as(user).put(`/me/favorites/${academy.id}`);
const listFavorites = async (user) => (await api.as(user).get("/me/favorites")).body.items;

async function createFavorite(academyFields = {}) {
  const user = await createUser(api);
  const academy = await createAcademy(api, academyFields);
  await addFavorite(user, academy).expect(204);
  return { user, academy };
}

async function createUserWithFavorites(favoriteCount) {
  const user = await createUser(api);
  for (let index = 0; index < favoriteCount; index += 1) {
    const academy = await createAcademy(api, { status: "closed" });
    await upsertFavorite(
      api.db,
      user.id,
      { academyId: academy.id, priceSelection: {} },
      api.clock.now(),
    );
  }
  return user;
}

it("lists the newest favorite first", async () => {
  const { user, academy } = await createFavorite();
  const laterAcademy = await createAcademy(api);
  api.clock.advanceTime({ minutes: 1 });

  await addFavorite(user, laterAcademy);

  expect(await listFavorites(user)).toMatchObject([{ id: laterAcademy.id }, { id: academy.id }]);
});

it("lists a favorite with its price", async () => {
  const { user } = await createFavorite({ courses: [{ monthlyFeeKRW: 320_000 }] });

  expect(await listFavorites(user)).toMatchObject([
    { price: { course: { monthlyTotalKRW: 320_000 } } },
  ]);
});

it("keeps one favorite when it is added twice", async () => {
  const { user, academy } = await createFavorite();

  await addFavorite(user, academy).expect(204);

  expect(await listFavorites(user)).toHaveLength(1);
});

it("removes only the caller's favorite", async () => {
  const { user, academy } = await createFavorite();
  const otherUser = await createUser(api);
  await addFavorite(otherUser, academy);

  await api.as(user).delete(`/me/favorites/${academy.id}`);

  expect(await listFavorites(user)).toEqual([]);
  expect(await listFavorites(otherUser)).toHaveLength(1);
});

it("rejects an unknown academy", async () => {
  expect((await addFavorite(await createUser(api), { id: randomUUID() })).status).toBe(404);
});

it("rejects an unpublished academy", async () => {
  const academy = await createAcademy(api, { status: "unpublished" });

  expect((await addFavorite(await createUser(api), academy)).status).toBe(404);
});

it("rejects a favorite past MAX_FAVORITE_COUNT", async () => {
  const user = await createUserWithFavorites(MAX_FAVORITE_COUNT);

  expect((await addFavorite(user, await createAcademy(api))).body.code).toBe("tooManyFavorites");
});

it("enforces MAX_FAVORITE_COUNT for concurrent requests", async () => {
  const user = await createUserWithFavorites(MAX_FAVORITE_COUNT - 1);
  const academies = await Promise.all(Array.from({ length: 6 }, () => createAcademy(api)));

  await Promise.all(academies.map((academy) => addFavorite(user, academy)));

  expect(await listFavorites(user)).toHaveLength(MAX_FAVORITE_COUNT);
});
