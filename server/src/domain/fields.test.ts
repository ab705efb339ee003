import { describe, expect, it } from "vitest";
import { createTextSchema, instantSchema, phoneSchema } from "./fields.ts";

describe("instantSchema", () => {
  it("accepts microseconds", () => {
    expect(instantSchema.safeParse("2027-01-08T07:00:00.123456Z").success).toBe(true);
  });

  it.each([
    ["the year 0000", "0000-01-01T00:00:00Z"],
    ["a fraction of 300 digits", `2027-01-08T07:00:00.${"9".repeat(300)}Z`],
  ])("rejects %s", (_name, instant) => {
    expect(instantSchema.safeParse(instant).success).toBe(false);
  });
});

describe("phoneSchema", () => {
  it.each([
    "01012345678",
    "0111234567",
    "021234567",
    "03112345678",
    "07012345678",
    "050712345678",
    "15881234",
  ])("accepts %s", (phone) => {
    expect(phoneSchema.safeParse(phone).success).toBe(true);
  });

  it.each(["010123456", "0101234567", "010123456789", "031123456", "0991234567", "10123456"])(
    "rejects %s",
    (phone) => {
      expect(phoneSchema.safeParse(phone).success).toBe(false);
    },
  );
});

it.each(["\u3164", "\u200b", "\u2800 \u115f\ufe0f"])(
  "rejects the invisible text %j in an optional field",
  (text) => {
    expect(createTextSchema(10, 0).safeParse(text).success).toBe(false);
  },
);

it("keeps the joiners of an emoji", () => {
  expect(createTextSchema(10).parse("👩\u200d🏫")).toBe("👩\u200d🏫");
});
