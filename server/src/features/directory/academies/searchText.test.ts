import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { searchAcademies, searchAcademyNames } from "../../../../test/directory.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();
const JEONGJA = { sido: "경기도", sigungu: "성남시 분당구", dong: "정자동" };

const searchNames = (searchText) => searchAcademyNames(api, { searchText });
const createUnrelatedAcademy = () =>
  createAcademy(api, { name: "도레미피아노", subjects: ["music"] });

it.each([
  ["part of a name", "한걸음 수학학원", "걸음수학"],
  ["added spaces", "한걸음수학학원", " 한걸음 수학 학원 "],
  ["reversed words", "한걸음수학학원", "수학 한걸음"],
  ["decomposed Hangul", "한걸음수학학원", "한걸음".normalize("NFD")],
  ["a first syllable", "수학의신", "수"],
  ["two initial consonants", "한걸음수학학원", "ㅎㄱ"],
  ["initial consonants", "한걸음수학학원", "ㄱㅇㅅㅎ"],
  ["joined initial consonants", "별솔영어", "ㅄ"],
  ["initial consonants beside syllables", "한걸음수학학원", "ㅎㄱㅇ수학"],
  ["an unfinished syllable", "한걸음수학학원", "한걸ㅇ"],
  ["a final consonant that starts the next syllable", "하나수학", "한"],
  ["the Latin keyboard", "한걸음수학학원", "gksrjfdma"],
  ["ㅐ for ㅔ", "메가수학", "매가"],
  ["학원 for 교습소", "한걸음수학교습소", "한걸음수학학원"],
  ["no bracketed part", "챔플레인(CHAMPLAIN)캐나다학원", "챔플레인캐나다"],
  ["no punctuation", "E.M.S 어학원", "ems"],
  ["a LIKE wildcard", "100%수학", "100%"],
])("finds a name typed with %s", async (_kind, name, searchText) => {
  await createAcademy(api, { name });
  await createUnrelatedAcademy();

  expect(await searchNames(searchText)).toEqual([name]);
});

it.each([
  ["정자동 수학", JEONGJA],
  ["분당", JEONGJA],
  ["분당수학학원", JEONGJA],
  ["분당초등수학", { ...JEONGJA, grades: ["elementary"] }],
  ["정자1동 근처 수학학원 추천", JEONGJA],
  ["분당 수학 잘하는 학원", JEONGJA],
  ["정자동에 있는 수학학원", JEONGJA],
  ["분당수학학원추천", JEONGJA],
  ["분당정자수학", JEONGJA],
  ["수학분당", JEONGJA],
  ["정자동 수학과외", JEONGJA],
  ["분당영수학원", { ...JEONGJA, subjects: ["english", "math"] }],
  ["국영수", { subjects: ["korean", "english", "math"] }],
  ["중2수학", { grades: ["middle"] }],
  ["중학교 2학년", { grades: ["middle"] }],
  ["영어유치원", { subjects: ["english"], grades: ["preschool"] }],
  ["경북", { sido: "경상북도" }],
  ["중학생", { grades: ["middle"] }],
  ["파닉스", { courses: [{ name: "초등파닉스1회" }] }],
  ["해오름타워", { buildingName: "해오름타워" }],
])("finds %s outside the name", async (searchText, fields) => {
  await createAcademy(api, { name: "새봄학원", ...fields });
  await createUnrelatedAcademy();

  expect(await searchNames(searchText)).toEqual(["새봄학원"]);
});

it.each(["분당황소", "정자동황소", "황소분당", "황소정자동", "분당생각하는황소수학학원"])(
  "reads %s as a region joined to a name",
  async (searchText) => {
    await createAcademy(api, { ...JEONGJA, name: "생각하는황소학원" });
    await createAcademy(api, { ...JEONGJA, name: "새봄학원" });
    await createAcademy(api, { name: "생각하는황소대치학원" });

    expect(await searchNames(searchText)).toEqual(["생각하는황소학원"]);
  },
);

it("requires every word", async () => {
  await createAcademy(api, { name: "새봄학원" });

  expect(await searchNames("새봄 분당")).toEqual([]);
});

it.each(["ㅅㅎ교습소", "대치 교습소"])("finds only a 교습소 for %s", async (searchText) => {
  await createAcademy(api, { name: "생각나무수학교습소" });
  await createAcademy(api, { name: "서현수학학원" });

  expect(await searchNames(searchText)).toEqual(["생각나무수학교습소"]);
});

it("requires all of 어학원 as a word of its own", async () => {
  await createAcademy(api, { name: "새봄어학원" });
  await createAcademy(api, { name: "어울림수학학원" });

  expect(await searchNames("대치 어학원")).toEqual(["새봄어학원"]);
});

describe("a subject or grade word", () => {
  it.each(["새봄 초등", "새봄 수학", "새봄수학학원"])(
    "matches an unknown value beside the name in %s",
    async (searchText) => {
      await createAcademy(api, { name: "새봄학원", subjects: [], grades: [] });
      await createAcademy(api, { name: "새봄영어", subjects: ["english"], grades: ["high"] });

      expect(await searchNames(searchText)).toEqual(["새봄학원"]);
    },
  );

  it("ranks a known value above an unknown one", async () => {
    await createAcademy(api, { name: "새봄학원", subjects: [] });
    await createAcademy(api, { name: "늘새봄학원", subjects: ["math"] });

    expect(await searchNames("새봄 수학")).toEqual(["늘새봄학원", "새봄학원"]);
  });

  it("requires a known value beside a region", async () => {
    await createAcademy(api, { name: "대치새봄학원", subjects: [] });

    expect(await searchNames("대치 수학")).toEqual([]);
  });
});

describe("relevance", () => {
  it("orders by whole name, start of the name, part of the name, then course", async () => {
    await createAcademy(api, { name: "가람학원", courses: [{ name: "새봄반" }] });
    for (const name of ["늘새봄학원", "새봄빛학원", "새봄학원"]) await createAcademy(api, { name });

    expect(await searchNames("새봄")).toEqual(["새봄학원", "새봄빛학원", "늘새봄학원", "가람학원"]);
  });

  it("ranks a region above a name that mentions it", async () => {
    await createAcademy(api, { ...JEONGJA, name: "대치수학학원" });
    await createAcademy(api, { name: "새봄학원" });

    expect(await searchNames("대치 수학")).toEqual(["새봄학원", "대치수학학원"]);
  });

  it("ranks a Latin name above Hangul on the same keys", async () => {
    await createAcademy(api, { name: "든학원" });
    await createAcademy(api, { name: "하이EMS학원" });

    expect(await searchNames("ems")).toEqual(["하이EMS학원", "든학원"]);
  });

  it("ranks a study hall first when its name is the best match", async () => {
    await createAcademy(api, { name: "늘새봄학원" });
    await createAcademy(api, { name: "새봄독서실", category: "studyHall" });

    expect(await searchNames("새봄")).toEqual(["새봄독서실", "늘새봄학원"]);
  });
});

it.each([
  ["태권도", true],
  ["송도 수영장", true],
  ["수영구 수학", false],
])("returns for %s that isSportsSchoolSearch is %s", async (searchText, isSportsSchoolSearch) => {
  expect(await searchAcademies(api, { searchText })).toMatchObject({ isSportsSchoolSearch });
});
