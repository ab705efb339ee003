import { useQuery } from "@tanstack/react-query";
import { getHousehold } from "../../api/household";
import { getUsableData } from "../../cache/getUsableData";
import { useAccountKey } from "../../cache/queryKeys";
import { useIsAdult } from "../../state/session";
import { applyHouseholdEdits, HOUSEHOLD_OPERATION_IDS } from "../../utils/family/householdEdits";
import { useQueuedEdits } from "./useQueuedEdits";

/** A parent's children and enrollments. Unlike `query.data`, `household` includes queued edits. */
export function useHousehold() {
  const query = useQuery({
    queryKey: useAccountKey("household"),
    queryFn: ({ signal }) => getHousehold({ signal }),
    enabled: useIsAdult(),
    meta: { isCachedOffline: true },
  });
  const edits = useQueuedEdits(HOUSEHOLD_OPERATION_IDS, query.dataUpdatedAt);
  const data = getUsableData(query);
  return { query, household: data && applyHouseholdEdits(data, edits) };
}

export function useChild(childId: string) {
  const { query, household } = useHousehold();
  return { query, child: household?.children.find(({ id }) => id === childId) };
}

export function useEnrollment(childId: string, enrollmentId: string) {
  const { query, child } = useChild(childId);
  return { query, enrollment: child?.enrollments.find(({ id }) => id === enrollmentId) };
}
