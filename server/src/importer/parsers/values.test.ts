import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  parseCapacity,
  parseDate,
  parsePhone,
  parsePosition,
  parseWholeNumber,
  removeNumberFormat,
} from "./values.ts";

describe("parseWholeNumber", () => {
  it("reads any amount that is formatted with separators and a unit", () => {
    const property = fc.property(fc.nat(), (amount) => {
      expect(parseWholeNumber(`${amount.toLocaleString("ko-KR")}원`)).toBe(amount);
    });
    fc.assert(property, { seed: 1 });
  });

  it.each([
    ["5.214", 5214],
    ["1.250.000", 1_250_000],
    ["782.5", 782],
  ])("reads %s as %i", (text, expectedNumber) => {
    expect(parseWholeNumber(text)).toBe(expectedNumber);
  });

  it.each(["", "문의", "-5000", "150,000.000", "10~15만원"])("rejects %j", (text) => {
    expect(parseWholeNumber(text)).toBeNull();
  });
});

describe("parseDate", () => {
  it.each(["20260305", "2026-03-05 10:00", "2026. 3. 5.", "2026년 3월 5일"])("reads %s", (text) => {
    expect(parseDate(text)).toBe("2026-03-05");
  });

  it.each(["99991231", "20260231", "03/05/2026"])("rejects %s", (text) => {
    expect(parseDate(text)).toBeNull();
  });
});

describe("parsePhone", () => {
  it("keeps the digits", () => {
    expect(parsePhone("02-555-0101")).toBe("025550101");
  });

  it.each(["null", "02-000-0000", "010-0000-0000", "555-0101"])("rejects %s", (text) => {
    expect(parsePhone(text)).toBeNull();
  });
});

describe("parseCapacity", () => {
  it.each(["0", "999", "999999"])("treats %s as unknown", (text) => {
    expect(parseCapacity(text)).toBeNull();
  });
});

describe("parsePosition", () => {
  it("rejects swapped coordinates", () => {
    expect(parsePosition("127.06", "37.5")).toBeNull();
  });
});

describe("removeNumberFormat", () => {
  it.each(["1,168,010,600", "1 168 010 600", "1168010600.0"])("reads %s as digits", (text) => {
    expect(removeNumberFormat(text)).toBe("1168010600");
  });
});
