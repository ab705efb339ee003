import { screen } from "@testing-library/react-native";
import { buildAttendanceMonth } from "../../../test/factories/attendance";
import { installFakeClock } from "../../../test/installFakeClock";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { listRequests, signInAs, testEnvironment } from "../../../test/testEnvironment";
import type { Schemas } from "../../api/types";
import { ChildAttendanceScreen } from ".";

function renderAttendance(items: Schemas["AttendanceMonth"][]) {
  signInAs("parent");
  testEnvironment.api.handlers.listChildAttendance = () => ({ items });
  return renderScreen(ChildAttendanceScreen, { childId: "child" });
}

installFakeClock();

it("requests the previous month from the stepper", async () => {
  await renderAttendance([buildAttendanceMonth()]);

  await pressButton("Previous month");

  expect(await screen.findByText("Attendance in Dec")).toBeOnTheScreen();
  expect(listRequests("listChildAttendance").at(-1)?.query).toEqual({ month: "2026-12" });
});

it("navigates to AcceptRosterInvite when no academy is linked", async () => {
  const { navigationActions } = await renderAttendance([]);

  await pressButton("Enter academy invite code");

  expect(navigationActions).toMatchObject([
    { payload: { name: "AcceptRosterInvite", params: { childId: "child" } } },
  ]);
});
