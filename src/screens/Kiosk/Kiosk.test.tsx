import { onlineManager } from "@tanstack/react-query";
import { screen, waitFor } from "@testing-library/react-native";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { refuseOperation, testEnvironment } from "../../../test/testEnvironment";
import { KioskScreen } from ".";

function renderKiosk() {
  return renderScreen(() => (
    <KioskScreen kiosk={{ token: "kiosk-token", academyName: "한걸음수학학원" }} />
  ));
}

async function typeNumber(digits: string) {
  for (const digit of digits) await pressButton(digit);
}

it("keeps the screen awake", async () => {
  await renderKiosk();

  await waitFor(() => expect(testEnvironment.services.keepAwake.activate).toHaveBeenCalledTimes(1));
});

it("records the typed number after the name is confirmed", async () => {
  await renderKiosk();
  await typeNumber("2741");

  await pressButton("Yes, that's me");

  await screen.findByText(/^Welcome, Harin!/);
  expect(testEnvironment.api.kiosks.checkedInNumbers).toEqual([2741]);
});

it("records nothing when the name is declined", async () => {
  await renderKiosk();
  await typeNumber("2741");

  await pressButton("No");

  await screen.findByLabelText("0 of 4 digits typed");
  expect(testEnvironment.api.kiosks.checkedInNumbers).toEqual([]);
});

it("disables the keypad while offline", async () => {
  onlineManager.setOnline(false);

  await renderKiosk();

  expect(await screen.findByRole("button", { name: "1" })).toBeDisabled();
});

it("replaces the keypad with the store link after appUpdateRequired", async () => {
  refuseOperation("getKioskSession", 429, "appUpdateRequired");

  await renderKiosk();

  await screen.findByRole("button", { name: "Update" });
  expect(screen.queryByRole("button", { name: "1" })).toBeNull();
});
