import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { getRoster, getRosterEntry } from "../../api/roster";
import { getUsableData } from "../../cache/getUsableData";
import { useAccountKey } from "../../cache/queryKeys";
import { applyRosterEdits, ROSTER_OPERATION_IDS } from "../../utils/roster/edits";
import { useCurrentAcademy } from "../useCurrentAcademy";
import { useQueuedEdits } from "./useQueuedEdits";

/** The director's classes and students. Unlike `query.data`, `roster` includes queued edits. */
export function useRoster() {
  const { id: academyId } = useCurrentAcademy();
  const query = useQuery({
    queryKey: useAccountKey("roster", academyId),
    queryFn: ({ signal }) => getRoster(academyId, { signal }),
    meta: { isCachedOffline: true },
  });
  const edits = useQueuedEdits(ROSTER_OPERATION_IDS, query.dataUpdatedAt);
  const data = getUsableData(query);
  // Applying an edit creates a new entry object, which would render its memoized row again.
  const roster = useMemo(() => {
    const academyEdits = edits.filter(({ input }) => input.path.academyId === academyId);
    return data && applyRosterEdits(data, academyEdits);
  }, [data, edits, academyId]);
  return { query, roster };
}

export function useRosterEntryDetail(rosterEntryId: string, { isEnabled = true } = {}) {
  const { id: academyId } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("rosterEntry", academyId, rosterEntryId),
    queryFn: ({ signal }) => getRosterEntry({ academyId, rosterEntryId }, { signal }),
    enabled: isEnabled,
    meta: { isCachedOffline: true },
  });
}
