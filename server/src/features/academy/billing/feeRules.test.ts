import { expect, it } from "vitest";
import { listFeeLines } from "./feeRules.ts";

const SHUTTLE = { kind: "extra", label: "차량비", amountKRW: 30_000 };
const TEN_PERCENT = { kind: "percentDiscount", label: "형제 할인", percent: 10 };
const listAmounts = (tuitionKRW, items) =>
  listFeeLines({ tuitionKRW, items }).map(({ amountKRW }) => amountKRW);

it("applies a percentage to the tuition only", () => {
  expect(listAmounts(300_000, [TEN_PERCENT, SHUTTLE])).toEqual([300_000, 30_000, -30_000]);
});

it("rounds a percentage to the won", () => {
  expect(listAmounts(123_455, [TEN_PERCENT])).toEqual([123_455, -12_346]);
});

it("limits discounts to the total", () => {
  const discount = { kind: "discount", label: "장학", amountKRW: 80_000 };

  expect(listAmounts(100_000, [discount, discount, discount])).toEqual([100_000, -80_000, -20_000]);
});

it("applies no discount to an unknown tuition", () => {
  expect(listAmounts(null, [TEN_PERCENT])).toEqual([null]);
});

it("returns no lines for a tuition of 0", () => {
  expect(listAmounts(0, [])).toEqual([]);
});
