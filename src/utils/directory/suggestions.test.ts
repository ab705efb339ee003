import { chooseFilterSuggestion } from "./suggestions";

const INCHEON = { sido: "인천광역시", sigungu: "연수구", dong: "송도동" };
const POHANG = { sido: "경상북도", sigungu: "포항시 남구", dong: "송도동" };

function buildSuggestion(overrides) {
  return { region: INCHEON, subjects: ["math"], grade: null, searchText: "", ...overrides };
}

it("prefers the region in the selected province", () => {
  const suggestions = [buildSuggestion(), buildSuggestion({ region: POHANG })];

  expect(chooseFilterSuggestion(suggestions, { sido: "경상북도" }).region).toEqual(POHANG);
});

it("prefers the best match to a dong with another name in the selected province", () => {
  const region = { sido: "경기도", sigungu: "화성시 동탄구", dong: "송동" };
  const suggestions = [buildSuggestion(), buildSuggestion({ region })];

  expect(chooseFilterSuggestion(suggestions, { sido: "경기도" }).region).toEqual(INCHEON);
});

it("returns none for a region word alone", () => {
  expect(chooseFilterSuggestion([buildSuggestion({ subjects: [] })], {})).toBeUndefined();
});

it("returns none when a word names no filter", () => {
  expect(chooseFilterSuggestion([buildSuggestion({ searchText: "한걸음" })], {})).toBeUndefined();
});
