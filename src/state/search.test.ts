import AsyncStorage from "@react-native-async-storage/async-storage";
import { EMPTY_FILTERS } from "../utils/directory/searchCriteria";
import { restorePersistedStores } from "./createPersistedStore";
import { useSearchStore } from "./search";

it.each([
  { sort: "tuition", expectedSort: "relevance" },
  { sort: "rating", expectedSort: "rating" },
])(
  "restores a version 1 search by $sort in $expectedSort order",
  async ({ sort, expectedSort }) => {
    const state = {
      region: { sido: "서울특별시" },
      filters: { ...EMPTY_FILTERS, grade: "high" },
      sort,
    };
    await AsyncStorage.setItem("search", JSON.stringify({ version: 1, state }));

    await restorePersistedStores();

    expect(useSearchStore.getState()).toMatchObject({ ...state, sort: expectedSort });
  },
);

it("restores a version 2 search as chosen in the pickers", async () => {
  const state = { region: { sido: "서울특별시" }, filters: EMPTY_FILTERS, sort: "tuition" };
  await AsyncStorage.setItem("search", JSON.stringify({ version: 2, state }));

  await restorePersistedStores();

  expect(useSearchStore.getState()).toEqual({
    ...state,
    isRegionFromText: false,
    areFiltersFromText: false,
  });
});
