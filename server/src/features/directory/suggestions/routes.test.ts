import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { suggestionsSchema } from "./schemas.ts";

const api = setUpTestApi();
const INCHEON_SONGDO = { sido: "인천광역시", sigungu: "연수구", dong: "송도동" };
const POHANG_SONGDO = { sido: "경상북도", sigungu: "포항시 남구", dong: "송도동" };

async function getSuggestions(searchText, region = {}) {
  await createAcademy(api, { ...INCHEON_SONGDO, name: "한걸음학원", grades: ["elementary"] });
  await createAcademy(api, { ...INCHEON_SONGDO, name: "새봄학원" });
  await createAcademy(api, { ...POHANG_SONGDO, name: "새봄빛학원" });
  return (
    await api.guest
      .get("/academies/suggestions")
      .query({ searchText, ...region })
      .expect(200)
  ).body;
}

it("returns exactly the fields of the response schema", async () => {
  const suggestions = await getSuggestions("송도");

  expect(suggestionsSchema.parse(suggestions)).toEqual(suggestions);
});

it.each(["%", "ㅅ", "새"])("returns nothing for the unspecific text %s", async (searchText) => {
  expect(await getSuggestions(searchText)).toMatchObject({ filters: [], academies: [] });
});

describe("filters", () => {
  it("lists each region of a name with an unfinished subject, largest first", async () => {
    expect((await getSuggestions("송도 수하")).filters).toEqual([
      { region: INCHEON_SONGDO, subjects: ["math"], grade: null, searchText: "", academyCount: 2 },
      { region: POHANG_SONGDO, subjects: ["math"], grade: null, searchText: "", academyCount: 1 },
    ]);
  });

  it("omits a region that the word would only start as an unfinished syllable", async () => {
    await createAcademy(api, { dong: "송동" });

    expect((await getSuggestions("송도")).filters).toHaveLength(2);
  });

  it("narrows a dong by its city", async () => {
    expect((await getSuggestions("포항 송도")).filters).toMatchObject([{ region: POHANG_SONGDO }]);
  });

  it("reads a grade band joined to a subject", async () => {
    expect((await getSuggestions("초등수학")).filters).toMatchObject([
      { region: null, subjects: ["math"], grade: "elementary", academyCount: 1 },
    ]);
  });

  it("reads a school year as its grade band", async () => {
    expect((await getSuggestions("인천 송도 초3 수학")).filters).toMatchObject([
      { region: INCHEON_SONGDO, grade: "elementary", searchText: "", academyCount: 1 },
    ]);
  });

  it("keeps filters that match only academies with an unknown value", async () => {
    await createAcademy(api, { ...POHANG_SONGDO, subjects: ["art"], grades: [] });

    expect((await getSuggestions("포항 송도 유아 미술")).filters).toMatchObject([
      { subjects: ["art"], grade: "preschool", academyCount: 0 },
    ]);
  });

  it("includes the selected province's dong when three others share its name", async () => {
    await createAcademy(api, { sido: "강원특별자치도", sigungu: "강릉시", dong: "송도동" });
    await createAcademy(api, { sido: "경기도", sigungu: "오산시", dong: "송도동" });

    const { filters } = await getSuggestions("송도 수학", { sido: "경상북도" });

    expect(filters[1].region).toEqual(POHANG_SONGDO);
  });

  it("keeps the other words as searchText", async () => {
    expect((await getSuggestions("한걸음 송도")).filters).toMatchObject([
      { region: INCHEON_SONGDO, searchText: "한걸음" },
    ]);
  });

  it("keeps the 학원 of a name in searchText", async () => {
    await createAcademy(api, { ...INCHEON_SONGDO, name: "청담어학원" });

    expect((await getSuggestions("송도 청담어학원")).filters).toMatchObject([
      { searchText: "청담어학원" },
    ]);
  });

  it("reads 영수 as two subjects", async () => {
    expect((await getSuggestions("포항 송도 영수")).filters).toMatchObject([
      { subjects: ["english", "math"], searchText: "" },
    ]);
  });

  it("counts in the request's region when no word names one", async () => {
    expect((await getSuggestions("수학", POHANG_SONGDO)).filters).toMatchObject([
      { academyCount: 1 },
    ]);
  });

  it("is empty when no word names a filter", async () => {
    expect((await getSuggestions("새봄")).filters).toEqual([]);
  });
});

describe("academies", () => {
  it("lists the matches in the request's region", async () => {
    expect((await getSuggestions("새봄", POHANG_SONGDO)).academies).toMatchObject([
      { name: "새봄빛학원" },
    ]);
  });

  it("lists the country's matches when that region has none", async () => {
    expect((await getSuggestions("한걸음", POHANG_SONGDO)).academies).toMatchObject([
      { name: "한걸음학원" },
    ]);
  });

  it("omits the country's matches when every word is a subject or grade band", async () => {
    expect((await getSuggestions("초등 수학")).academies).toEqual([]);
  });
});
