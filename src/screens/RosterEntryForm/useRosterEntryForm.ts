import { randomUUID } from "expo-crypto";
import { useForm } from "react-hook-form";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { useSubmitEdit } from "../../hooks/useSubmitEdit";
import type { RootStackParamList } from "../../types/navigation";
import type { RosterEntryValues } from "../../types/roster";
import { getSeoulDate } from "../../utils/dates";
import { parseTypedDate } from "../../utils/parseTypedDate";
import { pickChangedFields } from "../../utils/pickChangedFields";
import { createRosterEntryValues } from "../../utils/roster/edits";
import { useConfirmEnrollmentDate } from "./useConfirmEnrollmentDate";

function trimToNull(text: string | null): string | null {
  return text === null || text.trim() === "" ? null : text.trim();
}

export function useRosterEntryForm({
  rosterEntryId,
  savedValues,
  initialValues,
  refusedEditId,
}: RootStackParamList["RosterEntryForm"] = {}) {
  const { id: academyId } = useCurrentAcademy();
  const { control, formState, handleSubmit } = useForm<RosterEntryValues>({
    defaultValues: { ...createRosterEntryValues(getSeoulDate()), ...savedValues, ...initialValues },
  });
  const submitEdit = useSubmitEdit(formState.isDirty, refusedEditId);
  const confirmEnrollmentDate = useConfirmEnrollmentDate();

  async function saveEntry(values: RosterEntryValues) {
    const label = values.name.trim();
    const body = {
      ...values,
      name: label,
      school: trimToNull(values.school),
      birthDate: parseTypedDate(values.birthDate ?? ""),
      note: trimToNull(values.note),
      contacts: values.contacts.filter(({ phone }) => phone !== ""),
    };
    if (rosterEntryId) {
      const changes = pickChangedFields(savedValues ?? {}, body);
      if (changes.enrolledOn && !(await confirmEnrollmentDate(rosterEntryId, changes.enrolledOn)))
        return;
      submitEdit({
        operationId: "updateRosterEntry",
        input: {
          path: { academyId, rosterEntryId },
          body: changes,
        },
        label,
      });
    } else {
      const entries = [{ ...body, id: initialValues?.id ?? randomUUID() }];
      submitEdit({
        operationId: "addRosterEntries",
        input: { path: { academyId }, body: { entries } },
        label,
      });
    }
  }

  return { control, submitForm: handleSubmit(saveEntry) };
}
