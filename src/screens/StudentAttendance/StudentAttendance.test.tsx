import { fireEventAsync, screen } from "@testing-library/react-native";
import { buildAttendanceMonth } from "../../../test/factories/attendance";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { listRequests, testEnvironment } from "../../../test/testEnvironment";
import { StudentAttendanceScreen } from ".";

async function openDay(label: string) {
  testEnvironment.api.handlers.getStudentAttendance = () => buildAttendanceMonth();
  await renderMemberScreen(StudentAttendanceScreen, {
    rosterEntryId: "entry",
    studentName: "김지우",
  });
  await fireEventAsync.press(await screen.findByLabelText(label));
}

it("records an arrival on the selected past day", async () => {
  testEnvironment.api.handlers.addAttendanceEvent = () => undefined;
  await openDay("Thursday, Jan 7");

  await fireEventAsync.press(await screen.findByText("Record In"));
  await fireEventAsync.press(await screen.findByText("Save"));

  expect(listRequests("addAttendanceEvent")).toMatchObject([
    { path: { rosterEntryId: "entry", date: "2027-01-07" }, body: { kind: "in" } },
  ]);
});

it("hides recording for a future day", async () => {
  await openDay("Saturday, Jan 9");
  await screen.findByText("김지우 · Jan 9");

  expect(screen.queryByText("Record In")).toBeNull();
});
