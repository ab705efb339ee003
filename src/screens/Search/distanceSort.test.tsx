import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { buildAcademy } from "../../../test/factories/academies";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { listRequests, testEnvironment } from "../../../test/testEnvironment";
import { updateSearch, useSearchStore } from "../../state/search";
import { SearchScreen } from ".";

const LOCATED = { status: "located", position: { lat: 37.512345, lng: 127.061299, accuracyM: 10 } };
const PERMISSION_DENIED = { status: "permissionDenied" };

async function selectDistanceSort(positionResult) {
  testEnvironment.services.location.getCurrentPosition.mockResolvedValue(positionResult);
  updateSearch({ region: { sido: "서울특별시", sigungu: "송파구" } });
  await renderScreen(SearchScreen);
  await pressButton(/^Sort by/);
  await fireEventAsync.press(await screen.findByRole("radio", { name: "Nearest" }));
  await waitFor(() => expect(screen.queryByText("Highest rated")).not.toBeOnTheScreen());
}

it("searches from the rounded position", async () => {
  await selectDistanceSort(LOCATED);

  await waitFor(() =>
    expect(listRequests("searchAcademies").at(-1).query).toMatchObject({
      sort: "distance",
      lat: 37.5123,
      lng: 127.0613,
    }),
  );
});

it("does not write the position to storage", async () => {
  testEnvironment.api.directory.academies.push(buildAcademy({ name: "바른학원" }));

  await selectDistanceSort(LOCATED);
  await screen.findByRole("button", { name: "Sort by: Nearest" });
  await screen.findByText("바른학원");

  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(storedEntries.join()).not.toContain("37.5123");
});

it("offers Settings when permission is denied", async () => {
  await selectDistanceSort(PERMISSION_DENIED);

  expect(await screen.findByRole("button", { name: /open settings/i })).toBeOnTheScreen();
});

it("keeps the order when permission is denied", async () => {
  await selectDistanceSort(PERMISSION_DENIED);
  await screen.findByRole("button", { name: /open settings/i });

  expect(useSearchStore.getState().sort).toBe("relevance");
});
