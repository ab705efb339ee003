import { useOverdueTask } from "../../hooks/useOverdueTask";
import { useNewInquiriesTask } from "../../hooks/useNewInquiriesTask";
import { useReportDraftTask } from "../../hooks/useReportDraftTask";
import type { DirectorTask } from "../../types/directorTask";
import { useEntranceTask } from "./useEntranceTask";
import { useRosterSetupTask } from "./useRosterSetupTask";

export function useTasks(): DirectorTask[] {
  const tasks: (DirectorTask | null)[] = [
    // One hook for each task. It returns null while there is nothing to do.
    useNewInquiriesTask(),
    useOverdueTask(),
    useReportDraftTask(),
    useRosterSetupTask(),
    useEntranceTask(),
  ];
  return tasks.filter((task) => task !== null);
}
