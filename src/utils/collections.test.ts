import { groupItems } from "./collections";

it("preserves the input order of groups and of their items", () => {
  const groups = groupItems(["b2", "a1", "b1"], (item) => item.charAt(0));

  expect([...groups]).toEqual([
    ["b", ["b2", "b1"]],
    ["a", ["a1"]],
  ]);
});
