import { screen } from "@testing-library/react-native";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { SupportScreen } from ".";

it("opens a mail to the support address", async () => {
  await renderScreen(SupportScreen);

  await pressButton(/Send an email/);

  expect(testEnvironment.services.systemApps.openUrl).toHaveBeenCalledWith(
    expect.stringContaining("mailto:support@example.com?subject="),
  );
});

it("shows an error when the phone has no mail app", async () => {
  testEnvironment.services.systemApps.openUrl.mockRejectedValue(new Error("no handler for mailto"));
  await renderScreen(SupportScreen);

  await pressButton(/Send an email/);

  expect(await screen.findByText(/couldn't open a mail app/)).toBeOnTheScreen();
});
