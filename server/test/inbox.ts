import { inboxItemSchema } from "../src/features/academy/inbox/schemas.ts";
import { createPageSchema } from "../src/http/pagination.ts";
import type { TestApi } from "./testApi.ts";

/** Returns the first page of the user's inbox. */
export async function listInbox(api: TestApi, user: { token: string }, query: object = {}) {
  const response = await api.as(user).get("/me/inbox/items").query(query).expect(200);
  return createPageSchema(inboxItemSchema).parse(response.body).items;
}
