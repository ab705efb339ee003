import { screen } from "@testing-library/react-native";
import { buildChild, buildEnrollment } from "../../../test/factories/household";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { signInAs, testEnvironment } from "../../../test/testEnvironment";
import { YearSummaryScreen } from ".";

async function renderYear(year: number) {
  signInAs("parent");
  const enrollments = [buildEnrollment({ startMonth: "2026-03" })];
  testEnvironment.api.family.household.children.push(buildChild({ enrollments }));
  await renderScreen(YearSummaryScreen, { year });
  await screen.findByText(`Spending in ${year}`);
}

it("sums only the enrolled months of the year", async () => {
  await renderYear(2026);

  expect(screen.getAllByText("₩2,500,000")[0]).toBeOnTheScreen();
});

it("adds the children's totals", async () => {
  const enrollments = [buildEnrollment({ startMonth: "2026-11" })];
  testEnvironment.api.family.household.children.push(buildChild({ enrollments }));

  await renderYear(2026);

  expect(screen.getByText(/3,000,000/)).toBeOnTheScreen();
});

it("shows the empty state for a year before the first enrollment", async () => {
  await renderYear(2026);

  await pressButton("Previous year");

  expect(screen.getByText("No spending recorded")).toBeOnTheScreen();
});

it("disables the step to a future year", async () => {
  await renderYear(2027);

  expect(screen.getByRole("button", { name: "Next year" })).toBeDisabled();
});
