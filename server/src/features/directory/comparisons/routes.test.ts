import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { createUser } from "../../../../dev/factories/users.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

const createEntry = () => ({
  academyId: randomUUID(),
  courseId: null,
  hours: 25.2,
  coveredHours: null,
  quotedFeeKRW: 280_000,
  addedExtras: [{ label: "교재비", amountKRW: 50_000 }],
});
const saveEntries = (user, entries) => api.as(user).put("/me/comparison").send({ entries });
const getEntries = async (user) => (await api.as(user).get("/me/comparison")).body.entries;

it("returns the entries that were saved last", async () => {
  const user = await createUser(api);
  const entries = [createEntry(), createEntry()];
  await saveEntries(user, [createEntry()]);

  await saveEntries(user, entries);

  expect(await getEntries(user)).toEqual(entries);
});

it("defaults an omitted quotedFeeKRW to null", async () => {
  const user = await createUser(api);

  await saveEntries(user, [{ ...createEntry(), quotedFeeKRW: undefined }]);

  expect(await getEntries(user)).toMatchObject([{ quotedFeeKRW: null }]);
});

it("rejects a quotedFeeKRW of 0", async () => {
  const entry = { ...createEntry(), quotedFeeKRW: 0 };

  expect((await saveEntries(await createUser(api), [entry])).status).toBe(422);
});

it("returns no entries of another user", async () => {
  await saveEntries(await createUser(api), [createEntry()]).expect(204);

  expect(await getEntries(await createUser(api))).toEqual([]);
});

it("rejects a fifth academy", async () => {
  const entries = Array.from({ length: 5 }, createEntry);

  expect((await saveEntries(await createUser(api), entries)).status).toBe(422);
});

it("rejects a repeated academy", async () => {
  const entry = createEntry();

  expect((await saveEntries(await createUser(api), [entry, entry])).status).toBe(422);
});
