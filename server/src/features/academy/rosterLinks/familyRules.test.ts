import { expect, it } from "vitest";
import { getReadableFrom, isFamilyChange } from "./familyRules.ts";

const NOW = new Date("2027-03-01T00:00:00.000Z");
const FIRST_LINK = { parentId: "first", readableFrom: null };
const SECOND_LINK = { parentId: "second", readableFrom: "2027-02-01T00:00:00.000Z" };

it.each([
  ["the entry's first link", [], "first", null],
  ["the first family's later link", [FIRST_LINK, SECOND_LINK], "first", null],
  ["a different family", [FIRST_LINK], "second", NOW.toISOString()],
  [
    "a different family's later link",
    [FIRST_LINK, SECOND_LINK, FIRST_LINK],
    "second",
    SECOND_LINK.readableFrom,
  ],
  ["a family after a deleted one", [{ ...FIRST_LINK, parentId: null }], "first", NOW.toISOString()],
])("getReadableFrom returns the limit for %s", (_name, earlierLinks, guardianId, expected) => {
  expect(getReadableFrom({ earlierLinks, guardianIds: [guardianId] }, NOW)).toBe(expected);
});

it.each([
  [false, []],
  [false, [FIRST_LINK]],
  [true, [FIRST_LINK, SECOND_LINK]],
])("isFamilyChange returns %s for the first family after %j", (expected, earlierLinks) => {
  expect(isFamilyChange({ earlierLinks, guardianIds: ["first"] })).toBe(expected);
});
