import { describeOverlaps, formatBlockTitle } from "./classSessionText";

it("lists the weekdays of an overlap from Monday on", () => {
  const overlaps = ["2027-01-27", "2027-01-31", "2027-02-01"].map((date) => ({
    first: { childId: "child", label: "Piano", date },
    second: { label: "Math" },
    minuteCount: 10,
  }));

  expect(describeOverlaps(overlaps, [])[0]).toContain("Mon·Wed·Sun");
});

it.each([
  ["바른수학학원", "바른 수학"],
  ["푸른숲영어학원 초등부", "푸른숲 영어 초등부"],
  ["피아노", "피아노"],
  ["학원", "학원"],
])("formats the block title of %s as %s", (label, expected) => {
  expect(formatBlockTitle(label)).toBe(expected);
});
