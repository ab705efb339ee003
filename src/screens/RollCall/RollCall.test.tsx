import { onlineManager } from "@tanstack/react-query";
import {
  act,
  fireEventAsync,
  screen,
  userEvent,
  waitFor,
  within,
} from "@testing-library/react-native";
import { RollCallScreen } from ".";
import {
  buildAbsenceReport,
  buildRollCallStudent,
  buildStudentSession,
} from "../../../test/factories/attendance";
import { buildRosterEntry } from "../../../test/factories/roster";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import * as avatar from "../../components/ui/Avatar";

// Every render of a student's row renders one Avatar.
const avatarSpy = jest.spyOn(avatar, "Avatar");

async function renderRollCall(...overrides) {
  const { calendar, students } = testEnvironment.api.classSessions;
  const classSession = buildStudentSession({ id: "session", date: "2020-01-06" });
  calendar.classSessions.push(classSession);
  students.push(...overrides.map(buildRollCallStudent));
  await renderMemberScreen(RollCallScreen, {
    date: classSession.date,
    classSessionId: classSession.id,
  });
  await screen.findAllByText("To check");
  return students;
}

function getMarkButton(studentName, label) {
  return within(screen.getByLabelText(studentName)).getByRole("radio", { name: label });
}

it("marks as present only the students without a status or a report", async () => {
  const students = await renderRollCall(
    { name: "Mina" },
    { name: "Jun", status: "absent" },
    { name: "Sora", report: buildAbsenceReport() },
  );

  await userEvent.press(screen.getByText("Everyone else is present (1)"));
  await userEvent.press(await screen.findByText("Mark present"));

  await waitFor(() =>
    expect(students.map(({ status }) => status)).toEqual(["present", "absent", "unrecorded"]),
  );
});

it("shows a mark that is queued offline", async () => {
  await renderRollCall({ name: "Mina" });
  act(() => onlineManager.setOnline(false));

  await fireEventAsync.press(getMarkButton("Mina", "Late"));

  expect(getMarkButton("Mina", "Late")).toBeChecked();
});

it("renders one row again for a mark among 300 students", async () => {
  await renderRollCall(
    ...Array.from({ length: 300 }, (_, index) => ({ name: `Student ${index}` })),
  );
  const listNames = () => avatarSpy.mock.calls.map(([{ name }]) => name);
  const earlierNames = listNames();
  avatarSpy.mockClear();

  await fireEventAsync.press(getMarkButton("Student 1", "Absent"));
  await screen.findByText("Marked by staff");

  expect(new Set(listNames().filter((name) => earlierNames.includes(name)))).toEqual(
    new Set(["Student 1"]),
  );
});

it("distinguishes namesakes by school", async () => {
  const namesakes = [
    { id: "first", name: "김민준", school: "샛별중" },
    { id: "second", name: "김민준", school: "해솔중" },
  ];
  testEnvironment.api.roster.entries.push(...namesakes.map(buildRosterEntry));

  await renderRollCall(...namesakes);

  expect(await screen.findByText("해솔중")).toBeOnTheScreen();
});

it("suggests a call only for a student who was expected to check in", async () => {
  await renderRollCall(
    { name: "Mina", status: "notArrived" },
    { name: "Jun", status: "unrecorded" },
  );

  expect(screen.getAllByText("Call a guardian")).toHaveLength(1);
});

it("shows the instructor's name", async () => {
  await renderRollCall({ name: "Mina" });

  expect(screen.getByText(/· Jung$/)).toBeOnTheScreen();
});

it("labels a visitor", async () => {
  await renderRollCall({ name: "Mina", isVisitor: true });

  expect(screen.getByText(/^Make-up ·/)).toBeOnTheScreen();
});
