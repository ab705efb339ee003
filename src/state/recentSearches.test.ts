import AsyncStorage from "@react-native-async-storage/async-storage";
import { EMPTY_FILTERS } from "../utils/directory/searchCriteria";
import { restorePersistedStores } from "./createPersistedStore";
import { recordSearch, useRecentSearchStore } from "./recentSearches";

const SEARCH = { region: { sido: "서울특별시" }, filters: EMPTY_FILTERS, sort: "name" };

function recordTexts(...searchTexts) {
  for (const searchText of searchTexts) recordSearch({ ...SEARCH, isNearby: false, searchText });
  return useRecentSearchStore.getState().searches.map((search) => search.searchText);
}

describe("recordSearch", () => {
  it("moves a repeated search to the front", () => {
    expect(recordTexts("수학", "영어", "수학")).toEqual(["수학", "영어"]);
  });

  it("drops the oldest of nine searches", () => {
    expect(recordTexts(..."123456789")).toEqual([..."98765432"]);
  });
});

it("restores the nameQuery of version 1 as searchText", async () => {
  const state = { searches: [{ ...SEARCH, nameQuery: "수학" }] };
  await AsyncStorage.setItem("recentSearches", JSON.stringify({ version: 1, state }));

  await restorePersistedStores();

  expect(useRecentSearchStore.getState().searches).toEqual([
    { ...SEARCH, searchText: "수학", isNearby: false },
  ]);
});
