import { useNavigation } from "@react-navigation/native";
import type { RootStackParamList } from "../../types/navigation";
import { ROSTER_OPERATION_IDS, type RosterEdit } from "../../utils/roster/edits";
import { RefusedEdits } from "../edits/RefusedEdits";

/** A deletion and a pasted list have no form to reopen. */
function getFormParams(edit: RosterEdit): RootStackParamList["RosterEntryForm"] {
  const refusedEditId = edit.id;
  if (edit.operationId === "updateRosterEntry") {
    return {
      rosterEntryId: edit.input.path.rosterEntryId,
      initialValues: edit.input.body,
      refusedEditId,
    };
  }
  if (edit.operationId === "addRosterEntries" && edit.input.body.entries.length === 1) {
    return { initialValues: edit.input.body.entries[0], refusedEditId };
  }
  return undefined;
}

export function RefusedRosterEdits() {
  const navigation = useNavigation();

  function getReopenAction(edit: RosterEdit) {
    const params = getFormParams(edit);
    return params && (() => navigation.navigate("RosterEntryForm", params));
  }

  return <RefusedEdits operationIds={ROSTER_OPERATION_IDS} getReopenAction={getReopenAction} />;
}
