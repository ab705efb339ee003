import { screen } from "@testing-library/react-native";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { EntranceCodeScreen } from ".";

it("navigates to EntrancePosition when no code exists", async () => {
  const { navigationActions } = await renderMemberScreen(EntranceCodeScreen);

  await pressButton("Set the entrance");

  expect(navigationActions).toMatchObject([{ payload: { name: "EntrancePosition" } }]);
});

it("shows the new code after a reissue", async () => {
  const { attendance, handlers } = testEnvironment.api;
  attendance.entrance.code = { signature: "old", issuedAt: "2026-03-02T03:00:00.000Z" };
  handlers.reissueEntranceCode = () => {
    attendance.entrance.code = { signature: "new", issuedAt: "2027-01-08T03:00:00.000Z" };
  };
  await renderMemberScreen(EntranceCodeScreen);

  await pressButton(/Issue a new code/);
  await pressButton("Issue");

  expect(await screen.findByText("Issued Jan 8, 2027")).toBeOnTheScreen();
});
