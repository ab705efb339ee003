import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { RosterImportScreen } from ".";
import { buildRosterEntry } from "../../../test/factories/roster";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { listRequests, refuseOperation, testEnvironment } from "../../../test/testEnvironment";

beforeEach(() => jest.setSystemTime(new Date("2027-01-20T12:00:00+09:00")));

async function openColumnStep() {
  await renderMemberScreen(RosterImportScreen);
  await fireEventAsync.changeText(await screen.findByLabelText("Or paste rows"), "김지우\t샛별중");
  await pressButton("Next");
  await screen.findByText("Check the columns");
}

async function openPreviewStep() {
  await openColumnStep();
  await pressButton("Preview 1 student");
  await screen.findByText("1 student to add");
}

async function submitImport() {
  await pressButton("Add 1 student");
  await waitFor(() => expect(listRequests("importRoster")).toHaveLength(1));
  return listRequests("importRoster")[0].body;
}

it("moves the previous name column to the note when another becomes the name", async () => {
  await openColumnStep();

  await pressButton("Column 2: School");
  await fireEventAsync.press(await screen.findByRole("radio", { name: "Name" }));

  expect(
    await screen.findByLabelText("Column 1: Note", { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it("deselects every student whose name is on the roster with one press", async () => {
  testEnvironment.api.roster.entries.push(buildRosterEntry({ name: "김지우" }));
  await openPreviewStep();

  await pressButton("Leave out");

  expect(screen.getByRole("button", { name: "Add 0 students" })).toBeDisabled();
});

it("retries an import with the same idempotency key", async () => {
  refuseOperation("importRoster", 503, "internal", "Try later.");
  await openPreviewStep();
  await submitImport();
  await screen.findByText("Try later.");

  await pressButton("Add 1 student");

  await waitFor(() => expect(listRequests("importRoster")).toHaveLength(2));
  const keys = listRequests("importRoster").map(({ headers }) => headers["Idempotency-Key"]);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

describe("on January 20", () => {
  it.each([
    [19, [1]],
    [20, []],
  ])("sends paymentDay %i with paidRowNumbers %j", async (paymentDay, paidRowNumbers) => {
    testEnvironment.api.rosterImport.student.paymentDay = paymentDay;
    await openPreviewStep();

    expect(await submitImport()).toMatchObject({ paidRowNumbers });
  });

  it("sends no paidRowNumbers when the switch is off", async () => {
    testEnvironment.api.rosterImport.student.paymentDay = 5;
    await openPreviewStep();

    await fireEventAsync.press(screen.getByRole("switch"));

    expect(await submitImport()).toMatchObject({ paidRowNumbers: [] });
  });

  it("sends a defaultEnrolledOn that includes the month's earlier classes", async () => {
    await openPreviewStep();

    expect(await submitImport()).toMatchObject({ defaultEnrolledOn: "2027-01-01" });
  });
});
