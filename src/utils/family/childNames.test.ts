import { updatePreferences } from "../../state/preferences";
import { formatSubjectName, formatVocativeName } from "./childNames";

describe("in Korean", () => {
  beforeEach(() => updatePreferences({ language: "ko" }));

  it.each([
    ["김서준", "서준아"],
    ["지우", "지우야"],
    ["서준이", "서준이야"],
    ["다니엘", "다니엘아"],
    ["Amy", "Amy"],
  ])("formatVocativeName turns %s into %s", (name, expected) => {
    expect(formatVocativeName(name)).toBe(expected);
  });

  it.each([
    ["김서준", "서준이가"],
    ["김지우", "지우가"],
    ["서준이", "서준이가"],
    ["Amy", "Amy"],
  ])("formatSubjectName turns %s into %s", (name, expected) => {
    expect(formatSubjectName(name)).toBe(expected);
  });
});

describe("in English", () => {
  it("keeps a Korean name unchanged", () => {
    expect(formatSubjectName("김서준")).toBe("김서준");
  });
});
