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
    <Stack.Screen name="InquiryForm" getComponent={() => InquiryFormScreen} />
    <Stack.Screen name="SentInquiries" getComponent={() => SentInquiriesScreen} />
    <Stack.Group screenLayout={renderMemberLayout}>
      <Stack.Screen name="InquiryBoard" getComponent={() => InquiryBoardScreen} />
      <Stack.Screen name="PhoneInquiryForm" getComponent={() => PhoneInquiryFormScreen} />
      <Stack.Screen name="InquiryArchive" getComponent={() => InquiryArchiveScreen} />
      <Stack.Screen name="PricePosition" getComponent={() => PricePositionScreen} />
    </Stack.Group>
  </Stack.Group>
);
