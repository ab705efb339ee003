import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { AcademyCalendarScreen } from ".";
import { buildStudentSession } from "../../../test/factories/attendance";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";

const DATE = "2027-01-08";

async function renderCalendar(fields) {
  const calendar = Object.assign(testEnvironment.api.classSessions.calendar, fields);
  await renderMemberScreen(AcademyCalendarScreen, { date: DATE });
  return calendar;
}

it("cancels a session", async () => {
  await renderCalendar({ classSessions: [buildStudentSession({ className: "Algebra" })] });

  await userEvent.press(await screen.findByText("Algebra"));
  await userEvent.press(await screen.findByText("Cancel this class"));
  await userEvent.press(await screen.findByText("Cancel this class"));

  expect(await screen.findByText("Cancelled")).toBeOnTheScreen();
});

it("disables the move while the date and times are unchanged", async () => {
  await renderCalendar({ classSessions: [buildStudentSession({ className: "Algebra" })] });

  await userEvent.press(await screen.findByText("Algebra"));
  await userEvent.press(await screen.findByText("Move this class"));

  expect(await screen.findByRole("button", { name: "Move this class" })).toBeDisabled();
});

it("keeps a session's duration when its start moves", async () => {
  await renderCalendar({
    classSessions: [buildStudentSession({ className: "Algebra", start: "16:00", end: "17:30" })],
  });
  await userEvent.press(await screen.findByText("Algebra"));
  await userEvent.press(await screen.findByText(/^Move/));

  await userEvent.press(await screen.findByText("4:00 PM"));
  await userEvent.press(await screen.findByRole("radio", { name: "7" }));
  await userEvent.press(screen.getByText("OK"));

  expect(await screen.findByText("8:30 PM")).toBeOnTheScreen();
});

it("reopens only the days of the selected closure", async () => {
  const buildDay = (date, closureNote) => ({
    date,
    closureNote,
    isClosed: true,
    holidayName: null,
  });
  const { days } = await renderCalendar({
    days: [
      buildDay("2027-01-07", "Break"),
      buildDay(DATE, "Break"),
      buildDay("2027-01-09", "Repairs"),
    ],
  });

  await userEvent.press(await screen.findByText("Reopen all its days"));
  await userEvent.press(await screen.findByText("OK"));

  await waitFor(() => expect(days.map(({ isClosed }) => isClosed)).toEqual([false, false, true]));
});

it("warns of a year without holiday data", async () => {
  await renderCalendar({ hasHolidayData: false });

  expect(await screen.findByText(/public holidays aren't known/)).toBeOnTheScreen();
});
