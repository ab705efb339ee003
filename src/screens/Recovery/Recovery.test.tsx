import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";
import { cacheQuery, readStorageText } from "../../../test/cachedQueries";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { RecoveryScreen } from ".";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), reloadAppAsync: jest.fn() }));

async function restartApp() {
  await renderScreen(RecoveryScreen);
  await pressButton("Restart");
}

it("removes the stored responses on restart", async () => {
  await cacheQuery(["academy"], "cached response");

  await restartApp();

  expect(await readStorageText()).not.toContain("cached response");
});

it("reloads the app when the storage fails", async () => {
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error("getAllKeys failed"));

  await restartApp();

  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalledTimes(1));
});
