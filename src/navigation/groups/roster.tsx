import { AcceptRosterInviteScreen } from "../../screens/AcceptRosterInvite";
import { FamilyInvitesScreen } from "../../screens/FamilyInvites";
import { RosterScreen } from "../../screens/Roster";
import { RosterClassChangeScreen } from "../../screens/RosterClassChange";
import { RosterEntryScreen } from "../../screens/RosterEntry";
import { RosterEntryFormScreen } from "../../screens/RosterEntryForm";
import { RosterGradesScreen } from "../../screens/RosterGrades";
import { RosterImportScreen } from "../../screens/RosterImport";
import { RosterStatusScreen } from "../../screens/RosterStatus";
import { renderMemberLayout } from "../MemberLayout";
import { Stack } from "../Stack";

export const rosterScreens = (
  <>
    <Stack.Group screenLayout={renderMemberLayout}>
      <Stack.Screen name="FamilyInvites" getComponent={() => FamilyInvitesScreen} />
      <Stack.Screen name="Roster" getComponent={() => RosterScreen} />
      <Stack.Screen name="RosterEntry" getComponent={() => RosterEntryScreen} />
      <Stack.Screen name="RosterEntryForm" getComponent={() => RosterEntryFormScreen} />
      <Stack.Screen name="RosterStatus" getComponent={() => RosterStatusScreen} />
      <Stack.Screen name="RosterClassChange" getComponent={() => RosterClassChangeScreen} />
      <Stack.Screen name="RosterGrades" getComponent={() => RosterGradesScreen} />
      <Stack.Screen name="RosterImport" getComponent={() => RosterImportScreen} />
    </Stack.Group>
    <Stack.Screen name="AcceptRosterInvite" getComponent={() => AcceptRosterInviteScreen} />
  </>
);
