import type { DatabaseContext } from "../../../dependencies.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import { lockRosterEntries } from "../rosterEntries/queries.ts";
import { endMemberships, extendMemberships, insertMemberships } from "./classQueries.ts";
import { getChangeTime } from "./getChangeTime.ts";
import type { ClassChange } from "./schemas.ts";

/** Days before `fromDate` keep their classes. An entry that no longer exists is ignored. */
export async function changeRosterClasses(
  { db, clock }: DatabaseContext,
  scope: AccountScope,
  { addedClassIds, removedClassIds, fromDate, ...change }: ClassChange,
): Promise<void> {
  const entries = await lockRosterEntries(db, scope, change.rosterEntryIds);
  const rosterEntryIds = entries.map(({ id }) => id);
  const classIds = [...removedClassIds, ...addedClassIds];
  const fromTime = getChangeTime(fromDate, clock.now());
  await endMemberships(db, { rosterEntryIds, classIds, fromDate }, fromTime);
  await extendMemberships(db, { rosterEntryIds, classIds: addedClassIds, fromDate });
  const memberships = rosterEntryIds.map((id) => ({ id, classIds: addedClassIds }));
  await insertMemberships(db, scope.accountId, memberships, fromDate, fromTime);
}
