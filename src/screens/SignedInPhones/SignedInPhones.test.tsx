import { fireEventAsync, screen, within } from "@testing-library/react-native";
import { subHours } from "date-fns/subHours";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { signInAs, testEnvironment } from "../../../test/testEnvironment";
import { SignedInPhonesScreen } from ".";

async function renderTwoPhones() {
  signInAs("parent");
  const createdAt = subHours(new Date(), 3).toISOString();
  const times = { createdAt, lastUsedAt: createdAt };
  testEnvironment.api.sessions.devices.push(
    { ...times, id: "current", deviceName: "Galaxy S25", isCurrent: true },
    { ...times, id: "other", deviceName: "iPhone 16", isCurrent: false },
  );
  await renderScreen(SignedInPhonesScreen);
}

it("shows when another phone was last used", async () => {
  await renderTwoPhones();

  expect(await screen.findByText(/^Last used/)).toBeOnTheScreen();
});

it("removes another phone after its sign-out is confirmed", async () => {
  await renderTwoPhones();

  await pressButton("Sign out iPhone 16");
  const dialog = within(await screen.findByLabelText("Sign out iPhone 16?"));
  await fireEventAsync.press(dialog.getByRole("button", { name: "Sign out" }));

  expect(await screen.findByText("No other phones")).toBeOnTheScreen();
});
