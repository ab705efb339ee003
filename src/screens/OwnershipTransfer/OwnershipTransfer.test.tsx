import { screen } from "@testing-library/react-native";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { OwnershipTransferScreen } from ".";

const joinedAt = "2026-03-02T00:00:00Z";
const CANDIDATE = { memberId: "manager", displayName: "Ms. Han", role: "manager", joinedAt };

it("disables naming until a member is selected", async () => {
  testEnvironment.api.ownership.transfer.candidates.push(CANDIDATE);

  await renderMemberScreen(OwnershipTransferScreen);

  expect(await screen.findByRole("button", { name: "Name as next owner" })).toBeDisabled();
});

it("lists the members again after a cancellation", async () => {
  Object.assign(testEnvironment.api.ownership.transfer, {
    candidates: [CANDIDATE],
    successor: { displayName: "Ms. Han", namedAt: joinedAt, isVerificationPending: false },
  });
  await renderMemberScreen(OwnershipTransferScreen);

  await pressButton("Cancel the transfer");
  await pressButton("Cancel it");

  expect(await screen.findByRole("radio", { name: /Ms. Han/ })).toBeOnTheScreen();
});
