import { screen } from "@testing-library/react-native";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { recordSearch } from "../../state/recentSearches";
import { selectSearchRegion } from "../../state/search";
import { EMPTY_FILTERS } from "../../utils/directory/searchCriteria";
import { SearchScreen } from ".";

async function openRecentSearches() {
  recordSearch({
    region: {},
    isNearby: false,
    filters: EMPTY_FILTERS,
    searchText: "새봄",
    sort: "relevance",
  });
  selectSearchRegion({ sido: "서울특별시" });
  await renderScreen(SearchScreen);
  await screen.findByText("0 academies");
  await pressButton("Recent searches");
}

it("opens a recent search while a region is selected", async () => {
  await openRecentSearches();

  await pressButton(/새봄/);

  expect(await screen.findByDisplayValue("새봄")).toBeOnTheScreen();
});

it("clears the recent searches while a region is selected", async () => {
  await openRecentSearches();

  await pressButton("Clear all");

  expect(screen.queryByRole("button", { name: "Recent searches" })).toBeNull();
});
