import { expect, it } from "vitest";
import { isOlderVersion } from "./appVersion.ts";

it.each([
  ["1.1.9", "1.2.0", true],
  ["1.9.0", "1.10.0", true],
  ["1.2.0", "1.2.0", false],
  ["1.2.10", "1.2.9", false],
  ["2.0.0", "1.99.99", false],
])("isOlderVersion(%s, %s) returns %s", (version, otherVersion, expected) => {
  expect(isOlderVersion(version, otherVersion)).toBe(expected);
});
