import { useNavigation } from "@react-navigation/native";
import { useRoster } from "../../hooks/api/useRoster";
import type { RootStackParamList } from "../../types/navigation";
import type { RosterEntry } from "../../types/roster";
import {
  getRosterEntryValues,
  ROSTER_OPERATION_IDS,
  type RosterEdit,
} from "../../utils/roster/edits";
import { RefusedEdits } from "../edits/RefusedEdits";

/** Only one new student, or an edit of an existing one, has a form to reopen. */
function getFormParams(
  edit: RosterEdit,
  entries: RosterEntry[],
): RootStackParamList["RosterEntryForm"] {
  const refusedEditId = edit.id;
  if (edit.operationId === "updateRosterEntry") {
    const { rosterEntryId } = edit.input.path;
    const entry = entries.find(({ id }) => id === rosterEntryId);
    if (!entry?.paymentDay) return undefined;
    const savedValues = getRosterEntryValues({ ...entry, paymentDay: entry.paymentDay });
    return { rosterEntryId, savedValues, initialValues: edit.input.body, refusedEditId };
  }
  if (edit.operationId === "addRosterEntries" && edit.input.body.entries.length === 1) {
    return { initialValues: edit.input.body.entries[0], refusedEditId };
  }
  return undefined;
}

export function RefusedRosterEdits() {
  const navigation = useNavigation();
  const { roster } = useRoster();

  function getReopenAction(edit: RosterEdit) {
    const params = getFormParams(edit, roster?.entries ?? []);
    return params && (() => navigation.navigate("RosterEntryForm", params));
  }

  return <RefusedEdits operationIds={ROSTER_OPERATION_IDS} getReopenAction={getReopenAction} />;
}
