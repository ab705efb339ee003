import { skipToken, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { listAssessments, listRecentScores, listStudentGrades } from "../../api/grades";
import { CURSOR_PAGING } from "../../cache/cursorPaging";
import { useAccountKey } from "../../cache/queryKeys";
import type { QueuedOperationId } from "../../state/queuedEdits";
import { useCurrentAcademy } from "../useCurrentAcademy";

export function useAssessments({ isEnabled = true } = {}) {
  const { id: academyId } = useCurrentAcademy();
  return useInfiniteQuery({
    queryKey: useAccountKey("assessments", academyId),
    queryFn: ({ pageParam, signal }) => listAssessments(academyId, pageParam, { signal }),
    enabled: isEnabled,
    meta: { isCachedOffline: true },
    ...CURSOR_PAGING,
  });
}

/** Loads the stored assessments if one of `edits` holds only changes to one of them. */
export function useStoredAssessments(edits: { operationId: QueuedOperationId }[]) {
  const isEnabled = edits.some(({ operationId }) => operationId === "updateAssessment");
  return useAssessments({ isEnabled }).data?.pages.flatMap((page) => page.items) ?? [];
}

export function useStudentGrades(rosterEntryId: string) {
  const { id: academyId } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("studentGrades", academyId, rosterEntryId),
    queryFn: ({ signal }) => listStudentGrades(academyId, rosterEntryId, { signal }),
    meta: { isCachedOffline: true },
  });
}

export function useRecentScores(childId: string | undefined) {
  return useQuery({
    queryKey: useAccountKey("recentScores", childId),
    queryFn: childId ? ({ signal }) => listRecentScores(childId, { signal }) : skipToken,
    staleTime: 0,
    meta: { isCachedOffline: true },
  });
}
