import { createUser } from "../dev/factories/users.ts";
import type { TestApi } from "./testApi.ts";

/** Deletes the user's account, and returns a new user with the same mail address. */
export async function recreateAccount(api: TestApi, user: { token: string; email: string | null }) {
  await api.as(user).delete("/me").expect(204);
  return createUser(api, { email: user.email });
}
