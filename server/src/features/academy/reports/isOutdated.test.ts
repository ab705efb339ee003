import { describe, expect, it } from "vitest";
import { isOutdated } from "./isOutdated.ts";

const createBasis = (attendance) => ({ figures: { attendance, subjects: [] }, comments: [] });

describe("isOutdated for a report of version 1.1", () => {
  it("ignores the counts that the report lacks", () => {
    const current = createBasis({ ratePercent: 75, lateCount: 1, unrecordedCount: 2 });

    expect(isOutdated(createBasis({ ratePercent: 75 }), current)).toBe(false);
  });

  it("returns true for full attendance with an unrecorded session", () => {
    const current = createBasis({ ratePercent: 100, lateCount: 0, unrecordedCount: 2 });

    expect(isOutdated(createBasis({ ratePercent: 100 }), current)).toBe(true);
  });
});
