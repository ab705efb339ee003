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
      <Stack.Screen name="FamilyInvites" component={FamilyInvitesScreen} />
      <Stack.Screen name="Roster" component={RosterScreen} />
      <Stack.Screen name="RosterEntry" component={RosterEntryScreen} />
      <Stack.Screen name="RosterEntryForm" component={RosterEntryFormScreen} />
      <Stack.Screen name="RosterStatus" component={RosterStatusScreen} />
      <Stack.Screen name="RosterClassChange" component={RosterClassChangeScreen} />
      <Stack.Screen name="RosterGrades" component={RosterGradesScreen} />
      <Stack.Screen name="RosterImport" component={RosterImportScreen} />
    </Stack.Group>
    <Stack.Screen name="AcceptRosterInvite" component={AcceptRosterInviteScreen} />
  </>
);
