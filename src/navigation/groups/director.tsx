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
    <Stack.Screen name="Verification" component={VerificationScreen} />
    <Stack.Group screenLayout={renderMemberLayout}>
      <Stack.Screen name="OwnershipTransfer" component={OwnershipTransferScreen} />
      <Stack.Screen name="CloseAcademy" component={CloseAcademyScreen} />
      <Stack.Screen name="Listing" component={ListingScreen} />
      <Stack.Screen name="AcademyProfile" component={AcademyProfileScreen} />
      <Stack.Screen name="CourseList" component={CourseListScreen} />
      <Stack.Screen name="InstructorList" component={InstructorListScreen} />
      <Stack.Screen name="TimetableEditor" component={TimetableEditorScreen} />
    </Stack.Group>
  </Stack.Group>
);
