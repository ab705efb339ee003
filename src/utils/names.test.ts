import { getInitial, matchesName } from "./names";

it.each(["", "지우", "김 지우", "ㄱㅈㅇ", "ㅈㅇ", "김ㅈㅇ", "김징"])(
  "matches 김지우 with %j",
  (text) => {
    expect(matchesName("김지우", text)).toBe(true);
  },
);

it.each(["지호", "ㄱㅇ", "(", "kim"])("does not match 김지우 with %j", (text) => {
  expect(matchesName("김지우", text)).toBe(false);
});

it("matches initials that a keyboard joined into one letter", () => {
  expect(matchesName("박시아", "ㅄㅇ")).toBe(true);
});

it("ignores the case of a Latin name", () => {
  expect(matchesName("Kim Jiwoo", "JIW")).toBe(true);
});

it.each([
  ["지", "김지우"],
  ["지", "지우"],
  ["윤", "남궁윤"],
  ["현", "현우맘"],
  ["S", "sora"],
])("returns %s as the initial of %s", (expectedInitial, name) => {
  expect(getInitial(name)).toBe(expectedInitial);
});
