import type { ServerDriver, TestUser } from "./ServerDriver";

type RosterFamily = Record<"director" | "parent" | "student", TestUser> &
  Record<"academy" | "child" | "rosterEntry", { id: string; name: string }>;

/** Creates a director's academy and a family whose child is linked to its roster. */
export function createRosterFamily(server: ServerDriver, academyName: string) {
  return server.postDevRoute<RosterFamily>("/roster-families", { name: academyName });
}

/** Like createRosterFamily, with several unpaid months. */
export function createOverdueFamily(server: ServerDriver, academyName: string) {
  return server.postDevRoute<RosterFamily>("/overdue-families", { name: academyName });
}
