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
