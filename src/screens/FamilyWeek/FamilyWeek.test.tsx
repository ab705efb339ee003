import { act, screen } from "@testing-library/react-native";
import { buildChild, buildEnrollment, buildSchedule } from "../../../test/factories/household";
import { pressButton, pressControl } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { refuseOperation, signInAs, testEnvironment } from "../../../test/testEnvironment";
import { invalidateAccountQueries } from "../../cache/queryClient";
import { FamilyWeekScreen } from ".";

function renderSiblingsWeek() {
  signInAs("parent");
  const buildChildWithClass = (name: string, label: string) =>
    buildChild({
      name,
      enrollments: [buildEnrollment({ label, schedules: [buildSchedule([1], "16:00", "18:00")] })],
    });
  testEnvironment.api.family.household.children.push(
    buildChildWithClass("Jiwoo", "Bareun Math"),
    buildChildWithClass("Harin", "Sori Piano"),
  );
  return renderScreen(FamilyWeekScreen);
}

it("shares only the selected child's classes", async () => {
  await renderSiblingsWeek();
  await pressControl("radio", "Harin");

  await pressButton("Share timetable");

  expect(testEnvironment.services.systemApps.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^Monday, Jan 4 · .+ · Harin · Sori Piano$/),
  );
});

it("warns when two classes of one child overlap", async () => {
  signInAs("parent");
  const enrollments = [
    buildEnrollment({ label: "Piano", schedules: [buildSchedule([3], "15:00", "16:20")] }),
    buildEnrollment({ schedules: [buildSchedule([3], "16:00", "17:00")] }),
  ];
  testEnvironment.api.family.household.children.push(buildChild({ enrollments }));

  await renderScreen(FamilyWeekScreen);

  expect(await screen.findByText(/^Piano and Bareun Math overlap by 20/)).toBeOnTheScreen();
});

it("shows all children after the selected child is deleted", async () => {
  await renderSiblingsWeek();
  await pressControl("radio", "Harin");

  testEnvironment.api.family.household.children.pop();
  await act(invalidateAccountQueries);

  expect(await screen.findByLabelText(/Bareun Math/)).toBeOnTheScreen();
});

it("marks the week as incomplete when getFamilySchedule fails", async () => {
  refuseOperation("getFamilySchedule", 429, "rateLimited");

  await renderSiblingsWeek();

  expect(await screen.findByText(/^Linked academies haven't loaded/)).toBeOnTheScreen();
});
