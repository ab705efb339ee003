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
    <Stack.Screen name="AttendanceScan" getComponent={() => AttendanceScanScreen} />
    <Stack.Screen name="AbsenceReport" getComponent={() => AbsenceReportScreen} />
    <Stack.Screen name="ChildAttendance" getComponent={() => ChildAttendanceScreen} />
    <Stack.Group screenLayout={renderMemberLayout}>
      <Stack.Screen name="AttendanceBook" getComponent={() => AttendanceBookScreen} />
      <Stack.Screen name="RollCall" getComponent={() => RollCallScreen} />
      <Stack.Screen name="AcademyCalendar" getComponent={() => AcademyCalendarScreen} />
      <Stack.Screen name="AbsenceReportList" getComponent={() => AbsenceReportListScreen} />
      <Stack.Screen name="StudentAttendance" getComponent={() => StudentAttendanceScreen} />
      <Stack.Screen name="EntranceCode" getComponent={() => EntranceCodeScreen} />
      <Stack.Screen name="EntrancePosition" getComponent={() => EntrancePositionScreen} />
    </Stack.Group>
  </Stack.Group>
);
