import { screen, waitFor } from "@testing-library/react-native";
import { createRefusal } from "../../../dev/fakeApi/errors";
import { buildRosterEntry } from "../../../test/factories/roster";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { RosterStatusScreen } from ".";

async function renderFailedSettlement() {
  const { roster, billing, handlers } = testEnvironment.api;
  const entry = buildRosterEntry();
  roster.entries.push(entry);
  handlers.previewSettlement = jest
    .fn(() => billing.settlement)
    .mockRejectedValueOnce(createRefusal(503, "serviceUnavailable", "Try again."));
  await renderMemberScreen(RosterStatusScreen, { rosterEntryId: entry.id, status: "withdrawn" });
  await screen.findByText("Couldn't load the amounts");
}

it("disables the withdrawal when the settlement fails to load", async () => {
  await renderFailedSettlement();

  expect(screen.getByRole("button", { name: "Withdraw" })).toBeDisabled();
});

it("enables the withdrawal after a retry loads the settlement", async () => {
  await renderFailedSettlement();

  await pressButton("Try again");

  await waitFor(() => expect(screen.getByRole("button", { name: "Withdraw" })).toBeEnabled());
});

it("starts a corrected credit's working from the amount without the earlier credit", async () => {
  const { roster, billing } = testEnvironment.api;
  const entry = buildRosterEntry();
  roster.entries.push(entry);
  billing.settlement.invoices.push({
    month: "2027-01",
    action: "credit",
    previousKRW: 100_000,
    amountKRW: 150_000,
    paidKRW: 0,
    working: {
      share: "half",
      basis: "sessions",
      elapsedCount: 4,
      totalCount: 12,
      lastDate: "2027-01-11",
      feeKRW: 300_000,
      laterKRW: 0,
      resumedKRW: 0,
      creditKRW: 150_000,
    },
  });

  await renderMemberScreen(RosterStatusScreen, { rosterEntryId: entry.id, status: "withdrawn" });

  expect(await screen.findByText("₩300,000")).toBeOnTheScreen();
});
