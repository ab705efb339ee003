import { AttendanceScanScreen } from "../../screens/AttendanceScan";
import { Stack } from "../Stack";

export type AttendanceParamList = {
  AttendanceScan: undefined;
  AttendanceBook: undefined;
  ChildAttendance: { childId: string };
  EntranceCode: undefined;
};

export const attendanceScreens = (
  <Stack.Group>
    <Stack.Screen name="AttendanceScan" component={AttendanceScanScreen} />
  </Stack.Group>
);
