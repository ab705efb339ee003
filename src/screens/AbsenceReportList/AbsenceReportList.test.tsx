import { onlineManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { buildAbsenceReport, buildStudentSession } from "../../../test/factories/attendance";
import { pressControl } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { AbsenceReportListScreen } from ".";

it("stores the decision on a pending report", async () => {
  testEnvironment.api.classSessions.reportedAbsences.push({
    rosterEntryId: "entry",
    studentName: "김지우",
    classSession: buildStudentSession(),
    report: buildAbsenceReport(),
  });
  await renderMemberScreen(AbsenceReportListScreen);

  await pressControl("radio", "Excuse");

  expect(await screen.findByRole("radio", { name: "Excuse", checked: true })).toBeOnTheScreen();
});

it("marks a cached empty list as offline data", async () => {
  await renderMemberScreen(AbsenceReportListScreen);
  await screen.findByText("No reports");

  act(() => onlineManager.setOnline(false));

  expect(await screen.findByText(/Last updated/)).toBeOnTheScreen();
});
