import { GradeFormScreen } from "../../screens/GradeForm";
import { GradeListScreen } from "../../screens/GradeList";
import { InboxScreen } from "../../screens/Inbox";
import { InboxItemScreen } from "../../screens/InboxItem";
import { NoticeComposerScreen } from "../../screens/NoticeComposer";
import { NoticeDetailScreen } from "../../screens/NoticeDetail";
import { NoticeListScreen } from "../../screens/NoticeList";
import { ReportDetailScreen } from "../../screens/ReportDetail";
import { ReportListScreen } from "../../screens/ReportList";
import { StudentGradesScreen } from "../../screens/StudentGrades";
import { StudentReportsScreen } from "../../screens/StudentReports";
import { renderMemberLayout } from "../MemberLayout";
import { Stack } from "../Stack";

export const inboxScreens = (
  <>
    <Stack.Screen name="Inbox" component={InboxScreen} />
    <Stack.Screen name="InboxItem" component={InboxItemScreen} />
    <Stack.Group screenLayout={renderMemberLayout}>
      <Stack.Screen name="NoticeList" component={NoticeListScreen} />
      <Stack.Screen name="NoticeDetail" component={NoticeDetailScreen} />
      <Stack.Screen name="NoticeComposer" component={NoticeComposerScreen} />
      <Stack.Screen name="GradeList" component={GradeListScreen} />
      <Stack.Screen name="GradeForm" component={GradeFormScreen} />
      <Stack.Screen name="StudentGrades" component={StudentGradesScreen} />
      <Stack.Screen name="ReportList" component={ReportListScreen} />
      <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
      <Stack.Screen name="StudentReports" component={StudentReportsScreen} />
    </Stack.Group>
  </>
);
