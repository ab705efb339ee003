import { expect, it } from "vitest";
import { createStatementNamer } from "./statementName.ts";

it("names no new text past maxCount and keeps the earlier names", () => {
  const getName = createStatementNamer(2);

  expect(["a", "b", "c", "a"].map(getName)).toEqual([
    "statement_0",
    "statement_1",
    undefined,
    "statement_0",
  ]);
});
