import { expect, it } from "vitest";
import { convertCellToText } from "./cellText.ts";

it("keeps the zero-width joiners of an emoji", () => {
  const text = "남매 👨\u200d👩\u200d👧";

  expect(convertCellToText(text)).toBe(text);
});

it("replaces a zero-width joiner between letters", () => {
  expect(convertCellToText("수학\u200d학원")).toBe("수학 학원");
});
