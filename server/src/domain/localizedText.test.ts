import { expect, it } from "vitest";

import { appendHonorific, formatLocalizedAmount } from "./localizedText.ts";

it.each([
  ["김하늘", "김하늘 님"],
  ["지우 어머님", "지우 어머님"],
])("appendHonorific addresses %s as %s", (name, expected) => {
  expect(appendHonorific(name)).toBe(expected);
});

it("formatLocalizedAmount puts the sign before the currency symbol", () => {
  expect(formatLocalizedAmount(-36_000)).toEqual({ ko: "-36,000원", en: "-₩36,000" });
});
