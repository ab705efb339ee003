import { expect, it } from "vitest";
import { createStatementNamer } from "./statementName.ts";

it("names no new text past maxCount and keeps the earlier names", () => {
  const getName = createStatementNamer("test", 2);

  expect(["a", "b", "c", "a"].map(getName)).toEqual(["test_0", "test_1", undefined, "test_0"]);
});
