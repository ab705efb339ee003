import { expect, it } from "vitest";

import { appendHonorific } from "./localizedText.ts";

it.each([
  ["김하늘", "김하늘 님"],
  ["지우 어머님", "지우 어머님"],
])("appendHonorific addresses %s as %s", (name, expected) => {
  expect(appendHonorific(name)).toBe(expected);
});
