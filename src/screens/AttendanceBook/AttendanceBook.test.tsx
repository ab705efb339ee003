import { screen, userEvent } from "@testing-library/react-native";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { AttendanceBookScreen } from ".";
import { buildAttendanceEvent, buildBookEntry } from "../../../test/factories/attendance";
import { testEnvironment } from "../../../test/testEnvironment";

function renderBook(...entries) {
  testEnvironment.api.attendance.book.entries.push(...entries.map(buildBookEntry));
  return renderMemberScreen(AttendanceBookScreen);
}

describe("AttendanceBookScreen", () => {
  it("records an arrival with one press", async () => {
    await renderBook({ name: "Mina" });

    await userEvent.press(await screen.findByLabelText("Check Mina in now"));

    expect(await screen.findByLabelText("Check Mina out now")).toBeOnTheScreen();
  });

  it("counts only expected students without an event as not in", async () => {
    await renderBook(
      { name: "Expected" },
      { name: "Arrived", events: [buildAttendanceEvent("in", "15:58")] },
      { name: "Sick", isExcused: true },
      { name: "Unscheduled", isScheduled: false, classes: [] },
    );

    expect(await screen.findByText("Not in 1")).toBeOnTheScreen();
  });

  it("excuses an absence from the student's sheet", async () => {
    await renderBook({ name: "Mina" });

    await userEvent.press(await screen.findByText("Mina"));
    await userEvent.press(await screen.findByText("Excused absence"));

    expect(await screen.findByText("The academy excused this absence.")).toBeOnTheScreen();
  });

  it("shows a student without an event as absent on an earlier day", async () => {
    await renderBook({ name: "Mina" });

    await userEvent.press(await screen.findByLabelText("Previous day"));

    expect(await screen.findByText("Absent")).toBeOnTheScreen();
  });
});
