import { expect, it } from "vitest";
import { extractFloor } from "./address.ts";

it.each([
  ["방배로28길 53, 3층 301호", 3],
  ["신송로 122, 12층", 12],
  ["신송로 122, 지하1층", -1],
  ["신송로 122, 2~3층", null],
  ["신송로 122, 501호", null],
])("reads the floor of %s as %s", (address, expected) => {
  expect(extractFloor(address)).toBe(expected);
});
