import { expect, it } from "vitest";
import { isCreditable } from "./taxCredit.ts";

it.each([
  ["english", "preschool", "2026-12", true],
  ["english", "elementary1", "2026-02", true],
  ["english", "elementary1", "2026-03", false],
  ["music", "elementary2", "2026-12", true],
  ["sports", "elementary2", "2025-12", false],
  ["art", "elementary2", "2027-01", false],
] as const)(
  "maps %s of a child in %s in 2026, paid in %s, to %s",
  (subject, grade, month, expected) => {
    expect(isCreditable(subject, { grade, schoolYear: 2026 }, month)).toBe(expected);
  },
);
