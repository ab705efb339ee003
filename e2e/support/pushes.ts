import { expect } from "@playwright/test";
import type { Schemas } from "../../src/api/types";
import type { ServerDriver } from "./ServerDriver";

interface SentPush {
  title: string;
  body: string;
  data: Record<string, string>;
}

/** Returns the user's pushes, oldest first. A job sends them, so assert with `expect.poll`. */
export function listPushes(server: ServerDriver, user: { id: string }): Promise<SentPush[]> {
  return server.getDevRoute(`/users/${user.id}/pushes`);
}

/** Sends a notification through the server's queue and returns its push. */
export async function sendNotification(
  server: ServerDriver,
  user: { id: string },
  notification: Pick<Schemas["Notification"], "kind" | "title" | "body"> & { academyId?: string },
): Promise<SentPush | undefined> {
  const previousCount = (await listPushes(server, user)).length;
  await server.postDevRoute(`/users/${user.id}/notifications`, notification);
  await expect.poll(() => listPushes(server, user)).toHaveLength(previousCount + 1);
  return (await listPushes(server, user)).at(-1);
}
