import { InquiryArchiveScreen } from "../../screens/InquiryArchive";
import { InquiryBoardScreen } from "../../screens/InquiryBoard";
import { InquiryFormScreen } from "../../screens/InquiryForm";
import { PhoneInquiryFormScreen } from "../../screens/PhoneInquiryForm";
import { PricePositionScreen } from "../../screens/PricePosition";
import { SentInquiriesScreen } from "../../screens/SentInquiries";
import { renderMemberLayout } from "../MemberLayout";
import { Stack } from "../Stack";

export const inquiryScreens = (
  <Stack.Group>
    <Stack.Screen name="InquiryForm" component={InquiryFormScreen} />
    <Stack.Screen name="SentInquiries" component={SentInquiriesScreen} />
    <Stack.Group screenLayout={renderMemberLayout}>
      <Stack.Screen name="InquiryBoard" component={InquiryBoardScreen} />
      <Stack.Screen name="PhoneInquiryForm" component={PhoneInquiryFormScreen} />
      <Stack.Screen name="InquiryArchive" component={InquiryArchiveScreen} />
      <Stack.Screen name="PricePosition" component={PricePositionScreen} />
    </Stack.Group>
  </Stack.Group>
);
