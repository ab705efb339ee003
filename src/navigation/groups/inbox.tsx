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
    <Stack.Screen name="Inbox" getComponent={() => InboxScreen} />
    <Stack.Screen name="InboxItem" getComponent={() => InboxItemScreen} />
    <Stack.Group screenLayout={renderMemberLayout}>
      <Stack.Screen name="NoticeList" getComponent={() => NoticeListScreen} />
      <Stack.Screen name="NoticeDetail" getComponent={() => NoticeDetailScreen} />
      <Stack.Screen name="NoticeComposer" getComponent={() => NoticeComposerScreen} />
      <Stack.Screen name="GradeList" getComponent={() => GradeListScreen} />
      <Stack.Screen name="GradeForm" getComponent={() => GradeFormScreen} />
      <Stack.Screen name="StudentGrades" getComponent={() => StudentGradesScreen} />
      <Stack.Screen name="ReportList" getComponent={() => ReportListScreen} />
      <Stack.Screen name="ReportDetail" getComponent={() => ReportDetailScreen} />
      <Stack.Screen name="StudentReports" getComponent={() => StudentReportsScreen} />
    </Stack.Group>
  </>
);
