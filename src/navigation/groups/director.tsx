import { AcademyProfileScreen } from "../../screens/AcademyProfile";
import { CloseAcademyScreen } from "../../screens/CloseAcademy";
import { CourseListScreen } from "../../screens/CourseList";
import { InstructorListScreen } from "../../screens/InstructorList";
import { ListingScreen } from "../../screens/Listing";
import { OwnershipTransferScreen } from "../../screens/OwnershipTransfer";
import { TimetableEditorScreen } from "../../screens/TimetableEditor";
import { VerificationScreen } from "../../screens/Verification";
import { renderMemberLayout } from "../MemberLayout";
import { Stack } from "../Stack";

export const directorScreens = (
  <Stack.Group>
    <Stack.Screen name="Verification" getComponent={() => VerificationScreen} />
    <Stack.Group screenLayout={renderMemberLayout}>
      <Stack.Screen name="OwnershipTransfer" getComponent={() => OwnershipTransferScreen} />
      <Stack.Screen name="CloseAcademy" getComponent={() => CloseAcademyScreen} />
      <Stack.Screen name="Listing" getComponent={() => ListingScreen} />
      <Stack.Screen name="AcademyProfile" getComponent={() => AcademyProfileScreen} />
      <Stack.Screen name="CourseList" getComponent={() => CourseListScreen} />
      <Stack.Screen name="InstructorList" getComponent={() => InstructorListScreen} />
      <Stack.Screen name="TimetableEditor" getComponent={() => TimetableEditorScreen} />
    </Stack.Group>
  </Stack.Group>
);
