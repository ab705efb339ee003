import { describe, expect, it } from "vitest";
import { updateCoverage } from "./courseCoverage.ts";

const MATH = { subjects: ["math"], gradeBands: ["middle"] };
const ENGLISH = { subjects: ["english"], gradeBands: ["high"] };
const MATH_ONLY = { subjects: ["math"], grades: ["middle"] };
const BOTH = { subjects: ["math", "english"], grades: ["middle", "high"] };

describe("updateCoverage", () => {
  it("adds the values of a first course", () => {
    expect(updateCoverage(MATH_ONLY, [MATH], [MATH, ENGLISH])).toEqual(BOTH);
  });

  it("removes the values of a last course", () => {
    expect(updateCoverage(BOTH, [MATH, ENGLISH], [MATH])).toEqual(MATH_ONLY);
  });

  it("keeps a value that no course had", () => {
    expect(updateCoverage(BOTH, [MATH, MATH], [MATH])).toEqual(BOTH);
  });

  it("does not restore a removed value when its course is saved again", () => {
    expect(updateCoverage(MATH_ONLY, [MATH, ENGLISH], [MATH, ENGLISH])).toEqual(MATH_ONLY);
  });
});
