import { AcceptMemberInviteScreen } from "../../screens/AcceptMemberInvite";
import { ChangeRecordScreen } from "../../screens/ChangeRecord";
import { KioskSetupScreen } from "../../screens/KioskSetup";
import { MemberFormScreen } from "../../screens/MemberForm";
import { MemberInviteScreen } from "../../screens/MemberInvite";
import { MembersScreen } from "../../screens/Members";
import { renderMemberLayout } from "../MemberLayout";
import { Stack } from "../Stack";

export const memberScreens = (
  <>
    <Stack.Screen name="AcceptMemberInvite" component={AcceptMemberInviteScreen} />
    <Stack.Group screenLayout={renderMemberLayout}>
      <Stack.Screen name="KioskSetup" component={KioskSetupScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="MemberInvite" component={MemberInviteScreen} />
      <Stack.Screen name="MemberForm" component={MemberFormScreen} />
      <Stack.Screen name="ChangeRecord" component={ChangeRecordScreen} />
    </Stack.Group>
  </>
);
