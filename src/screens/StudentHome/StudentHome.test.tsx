import { onlineManager } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";
import { buildAttendanceEvent, buildChildDay } from "../../../test/factories/attendance";
import { installFakeClock } from "../../../test/installFakeClock";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { signInAs, testEnvironment } from "../../../test/testEnvironment";
import { StudentHomeScreen } from ".";

installFakeClock();

beforeEach(() => {
  signInAs("student");
});

it("prompts for the departure scan after an arrival", async () => {
  const { account, attendance } = testEnvironment.api;
  account.profile.guardians.push({ id: "guardian", displayName: "Mom", phone: null });
  attendance.childDays.push(buildChildDay({ events: [buildAttendanceEvent("in", "11:00")] }));

  await renderScreen(StudentHomeScreen);

  expect(await screen.findByText("Scan again when you leave")).toBeOnTheScreen();
});

it("navigates a student without a guardian to PairStudent", async () => {
  const { navigationActions } = await renderScreen(StudentHomeScreen);

  await pressButton("Enter pairing code");

  expect(navigationActions).toMatchObject([{ payload: { name: "PairStudent" } }]);
});

it("disables scanning but not the alarm while offline", async () => {
  onlineManager.setOnline(false);

  await renderScreen(StudentHomeScreen);

  expect(screen.getByRole("button", { name: "Scan attendance QR" })).toBeDisabled();
  expect(screen.getByRole("button", { name: /alarm/i })).toBeEnabled();
});
