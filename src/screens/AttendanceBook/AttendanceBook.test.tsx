import { act, screen, userEvent, within } from "@testing-library/react-native";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { AttendanceBookScreen } from ".";
import {
  buildAttendanceEvent,
  buildBookEntry,
  buildSessionSummary,
  buildStudentSession,
} from "../../../test/factories/attendance";
import { listRequests, refuseOperation, testEnvironment } from "../../../test/testEnvironment";

function renderBook(...entries) {
  testEnvironment.api.attendance.book.classSessions.push(buildSessionSummary());
  testEnvironment.api.attendance.book.entries.push(...entries.map(buildBookEntry));
  return renderMemberScreen(AttendanceBookScreen);
}

async function confirmEventDeletion() {
  await userEvent.press(screen.getByText("Delete"));
  const dialog = await screen.findByLabelText(/In 11:00 AM.*\?$/);
  await userEvent.press(within(dialog).getByText("Delete"));
  await screen.findByText("Try later.");
}

describe("AttendanceBookScreen", () => {
  it("records an arrival with one press", async () => {
    await renderBook({ name: "Mina" });

    await userEvent.press(await screen.findByLabelText("Check Mina in now"));

    expect(await screen.findByLabelText("Check Mina out now")).toBeOnTheScreen();
  });

  it("retries an event's deletion with the same idempotency key", async () => {
    refuseOperation("deleteAttendanceEvent", 503, "internal", "Try later.");
    await renderBook({ name: "Mina", events: [buildAttendanceEvent("in", "11:00")] });
    await userEvent.press(await screen.findByText("Mina"));
    await userEvent.press(await screen.findByText("In 11:00 AM"));

    await confirmEventDeletion();
    await confirmEventDeletion();

    const keys = listRequests("deleteAttendanceEvent").map(
      ({ headers }) => headers["Idempotency-Key"],
    );
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it("counts only expected students without an event as not in", async () => {
    await renderBook(
      { name: "Expected" },
      { name: "Arrived", classSessions: [buildStudentSession({ status: "present" })] },
      { name: "Sick", classSessions: [buildStudentSession({ status: "excused" })] },
      { name: "Unscheduled", classSessions: [] },
    );

    expect(await screen.findByText("Not in 1")).toBeOnTheScreen();
  });

  it("does not count a student who is missing from another instructor's class", async () => {
    await renderBook({ classSessions: [buildStudentSession({ id: "other class" })] });

    expect(await screen.findByText("Not in 0")).toBeOnTheScreen();
  });

  it("moves to the new day at 04:00", async () => {
    jest.setSystemTime(new Date("2027-02-01T03:59:30+09:00"));
    await renderBook({ name: "Mina" });
    await screen.findByText("Sunday, Jan 31");

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(await screen.findByText("Monday, Feb 1")).toBeOnTheScreen();
  });

  it("lists a student under each of their sessions", async () => {
    const evening = { className: "Evening", start: "19:00" };
    testEnvironment.api.attendance.book.classSessions.push(buildSessionSummary(evening));

    await renderBook({
      name: "Mina",
      classSessions: [buildStudentSession(), buildStudentSession(evening)],
    });

    expect(await screen.findAllByText("Mina")).toHaveLength(2);
  });
});
