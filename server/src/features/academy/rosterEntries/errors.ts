import { ApiError } from "../../../errors/ApiError.ts";
import type { RosterEntryKey } from "./schemas.ts";

export function createRosterEntryNotFoundError({ academyId, rosterEntryId }: RosterEntryKey) {
  return new ApiError("notFound", `academyId ${academyId} has no rosterEntryId ${rosterEntryId}`);
}
