import { onlineManager } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";
import {
  buildAttendanceEvent,
  buildChildDay,
  buildStudentSession,
} from "../../../test/factories/attendance";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { signInAs, testEnvironment } from "../../../test/testEnvironment";
import { StudentHomeScreen } from ".";

beforeEach(() => {
  signInAs("student");
});

it.each([
  { kinds: ["in"], status: "present", expected: "Scan again when you leave" },
  { kinds: ["in", "out"], status: "present", expected: "Well done! Take care" },
  { kinds: ["in", "out"], status: "upcoming", expected: "At your academy?" },
])(
  "after $kinds with a class that is $status shows $expected",
  async ({ kinds, status, expected }) => {
    const { account, attendance } = testEnvironment.api;
    account.profile.guardians.push({ id: "guardian", displayName: "Mom", phone: null });
    const events = kinds.map((kind) => buildAttendanceEvent(kind, "11:00"));
    attendance.childDays.push(
      buildChildDay({ events, classSessions: [buildStudentSession({ status })] }),
    );

    await renderScreen(StudentHomeScreen);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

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
