import { Stack } from "../Stack";

export type AttendanceParamList = {
  AttendanceScan: undefined;
  AttendanceBook: undefined;
  ChildAttendance: { childId: string };
  EntranceCode: undefined;
};

export const attendanceScreens = <Stack.Group>{null}</Stack.Group>;
