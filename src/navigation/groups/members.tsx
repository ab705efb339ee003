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
    <Stack.Screen name="AcceptMemberInvite" getComponent={() => AcceptMemberInviteScreen} />
    <Stack.Group screenLayout={renderMemberLayout}>
      <Stack.Screen name="KioskSetup" getComponent={() => KioskSetupScreen} />
      <Stack.Screen name="Members" getComponent={() => MembersScreen} />
      <Stack.Screen name="MemberInvite" getComponent={() => MemberInviteScreen} />
      <Stack.Screen name="MemberForm" getComponent={() => MemberFormScreen} />
      <Stack.Screen name="ChangeRecord" getComponent={() => ChangeRecordScreen} />
    </Stack.Group>
  </>
);
