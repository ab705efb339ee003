import type { RequestBody, Schemas } from "../api/types";

export type RosterEntryValues = Required<RequestBody<"updateRosterEntry">>;

/** The server's entry, with the queued edits applied. */
export type RosterEntry = Schemas["RosterEntry"] & {
  hasPendingEdit?: boolean;
  /** True until the server has stored the entry, and can serve requests about it. */
  isLocalOnly?: boolean;
};

export interface Roster {
  classes: Schemas["RosterClass"][];
  /** Sorted by name. */
  entries: RosterEntry[];
}
