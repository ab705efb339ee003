import { onlineManager } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";
import { pressButton, pressControl } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { signInAs } from "../../../test/testEnvironment";
import { usePreferencesStore } from "../../state/preferences";
import { MoreScreen } from ".";

it("stores the selected theme", async () => {
  await renderScreen(MoreScreen);
  await pressButton(/Theme/);

  await pressControl("radio", "Dark");

  expect(usePreferencesStore.getState().theme).toBe("dark");
});

it("opens MyInfo offline without a loaded profile", async () => {
  signInAs("parent");
  onlineManager.setOnline(false);
  const { navigationActions } = await renderScreen(MoreScreen);

  await pressButton(/My Info/);

  expect(navigationActions).toMatchObject([{ payload: { name: "MyInfo" } }]);
});

it("hides the rows for adults from a student", async () => {
  signInAs("student");

  await renderScreen(MoreScreen);

  expect(screen.queryByText(/Sent inquiries|staff invite|Switch academy/)).toBeNull();
});
