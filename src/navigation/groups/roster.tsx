import { AcceptRosterInviteScreen } from "../../screens/AcceptRosterInvite";
import { RosterScreen } from "../../screens/Roster";
import { RosterEntryScreen } from "../../screens/RosterEntry";
import { RosterEntryFormScreen } from "../../screens/RosterEntryForm";
import { RosterPasteScreen } from "../../screens/RosterPaste";
import type { RosterEntryValues } from "../../types/roster";
import { renderOwnerLayout } from "../OwnerLayout";
import { Stack } from "../Stack";

export type RosterParamList = {
  Roster: { filter: "unpaid" } | undefined;
  RosterEntry: { rosterEntryId: string };
  RosterEntryForm:
    | {
        /** Omit this to add a student. */
        rosterEntryId?: string;
        /** A refused new student keeps its `id`, because later edits refer to it. */
        initialValues?: RosterEntryValues & { id?: string };
        refusedEditId?: string;
      }
    | undefined;
  RosterPaste: undefined;
  AcceptRosterInvite: { childId?: string } | undefined;
};

export const rosterScreens = (
  <>
    <Stack.Group screenLayout={renderOwnerLayout}>
      <Stack.Screen name="Roster" component={RosterScreen} />
      <Stack.Screen name="RosterEntry" component={RosterEntryScreen} />
      <Stack.Screen name="RosterEntryForm" component={RosterEntryFormScreen} />
      <Stack.Screen name="RosterPaste" component={RosterPasteScreen} />
    </Stack.Group>
    <Stack.Screen name="AcceptRosterInvite" component={AcceptRosterInviteScreen} />
  </>
);
