import { screen, waitFor } from "@testing-library/react-native";
import { buildChild, buildEnrollment } from "../../../test/factories/household";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { signInAs, testEnvironment } from "../../../test/testEnvironment";
import type { Schemas } from "../../api/types";
import { ChildDetailScreen } from ".";

function renderChild(overrides: Partial<Schemas["HouseholdChild"]> = {}) {
  signInAs("parent");
  testEnvironment.api.family.household.children.push(buildChild({ id: "child", ...overrides }));
  return renderScreen(ChildDetailScreen, { childId: "child" });
}

it("deletes the child after confirmation", async () => {
  await renderChild();

  await pressButton("Delete child");
  await pressButton("Delete");

  await waitFor(() => expect(testEnvironment.api.family.household.children).toEqual([]));
});

it("hides deletion from a guardian who is not primary", async () => {
  await renderChild({ isPrimaryGuardian: false });
  await screen.findByText(/^Only the primary guardian/);

  expect(screen.queryByText("Delete child")).toBeNull();
});

it("shows the last month of an enrollment that is ending", async () => {
  await renderChild({ enrollments: [buildEnrollment({ endMonth: "2027-02" })] });

  expect(await screen.findByText("Math · until Feb")).toBeOnTheScreen();
});

it("links to the live map of a paired child", async () => {
  testEnvironment.api.handlers.listChildSafetyStatuses = () => ({
    items: [{ childId: "child", childName: "Jiwoo", isPaired: true, share: null, alarmAt: null }],
  });

  await renderChild();

  expect(await screen.findByText("Live Map")).toBeOnTheScreen();
});

it.each(["Live Map", "Attendance calendar"])(
  "hides %s for a child with no phone and no linked academy",
  async (title) => {
    await renderChild();
    await screen.findByText("Pair a phone");

    expect(screen.queryByText(title)).toBeNull();
  },
);

it("shows the missing state when childId is not in the household", async () => {
  await renderChild({ id: "sibling" });

  expect(await screen.findByText("We can't find this record")).toBeOnTheScreen();
});
