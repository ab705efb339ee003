import { joinParts } from "./joinParts";

it("omits empty parts and their separators", () => {
  expect(joinParts([null, "수학", "", false, "오후 4:00", undefined])).toBe("수학 · 오후 4:00");
});
