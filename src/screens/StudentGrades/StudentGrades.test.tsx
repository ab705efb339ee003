import { onlineManager } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { StudentGradesScreen } from ".";

const renderGrades = () =>
  renderMemberScreen(StudentGradesScreen, { rosterEntryId: "entry", studentName: "김지우" });

it("shows the empty state for a student without grades", async () => {
  testEnvironment.api.handlers.listStudentGrades = () => ({ items: [] });

  await renderGrades();

  expect(await screen.findByText("No grades entered yet")).toBeOnTheScreen();
});

it("opens a form for the student while offline", async () => {
  onlineManager.setOnline(false);
  const { navigationActions } = await renderGrades();

  await pressButton("Enter grades");

  expect(navigationActions).toMatchObject([
    { payload: { name: "GradeForm", params: { rosterEntryIds: ["entry"] } } },
  ]);
});
