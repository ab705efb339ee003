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
