import { screen } from "@testing-library/react-native";
import { createRefusal } from "../../../dev/fakeApi/errors";
import { pressButton, pressControl } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import {
  listRequests,
  refuseOperation,
  signInAs,
  testEnvironment,
} from "../../../test/testEnvironment";
import { NotificationSettingsScreen } from ".";

function renderSettings() {
  signInAs("parent");
  testEnvironment.api.notifications.settings.push(
    { topic: "notice", isEnabled: true, isEditable: true },
    { topic: "alarm", isEnabled: true, isEditable: false },
  );
  return renderScreen(NotificationSettingsScreen);
}

it("disables an editable topic", async () => {
  await renderSettings();

  await pressControl("switch", /Notices/);

  expect(listRequests("updateNotificationSetting")).toMatchObject([
    { path: { topic: "notice" }, body: { isEnabled: false } },
  ]);
});

it("reverts the switch when the update fails", async () => {
  refuseOperation("updateNotificationSetting", 429, "rateLimited", "Too many requests.");
  await renderSettings();

  await pressControl("switch", /Notices/);
  await screen.findByText("Too many requests.");

  expect(await screen.findByRole("switch", { name: /Notices/, checked: true })).toBeOnTheScreen();
});

it("shows the stored setting when only the response fails", async () => {
  const { handlers, notifications } = testEnvironment.api;
  handlers.updateNotificationSetting = () => {
    notifications.settings[0].isEnabled = false;
    throw createRefusal(502, "internalError", "Try again.");
  };
  await renderSettings();

  await pressControl("switch", /Notices/);
  await screen.findByText("Try again.");

  expect(await screen.findByRole("switch", { name: /Notices/, checked: false })).toBeOnTheScreen();
});

it("renders no switch when isEditable is false", async () => {
  await renderSettings();
  await screen.findByText("Always on");

  expect(screen.queryByRole("switch", { name: /Alarm/ })).toBeNull();
});

it("opens the system settings when the permission is denied", async () => {
  testEnvironment.services.notifications.getPermission.mockResolvedValue("denied");
  await renderSettings();

  await pressButton("Open settings");

  expect(testEnvironment.services.systemApps.openSettings).toHaveBeenCalledTimes(1);
});
