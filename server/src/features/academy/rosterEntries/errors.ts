import { ApiError } from "../../../errors/ApiError.ts";

export function createRosterEntryNotFoundError({ rosterEntryId }: { rosterEntryId: string }) {
  return new ApiError("notFound", `rosterEntryId ${rosterEntryId} is not in the member's scope`);
}
