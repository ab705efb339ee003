import { useOverdueTask } from "../../hooks/useOverdueTask";
import { useNewInquiriesTask } from "../../hooks/useNewInquiriesTask";
import { useReportDraftTask } from "../../hooks/useReportDraftTask";
import type { DirectorTask } from "../../types/directorTask";
import { useEntranceTask } from "./useEntranceTask";

export function useTasks(): DirectorTask[] {
  const tasks: (DirectorTask | null)[] = [
    // One hook for each task. It returns null while there is nothing to do.
    useNewInquiriesTask(),
    useOverdueTask(),
    useReportDraftTask(),
    useEntranceTask(),
  ];
  return tasks.filter((task) => task !== null);
}
