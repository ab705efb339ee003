import { describe, expect, it } from "vitest";
import { removeStopWords, replaceSynonym } from "./synonyms.ts";

describe("replaceSynonym", () => {
  it.each([
    ["7세", "유아"],
    ["초3", "초등"],
    ["5학년", "초등"],
    ["중2", "중등"],
    ["예비중", "중등"],
    ["고등학교", "고등"],
    ["과탐", "과학"],
    ["목5동", "목동"],
    ["송도1동", "송도"],
    ["분당점", "분당"],
    ["대치역", "대치"],
    ["송도국제도시", "송도"],
    ["분당에서", "분당"],
  ])("replaces %s with %s", (word, expectedWord) => {
    expect(replaceSynonym(word)).toBe(expectedWord);
  });

  it.each(["21세기", "최고1", "성수동1가", "101동", "만점"])("returns %s unchanged", (word) => {
    expect(replaceSynonym(word)).toBe(word);
  });
});

describe("removeStopWords", () => {
  it("removes a stop word beside other words", () => {
    expect(removeStopWords(["송도", "근처", "피아노"])).toEqual(["송도", "피아노"]);
  });

  it("keeps a stop word that is the whole search", () => {
    expect(removeStopWords(["추천"])).toEqual(["추천"]);
  });
});
