import { expect, it } from "vitest";
import { createUser } from "../../../../dev/factories/users.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { findSession, SESSION_LIFETIME_DAYS } from "./service.ts";

const api = setUpTestApi();

it("extends a session that is used before it expires", async () => {
  const user = await createUser(api);
  api.clock.advanceTime({ days: SESSION_LIFETIME_DAYS - 1 });
  await findSession(api, user.token);

  api.clock.advanceTime({ days: SESSION_LIFETIME_DAYS - 1 });

  expect(await findSession(api, user.token)).toMatchObject({ userId: user.id });
});
