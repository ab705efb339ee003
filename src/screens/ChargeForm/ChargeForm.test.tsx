import { fireEventAsync, screen } from "@testing-library/react-native";
import { buildRosterEntry } from "../../../test/factories/roster";
import { fillField } from "../../../test/fillField";
import { pressButton, pressControl } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { listRequests, refuseOperation, testEnvironment } from "../../../test/testEnvironment";
import { ChargeFormScreen } from ".";

async function fillCharge() {
  testEnvironment.api.roster.entries.push(buildRosterEntry({ id: "entry" }));
  testEnvironment.api.handlers.addCharge = () => undefined;
  await renderMemberScreen(ChargeFormScreen, { rosterEntryId: "entry" });
  await fillField("Item name", "Textbook");
  await fillField("Amount", "25000");
}

async function submitCharge() {
  await pressButton("Add to invoice");
  await pressButton("Charge");
}

it("adds a charge to the current month after confirmation", async () => {
  await fillCharge();

  await submitCharge();

  expect(listRequests("addCharge")).toMatchObject([
    {
      body: {
        rosterEntryIds: ["entry"],
        kind: "charge",
        month: "2027-01",
        label: "Textbook",
        amountKRW: 25_000,
      },
    },
  ]);
});

it("defaults arrears to the previous month", async () => {
  await fillCharge();
  await pressControl("radio", "Arrears");

  await submitCharge();

  expect(listRequests("addCharge")).toMatchObject([
    { body: { kind: "arrears", month: "2026-12" } },
  ]);
});

it("keeps a selected month when the kind changes", async () => {
  await fillCharge();
  await pressButton(/Invoice month/);
  await pressButton("Previous year");
  await fireEventAsync.press(await screen.findByText("Oct"));

  await pressControl("radio", "Arrears");

  expect(screen.getByText("October 2026")).toBeOnTheScreen();
});

it("keeps the input when the request fails", async () => {
  await fillCharge();
  refuseOperation("addCharge", 404, "notFound", "The student was deleted.");

  await submitCharge();

  expect(await screen.findByText("The student was deleted.")).toBeOnTheScreen();
  expect(await screen.findByDisplayValue("Textbook")).toBeOnTheScreen();
});
