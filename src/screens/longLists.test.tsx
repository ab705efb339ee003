import { onlineManager } from "@tanstack/react-query";
import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { OWNED_ACADEMY } from "../../dev/fakeApi/routes/director";
import {
  buildBookEntry,
  buildSessionSummary,
  buildStudentSession,
} from "../../test/factories/attendance";
import { buildRosterEntry } from "../../test/factories/roster";
import { renderMemberScreen } from "../../test/renderMemberScreen";
import { testEnvironment } from "../../test/testEnvironment";
import { StudentPickerSheet } from "../components/roster/StudentPickerSheet";
import * as listRow from "../components/ui/ListRow";
import { updatePreferences } from "../state/preferences";
import { enqueueEdit } from "../sync/editQueue";
import { AttendanceBookScreen } from "./AttendanceBook";
import { ReportListScreen } from "./ReportList";
import { RosterScreen } from "./Roster";

const STUDENT_COUNT = 1200;
const CLASS_SIZE = 20;
/** The mocked viewport holds nine rows, and the list renders a few more beyond its edges. */
const MAX_RENDERED_ROW_COUNT = 20;

// Every render of a student's row renders one ListRow, whose title is the student's name.
const listRowSpy = jest.spyOn(listRow, "ListRow");

function listRenderedNames() {
  const titles = listRowSpy.mock.calls.map(([{ title }]) => title);
  return [...new Set(titles.filter((title) => title.startsWith("Student ")))];
}

/** Returns a function that lists the already rendered rows that have rendered again since. */
function trackRepeatedRenders() {
  const earlierNames = listRenderedNames();
  listRowSpy.mockClear();
  return () => listRenderedNames().filter((name) => earlierNames.includes(name));
}

function StudentPicker() {
  return <StudentPickerSheet isOpen selectedIds={[]} onConfirm={jest.fn()} onClose={jest.fn()} />;
}

async function renderList(Screen) {
  const { attendance, handlers, messages, roster } = testEnvironment.api;
  const reports = [];
  for (let index = 0; index < STUDENT_COUNT; index++) {
    const name = `Student ${String(index).padStart(4, "0")}`;
    const className = `Class ${Math.floor(index / CLASS_SIZE)}`;
    roster.entries.push(buildRosterEntry({ id: `entry-${index}`, name }));
    if (index % CLASS_SIZE === 0)
      attendance.book.classSessions.push(buildSessionSummary({ className }));
    attendance.book.entries.push(
      buildBookEntry({
        id: `entry-${index}`,
        name,
        classSessions: [buildStudentSession({ className })],
      }),
    );
    reports.push({ ...messages.report, id: `report-${index}`, studentName: name });
  }
  handlers.listReports = () => ({ items: reports });
  await renderMemberScreen(Screen, { period: "2026-12" });
  await screen.findByText("Student 0008");
}

it.each([
  { Screen: RosterScreen },
  { Screen: AttendanceBookScreen },
  { Screen: ReportListScreen },
  { Screen: StudentPicker },
])("$Screen.name renders only a window of rows", async ({ Screen }) => {
  await renderList(Screen);

  expect(listRenderedNames()).toContain("Student 0000");
  expect(listRenderedNames().length).toBeLessThanOrEqual(MAX_RENDERED_ROW_COUNT);
});

it.each([{ Screen: RosterScreen }, { Screen: ReportListScreen }, { Screen: StudentPicker }])(
  "$Screen.name renders no other row again when one is selected",
  async ({ Screen }) => {
    await renderList(Screen);
    const listRepeatedRenders = trackRepeatedRenders();

    await fireEventAsync.press(screen.getByRole("checkbox", { name: /Student 0001/ }));

    expect(listRepeatedRenders()).toEqual(["Student 0001"]);
  },
);

it("the roster does not render a row with a pending edit again when another is selected", async () => {
  await renderList(RosterScreen);
  await act(async () => {
    onlineManager.setOnline(false);
    enqueueEdit({
      operationId: "updateRosterEntry",
      input: {
        path: { academyId: OWNED_ACADEMY.id, rosterEntryId: "entry-0" },
        body: { paymentDay: 9 },
      },
      label: "Student 0000",
    });
  });
  await screen.findByText(/^pending$/i);
  const listRepeatedRenders = trackRepeatedRenders();

  await fireEventAsync.press(screen.getByRole("checkbox", { name: /Student 0001/ }));

  expect(listRepeatedRenders()).toEqual(["Student 0001"]);
});

it("the attendance book renders no row again when a student's sheet opens", async () => {
  await renderList(AttendanceBookScreen);
  const listRepeatedRenders = trackRepeatedRenders();

  await fireEventAsync.press(screen.getByText("Student 0001"));
  await screen.findByText("Record In");

  expect(listRepeatedRenders()).toEqual([]);
});

it("the attendance book renders no other row again when a student is checked in", async () => {
  await renderList(AttendanceBookScreen);
  const listRepeatedRenders = trackRepeatedRenders();

  await fireEventAsync.press(screen.getByLabelText("Check Student 0001 in now"));
  await screen.findByLabelText("Check Student 0001 out now");

  expect(listRepeatedRenders()).toEqual(["Student 0001"]);
});

describe("after the language changes", () => {
  const changeToKorean = () => act(async () => updatePreferences({ language: "ko" }));

  it("the roster translates its filters", async () => {
    await renderList(RosterScreen);

    await changeToKorean();

    expect(screen.getByText(`전체 ${STUDENT_COUNT}`)).toBeOnTheScreen();
  });

  it("the student picker translates a rendered row", async () => {
    await renderList(StudentPicker);

    await changeToKorean();

    expect(screen.getByRole("checkbox", { name: /Student 0001/ })).toHaveTextContent(/[가-힣]/);
  });

  it("the attendance book translates a rendered row", async () => {
    await renderList(AttendanceBookScreen);
    await fireEventAsync.press(screen.getByLabelText("Check Student 0001 in now"));
    await screen.findByLabelText("Check Student 0001 out now");

    await changeToKorean();

    expect(screen.getByText(/\d 등원$/)).toBeOnTheScreen();
  });
});
