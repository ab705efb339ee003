import { expect, it, vi } from "vitest";
import { createKioskFamily } from "../../../../dev/factories/kiosks.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { SESSION_LIFETIME_DAYS } from "./service.ts";
import { createBatchedTokenCheck } from "./tokenCheck.ts";

const api = setUpTestApi();

it("returns each token's own result from one batch", async () => {
  const { token } = await createUser(api);

  const results = await Promise.all(["unknown", token].map(createBatchedTokenCheck(api)));

  expect(results).toEqual([false, true]);
});

it("returns true for a kiosk's token", async () => {
  const { kiosk } = await createKioskFamily(api);

  expect(await createBatchedTokenCheck(api)(kiosk.token)).toBe(true);
});

it("runs one query for 1,000 concurrent checks", async () => {
  const query = vi.fn((statement) => api.db.query(statement));
  const isValidToken = createBatchedTokenCheck({ ...api, db: { query } });

  await Promise.all(Array.from({ length: 1000 }, (_, index) => isValidToken(`unknown-${index}`)));

  expect(query).toHaveBeenCalledOnce();
});

it("checks a later token in a new batch", async () => {
  const isValidToken = createBatchedTokenCheck(api);
  await isValidToken("unknown");
  const { token } = await createUser(api);

  expect(await isValidToken(token)).toBe(true);
});

it("returns false for an expired session", async () => {
  const { token } = await createUser(api);
  api.clock.advanceTime({ days: SESSION_LIFETIME_DAYS });

  expect(await createBatchedTokenCheck(api)(token)).toBe(false);
});
