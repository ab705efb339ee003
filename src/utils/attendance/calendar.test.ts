import { buildStudentSession } from "../../../test/factories/attendance";
import { getDefaultEventTime } from "./calendar";

it.each([
  ["in", "16:00"],
  ["out", "18:00"],
])("defaults an earlier day's %s event to the class time %s", (kind, time) => {
  const day = { date: "2027-01-07", classSessions: [buildStudentSession()], events: [] };

  expect(getDefaultEventTime(day, kind, "2027-01-08")).toBe(time);
});
