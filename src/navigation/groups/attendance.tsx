import { AbsenceReportScreen } from "../../screens/AbsenceReport";
import { AbsenceReportListScreen } from "../../screens/AbsenceReportList";
import { AcademyCalendarScreen } from "../../screens/AcademyCalendar";
import { AttendanceBookScreen } from "../../screens/AttendanceBook";
import { AttendanceScanScreen } from "../../screens/AttendanceScan";
import { ChildAttendanceScreen } from "../../screens/ChildAttendance";
import { EntranceCodeScreen } from "../../screens/EntranceCode";
import { EntrancePositionScreen } from "../../screens/EntrancePosition";
import { RollCallScreen } from "../../screens/RollCall";
import { StudentAttendanceScreen } from "../../screens/StudentAttendance";
import { renderMemberLayout } from "../MemberLayout";
import { Stack } from "../Stack";

export const attendanceScreens = (
  <Stack.Group>
    <Stack.Screen name="AttendanceScan" component={AttendanceScanScreen} />
    <Stack.Screen name="AbsenceReport" component={AbsenceReportScreen} />
    <Stack.Screen name="ChildAttendance" component={ChildAttendanceScreen} />
    <Stack.Group screenLayout={renderMemberLayout}>
      <Stack.Screen name="AttendanceBook" component={AttendanceBookScreen} />
      <Stack.Screen name="RollCall" component={RollCallScreen} />
      <Stack.Screen name="AcademyCalendar" component={AcademyCalendarScreen} />
      <Stack.Screen name="AbsenceReportList" component={AbsenceReportListScreen} />
      <Stack.Screen name="StudentAttendance" component={StudentAttendanceScreen} />
      <Stack.Screen name="EntranceCode" component={EntranceCodeScreen} />
      <Stack.Screen name="EntrancePosition" component={EntrancePositionScreen} />
    </Stack.Group>
  </Stack.Group>
);
