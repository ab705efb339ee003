import type { DirectorTask } from "./directorTask";
import { useEntranceTask } from "./useEntranceTask";
import { useGradeConfirmationTask } from "./useGradeConfirmationTask";
import { useNewInquiriesTask } from "./useNewInquiriesTask";
import { useOverdueTask } from "./useOverdueTask";
import { useRefundTask } from "./useRefundTask";
import { useReportDraftTask } from "./useReportDraftTask";
import { useRosterSetupTask } from "./useRosterSetupTask";

export function useTasks(): DirectorTask[] {
  const tasks: (DirectorTask | null)[] = [
    // One hook for each task. It returns null while there is nothing to do.
    useNewInquiriesTask(),
    useOverdueTask(),
    useRefundTask(),
    useReportDraftTask(),
    useRosterSetupTask(),
    useGradeConfirmationTask(),
    useEntranceTask(),
  ];
  return tasks.filter((task) => task !== null);
}
