import { describe, expect, it } from "vitest";
import { instantSchema } from "./fields.ts";

describe("instantSchema", () => {
  it("accepts microseconds", () => {
    expect(instantSchema.safeParse("2027-01-08T07:00:00.123456Z").success).toBe(true);
  });

  it.each([
    ["the year 0000", "0000-01-01T00:00:00Z"],
    ["a fraction of 300 digits", `2027-01-08T07:00:00.${"9".repeat(300)}Z`],
  ])("refuses %s", (_name, instant) => {
    expect(instantSchema.safeParse(instant).success).toBe(false);
  });
});
