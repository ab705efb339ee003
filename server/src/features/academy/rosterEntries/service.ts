import type { Database } from "../../../db/query.ts";
import { createRosterEntryNotFoundError } from "./errors.ts";
import { lockRosterEntries } from "./queries.ts";
import type { RosterEntryKey } from "./schemas.ts";

export async function lockRosterEntry(db: Database, key: RosterEntryKey) {
  const [entry] = await lockRosterEntries(db, key, [key.rosterEntryId]);
  if (!entry) throw createRosterEntryNotFoundError(key);
  return entry;
}
