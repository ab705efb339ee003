import { screen } from "@testing-library/react-native";
import { buildAttendanceMonth, buildStudentSession } from "../../../test/factories/attendance";
import { buildChild } from "../../../test/factories/household";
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

it("requests the previous month from the stepper", async () => {
  await renderAttendance([buildAttendanceMonth()]);

  await pressButton("Previous month");

  expect(await screen.findByText("Attendance in Dec")).toBeOnTheScreen();
  expect(listRequests("listChildAttendance").at(-1)?.query).toEqual({ month: "2026-12" });
});

describe("a child who has not arrived", () => {
  function renderMissingChild() {
    const child = buildChild({ id: "child", name: "Mina", phone: "01012345678" });
    testEnvironment.api.family.household.children.push(child);
    const classSessions = [buildStudentSession({ status: "notArrived" })];
    const days = [{ date: "2027-01-08", classSessions, events: [] }];
    return renderAttendance([buildAttendanceMonth({ days })]);
  }

  it("can be called", async () => {
    await renderMissingChild();

    await pressButton("Call Mina");

    expect(testEnvironment.services.systemApps.openDialer).toHaveBeenCalledWith("01012345678");
  });

  it("can be reported absent from today's class", async () => {
    const { navigationActions } = await renderMissingChild();

    await pressButton(/중1 정규반/);

    expect(navigationActions).toMatchObject([{ payload: { name: "AbsenceReport" } }]);
  });
});

it("navigates to AcceptRosterInvite when no academy is linked", async () => {
  const { navigationActions } = await renderAttendance([]);

  await pressButton("Enter academy invite code");

  expect(navigationActions).toMatchObject([
    { payload: { name: "AcceptRosterInvite", params: { childId: "child" } } },
  ]);
});
