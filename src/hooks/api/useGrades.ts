import { skipToken, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { listAssessments, listRecentScores, listStudentGrades } from "../../api/grades";
import { CURSOR_PAGING } from "../../cache/cursorPaging";
import { useAccountKey } from "../../cache/queryKeys";
import { useCurrentAcademy } from "../useCurrentAcademy";

export function useAssessments() {
  const { id: academyId } = useCurrentAcademy();
  return useInfiniteQuery({
    queryKey: useAccountKey("assessments", academyId),
    queryFn: ({ pageParam, signal }) => listAssessments(academyId, pageParam, { signal }),
    meta: { isCachedOffline: true },
    ...CURSOR_PAGING,
  });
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
