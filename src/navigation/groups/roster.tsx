import { AcceptRosterInviteScreen } from "../../screens/AcceptRosterInvite";
import { RosterScreen } from "../../screens/Roster";
import { RosterEntryScreen } from "../../screens/RosterEntry";
import { RosterEntryFormScreen } from "../../screens/RosterEntryForm";
import { RosterPasteScreen } from "../../screens/RosterPaste";
import { renderMemberLayout } from "../MemberLayout";
import { Stack } from "../Stack";

export const rosterScreens = (
  <>
    <Stack.Group screenLayout={renderMemberLayout}>
      <Stack.Screen name="Roster" component={RosterScreen} />
      <Stack.Screen name="RosterEntry" component={RosterEntryScreen} />
      <Stack.Screen name="RosterEntryForm" component={RosterEntryFormScreen} />
      <Stack.Screen name="RosterPaste" component={RosterPasteScreen} />
    </Stack.Group>
    <Stack.Screen name="AcceptRosterInvite" component={AcceptRosterInviteScreen} />
  </>
);
