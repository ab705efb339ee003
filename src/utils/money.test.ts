import { updatePreferences } from "../state/preferences";
import {
  formatCompactMoney,
  formatMoneyInput,
  formatSignedMoney,
  formatSignedPercent,
  parseMoney,
} from "./money";

describe("parseMoney", () => {
  it.each(["300,000", "300000원", "30만", " 30만 원 ", "₩300,000", "３０００００"])(
    "reads %j as 300000",
    (text) => {
      expect(parseMoney(text)).toBe(300_000);
    },
  );

  it.each(["32만 5천", "32.5만", "32만5000원"])("reads %j as 325000", (text) => {
    expect(parseMoney(text)).toBe(325_000);
  });

  it.each(["", "원", "300.000", "-5", "30만 40만", "3만5"])("returns null for %j", (text) => {
    expect(parseMoney(text)).toBeNull();
  });
});

describe("formatMoneyInput", () => {
  it("moves the separators as a digit is typed", () => {
    expect(formatMoneyInput("300,0000")).toBe("3,000,000");
  });

  it("leaves an amount with a unit as typed", () => {
    expect(formatMoneyInput("1000만")).toBe("1000만");
  });
});

describe("formatting", () => {
  it.each([
    ["ko", 620_000, "62만"],
    ["ko", 45_000, "4.5만"],
    ["ko", 15_390_000, "1539만"],
    ["en", 620_000, "620K"],
    ["en", 999_900, "1M"],
  ])("abbreviates in %s: %d as %s", (language, amountKRW, expected) => {
    updatePreferences({ language });

    expect(formatCompactMoney(amountKRW)).toBe(expected);
  });

  it.each([
    [50_000, "+₩50,000"],
    [-50_000, "−₩50,000"],
  ])("signs the amount %d as %s", (amountKRW, expected) => {
    expect(formatSignedMoney(amountKRW)).toBe(expected);
  });

  it.each([
    [0.2, "+20%"],
    [-0.14, "−14%"],
    [0, "0%"],
    [-0.001, "under 1%"],
  ])("signs the ratio %d as %s", (ratio, expected) => {
    expect(formatSignedPercent(ratio)).toBe(expected);
  });
});
