import { screen } from "@testing-library/react-native";
import {
  buildAttendanceEvent,
  buildChildDay,
  buildStudentSession,
} from "../../../../test/factories/attendance";
import { renderScreen } from "../../../../test/renderScreen";
import { signInAs, testEnvironment } from "../../../../test/testEnvironment";
import { ScheduleRows } from "./ScheduleRows";

/** On 8 January the child left Piano at 15:10, and has no record for Math from 16:00 to 18:00. */
async function renderRowsAt(seoulDateTime) {
  jest.setSystemTime(new Date(`${seoulDateTime}+09:00`));
  signInAs("parent");
  testEnvironment.api.attendance.childDays.push(
    buildChildDay({
      academyId: "piano",
      academyName: "Piano",
      classSessions: [],
      events: [buildAttendanceEvent("out", "15:10")],
    }),
    buildChildDay({
      academyName: "Math",
      classSessions: [buildStudentSession({ status: "unrecorded" })],
    }),
  );
  await renderScreen(() => <ScheduleRows childId="child" />);
  await screen.findByText("Next class");
}

it("shows the running class for which the child has not arrived", async () => {
  await renderRowsAt("2027-01-08T16:30");

  expect(screen.getByText(/^Math at 4:00/)).toBeOnTheScreen();
});

it("excludes yesterday's class after midnight", async () => {
  await renderRowsAt("2027-01-09T00:20");

  expect(screen.queryByText(/^Math at/)).toBeNull();
});

it("keeps yesterday's last record after midnight", async () => {
  await renderRowsAt("2027-01-09T00:20");

  expect(screen.getByText(/^Left Piano at 3:10/)).toBeOnTheScreen();
});
