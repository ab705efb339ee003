import sql from "sql-template-tag";
import { expect, it } from "vitest";
import { setUpTestApi } from "../../test/testApi.ts";
import { bindArray } from "./bindArray.ts";
import { queryRows } from "./query.ts";

const api = setUpTestApi();

async function getPlan(values: string[]) {
  const { rows } = await api.db.query(sql`EXPLAIN SELECT unnest(${bindArray(values, "text")})`);
  return JSON.stringify(rows);
}

it("matches the array's elements in ANY", async () => {
  const rows = await queryRows(
    api.db,
    sql`
      SELECT code FROM unnest(ARRAY['a', 'b', 'c']) AS code
      WHERE code = ANY (${bindArray(["a", "c"], "text")})`,
  );

  expect(rows).toEqual([{ code: "a" }, { code: "c" }]);
});

it("produces the same plan for arrays of different lengths", async () => {
  expect(await getPlan(["a"])).toBe(await getPlan(["a", "b", "c"]));
});
