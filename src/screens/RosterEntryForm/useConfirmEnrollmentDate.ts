import { confirmInvoiceChanges } from "../../components/billing/confirmInvoiceChanges";
import { usePreviewEnrollmentDate } from "../../hooks/api/useBilling";
import { useRoster } from "../../hooks/api/useRoster";
import { useStudentNames } from "../../hooks/useStudentNames";

/** Another enrollment date can void or bill a month, so it needs a connection and a confirmation. */
export function useConfirmEnrollmentDate() {
  const { roster } = useRoster();
  const { formatStudentName } = useStudentNames();
  const { mutateAsync: previewEnrollmentDate } = usePreviewEnrollmentDate();

  return async (rosterEntryId: string, enrolledOn: string) => {
    const entry = roster?.entries.find(({ id }) => id === rosterEntryId);
    if (entry?.isLocalOnly) return true;
    const preview = await previewEnrollmentDate({ rosterEntryId, enrolledOn });
    return confirmInvoiceChanges(formatStudentName(rosterEntryId, entry?.name ?? ""), preview);
  };
}
