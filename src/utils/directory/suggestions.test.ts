import { chooseFilterSuggestion, chooseOtherRegion } from "./suggestions";

const INCHEON = { sido: "인천광역시", sigungu: "연수구", dong: "송도동" };
const POHANG = { sido: "경상북도", sigungu: "포항시 남구", dong: "송도동" };

function buildSuggestion(overrides) {
  return { region: INCHEON, subjects: ["math"], grade: null, searchText: "", ...overrides };
}

it("prefers the region in the selected province", () => {
  const suggestions = [buildSuggestion(), buildSuggestion({ region: POHANG })];

  expect(chooseFilterSuggestion(suggestions, { sido: "경상북도" }).region).toEqual(POHANG);
});

it("prefers the selected district's dong to a larger one in the same province", () => {
  const suwon = { sido: "경기도", sigungu: "수원시 장안구" };
  const suggestions = [
    buildSuggestion({ region: { sido: "경기도", sigungu: "성남시 분당구", dong: "정자동" } }),
    buildSuggestion({ region: { ...suwon, dong: "정자동" } }),
  ];

  expect(chooseFilterSuggestion(suggestions, suwon).region).toMatchObject(suwon);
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

describe("chooseOtherRegion", () => {
  const filters = [buildSuggestion({ subjects: [], searchText: "한걸음" })];

  it("returns the typed region when the selected region has no match", () => {
    expect(chooseOtherRegion({ filters, academies: [INCHEON] }, POHANG)).toBe(filters[0]);
  });

  it("returns none when the selected region has a match", () => {
    expect(
      chooseOtherRegion({ filters, academies: [INCHEON] }, { sido: "인천광역시" }),
    ).toBeUndefined();
  });

  it("returns none when the best match is outside the typed region", () => {
    expect(chooseOtherRegion({ filters, academies: [POHANG] }, { sido: "경기도" })).toBeUndefined();
  });
});
