import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { findLabelExtras, parseTuitionText } from "./tuitionText.ts";

const itemsArbitrary = fc.array(
  fc.record({
    label: fc.stringMatching(/^[가나A][가나A1:,/()<>]{0,8}$/),
    amountKRW: fc.integer({ min: -50_000, max: 5_000_000 }),
  }),
  { maxLength: 12 },
);

function formatItems(items, separator = ", ") {
  return items.map(({ label, amountKRW }) => `${label}:${amountKRW}`).join(separator);
}

describe("parseTuitionText", () => {
  it("returns the items that were formatted, with either separator", () => {
    const property = fc.property(
      itemsArbitrary,
      fc.constantFrom(", ", "/ "),
      (items, separator) => {
        expect(parseTuitionText(formatItems(items, separator))).toEqual(items);
      },
    );
    fc.assert(property, { seed: 1 });
  });

  it("returns only whole items of a text that was cut and marked with an ellipsis", () => {
    const property = fc.property(itemsArbitrary, fc.nat(200), (items, length) => {
      const parsedItems = parseTuitionText(`${formatItems(items).slice(0, length)}...`);
      expect(parsedItems).toEqual(items.slice(0, parsedItems.length));
    });
    fc.assert(property, { seed: 2 });
  });

  it.each([
    ["a colon", "개인1:1:210000", "개인1:1"],
    ["a separator", "문법, 독해:210000", "문법, 독해"],
    ["an amount", "소개 할인: 5,000원:210000", "소개 할인: 5,000원"],
  ])("keeps %s inside a label", (_description, text, label) => {
    expect(parseTuitionText(text)).toEqual([{ label, amountKRW: 210_000 }]);
  });

  it("returns nothing for text without a colon", () => {
    expect(parseTuitionText("0")).toEqual([]);
  });

  it("drops the last amount of a text that fills 1,500 bytes", () => {
    const text = `${"가".repeat(495)}:150000, B:1800`;

    expect(parseTuitionText(text).map((item) => item.amountKRW)).toEqual([150_000]);
  });
});

describe("findLabelExtras", () => {
  it("finds a textbook fee", () => {
    expect(findLabelExtras("기초/교재비5,000원")).toEqual([{ label: "교재비", amountKRW: 5000 }]);
  });

  it("ignores a fee that the tuition includes", () => {
    expect(findLabelExtras("기초(재료비 20000원 포함)")).toEqual([]);
  });
});
