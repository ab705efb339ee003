import { useQuery } from "@tanstack/react-query";
import { createHouseholdQuery } from "../../cache/familyQueries";
import { getUsableData } from "../../cache/getUsableData";
import { useIsAdult, useSession } from "../../state/session";
import { applyHouseholdEdits, HOUSEHOLD_OPERATION_IDS } from "../../utils/family/householdEdits";
import { useQueuedEdits } from "./useQueuedEdits";

/** A parent's children and enrollments. Unlike `query.data`, `household` includes queued edits. */
export function useHousehold() {
  const query = useQuery({
    ...createHouseholdQuery(useSession()?.userId ?? null),
    enabled: useIsAdult(),
  });
  const edits = useQueuedEdits(HOUSEHOLD_OPERATION_IDS, query.dataUpdatedAt);
  const data = getUsableData(query);
  return { query, household: data && applyHouseholdEdits(data, edits) };
}

export function useChild(childId: string) {
  const { query, household } = useHousehold();
  return { query, child: household?.children.find(({ id }) => id === childId) };
}

export function useEnrollment(childId: string, enrollmentId: string | undefined) {
  const { query, child } = useChild(childId);
  return { query, enrollment: child?.enrollments.find(({ id }) => id === enrollmentId) };
}
