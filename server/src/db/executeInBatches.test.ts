import sql from "sql-template-tag";
import { expect, it, vi } from "vitest";
import { setUpTestApi } from "../../test/testApi.ts";
import { executeInBatches } from "./executeInBatches.ts";

const api = setUpTestApi();
const CODES = Array.from({ length: 1200 }, (_, index) => String(index));

function createInsert(codes) {
  return sql`INSERT INTO abolished_regions SELECT unnest(${codes}::text[])`;
}

it("has written every item when it resolves", async () => {
  await executeInBatches(api.db, CODES, createInsert);

  expect((await api.db.query("TABLE abolished_regions")).rowCount).toBe(CODES.length);
});

it("runs no batch after one that fails", async () => {
  await expect(executeInBatches(api.db, ["0", ...CODES], createInsert)).rejects.toThrow(
    "duplicate key",
  );

  expect((await api.db.query("TABLE abolished_regions")).rowCount).toBe(0);
});

it("awaits the running statement when createStatement throws", async () => {
  const createStatement = vi
    .fn(() => {
      throw new Error("invalid item");
    })
    .mockImplementationOnce((codes) => sql`${createInsert(codes)} FROM pg_sleep(0.2)`);

  await expect(executeInBatches(api.db, CODES, createStatement)).rejects.toThrow("invalid item");

  expect((await api.db.query("TABLE abolished_regions")).rowCount).toBeGreaterThan(0);
});
