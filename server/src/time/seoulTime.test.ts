import { describe, expect, it } from "vitest";
import { formatSeoulDate, formatSeoulTime, shiftDate, shiftMonth } from "./seoulTime.ts";

describe("seoulTime", () => {
  it("starts a new date at 15:00 UTC", () => {
    expect(formatSeoulDate(new Date("2026-12-31T15:00:00Z"))).toBe("2027-01-01");
  });

  it("formats the time nine hours ahead of UTC", () => {
    expect(formatSeoulTime(new Date("2027-01-07T23:50:00Z"))).toBe("08:50");
  });

  it("shifts a date across a leap day", () => {
    expect(shiftDate("2028-02-28", 2)).toBe("2028-03-01");
  });

  it("shifts a month across a year boundary", () => {
    expect(shiftMonth("2027-03", -5)).toBe("2026-10");
  });
});
