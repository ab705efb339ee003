import { EMPTY_FILTERS } from "../utils/directory/searchCriteria";
import { recordSearch, useRecentSearchStore } from "./recentSearches";

function recordNames(...nameQueries) {
  for (const nameQuery of nameQueries)
    recordSearch({ region: {}, filters: EMPTY_FILTERS, sort: "name", nameQuery });
  return useRecentSearchStore.getState().searches.map((search) => search.nameQuery);
}

describe("recordSearch", () => {
  it("moves a repeated search to the front", () => {
    expect(recordNames("수학", "영어", "수학")).toEqual(["수학", "영어"]);
  });

  it("keeps only the finished name while Hangul is being composed", () => {
    expect(recordNames("ㅅ", "숳", "수하", "수학")).toEqual(["수학"]);
  });

  it("keeps the search without a name", () => {
    expect(recordNames("", "수학")).toEqual(["수학", ""]);
  });

  it("drops the oldest of nine searches", () => {
    expect(recordNames(..."123456789")).toEqual([..."98765432"]);
  });
});
