import { expect, it } from "vitest";
import { CompressedList } from "./CompressedList.ts";

it("returns the items of several chunks in order", () => {
  const items = Array.from({ length: 1234 }, (_, index) => ({ name: `학원 ${index}` }));
  const list = new CompressedList();

  for (const item of items) list.append(item);

  expect([...list]).toEqual(items);
});
