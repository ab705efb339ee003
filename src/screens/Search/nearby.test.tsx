import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";
import { buildAcademy } from "../../../test/factories/academies";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { listRequests, testEnvironment } from "../../../test/testEnvironment";
import { queryClient } from "../../cache/queryClient";
import {
  setSearchOrigin,
  updateSearch,
  useSearchSessionStore,
  useSearchStore,
} from "../../state/search";
import { SearchScreen } from ".";

const MOKDONG = { lat: 37.5265, lng: 126.875 };
const GANGNAM = { sido: "서울특별시", sigungu: "강남구" };

beforeEach(() => {
  testEnvironment.api.directory.academies.push(buildAcademy({ name: "목동학원", distanceM: 120 }));
  testEnvironment.services.location.getCurrentPosition.mockResolvedValue({
    status: "located",
    position: { ...MOKDONG, accuracyM: 10 },
  });
});

async function searchNearby() {
  await renderScreen(SearchScreen);
  await pressButton("Search near me");
  await screen.findByText("목동학원");
}

async function searchNearbyFromGangnam() {
  updateSearch({ region: GANGNAM });
  await renderScreen(SearchScreen);
  await pressButton(/^Area:/);
  await pressButton("Near me");
  await screen.findByRole("button", { name: "Sort by: Nearest" });
  await screen.findByText("목동학원");
}

async function restartOffline() {
  await screen.unmountAsync();
  queryClient.clear();
  useSearchSessionStore.setState(useSearchSessionStore.getInitialState());
  onlineManager.setOnline(false);
  await renderScreen(SearchScreen);
}

it("searches around the position in any district", async () => {
  await searchNearbyFromGangnam();

  expect(listRequests("searchAcademies").at(-1).query).toEqual({
    ...MOKDONG,
    radiusM: 2000,
    sort: "relevance",
  });
});

it("keeps the stored region", async () => {
  await searchNearbyFromGangnam();

  expect(useSearchStore.getState().region).toEqual(GANGNAM);
});

it("stores neither the position nor a distance", async () => {
  await searchNearby();

  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(storedEntries.join()).toContain("목동학원");
  expect(storedEntries.join()).not.toMatch(/37\.5265|"distanceM":120/);
});

it("opens a recent nearby search offline after a restart", async () => {
  await searchNearby();
  await restartOffline();

  await pressButton("Near me");

  expect(await screen.findByText("목동학원")).toBeOnTheScreen();
});

it("opens a search sorted by distance offline after a restart", async () => {
  updateSearch({ region: GANGNAM, sort: "distance" });
  setSearchOrigin(MOKDONG);
  await renderScreen(SearchScreen);
  await screen.findByText("목동학원");

  await restartOffline();

  expect(await screen.findByText("목동학원")).toBeOnTheScreen();
});
