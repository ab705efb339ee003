import { onlineManager } from "@tanstack/react-query";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { AppUpdateScreen } from ".";

it("opens the store URL of the platform", async () => {
  await renderScreen(AppUpdateScreen);

  await pressButton("Update");

  expect(testEnvironment.services.systemApps.openUrl).toHaveBeenCalledWith(
    "https://store.example.com/ios",
  );
});

it("opens the alarm while offline", async () => {
  onlineManager.setOnline(false);
  const { navigationActions } = await renderScreen(AppUpdateScreen);

  await pressButton(/alarm/i);

  expect(navigationActions).toMatchObject([{ payload: { name: "Alarm" } }]);
});
