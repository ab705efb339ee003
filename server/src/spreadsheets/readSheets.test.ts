import { Readable } from "node:stream";
import iconv from "iconv-lite";
import { describe, expect, it } from "vitest";
import { createWorkbook } from "../../test/importer/createWorkbook.ts";
import { readSheets } from "./readSheets.ts";

const ROWS = [
  ["이름", "학교"],
  ["정하준", "대치초"],
];

describe("readSheets", () => {
  it.each([
    ["a CP949 CSV file", iconv.encode(ROWS.join("\n"), "cp949")],
    ["a workbook", Buffer.from(createWorkbook({ 원생: ROWS }))],
  ])("reads %s from a buffer", async (_description, bytes) => {
    const [sheet] = await readSheets({ label: "upload", openStream: () => Readable.from(bytes) });

    expect(await Readable.from(sheet.rows).toArray()).toEqual(ROWS);
  });
});
