export const attendanceErrors = {};
