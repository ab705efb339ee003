import { gzipSync } from "node:zlib";
import iconv from "iconv-lite";
import { describe, expect, it } from "vitest";
import { createWorkbook } from "../../../test/importer/createWorkbook.ts";
import { setUpTemporaryFiles } from "../../../test/importer/fixtures.ts";
import { ImportReport } from "../ImportReport.ts";
import { readFileRows } from "./readRows.ts";

// 똠 exists in CP949 and not in EUC-KR.
const CSV = "학원명,교습비\n똠방학원,150000\n";
const ROW = { name: "똠방학원", fee: "150000" };

const writeFile = setUpTemporaryFiles();

async function readPath(path) {
  const rows = [];
  const report = new ImportReport(() => undefined);
  const reader = {
    requiredColumns: ["name", "fee"],
    parseRow: (row) => row,
    onValue: (row) => rows.push(row),
  };
  await readFileRows(path, reader, report);
  return { rows, report };
}

describe("readFileRows", () => {
  it.each([
    ["CP949", iconv.encode(CSV, "cp949")],
    ["UTF-16 with tabs", iconv.encode(CSV.replaceAll(",", "\t"), "utf16")],
    ["gzip", gzipSync(CSV)],
    ["semicolons", CSV.replaceAll(",", ";")],
    ["decomposed Hangul", CSV.normalize("NFD")],
    ["a repeated BOM", `\uFEFF${CSV.replace("\n", "\n\uFEFF")}`],
    ["full-width digits", CSV.replace("15", "１５")],
    ["title rows", `교습비 현황\n\n${CSV}`],
    ["another column order and spelling", "교습비 (원),교습소명\n150000,똠방학원"],
  ])("reads a file with %s", async (_description, content) => {
    expect((await readPath(writeFile(content))).rows).toEqual([ROW]);
  });

  it("reads a JSON array of rows", async () => {
    const path = writeFile(JSON.stringify([{ ACA_NM: "똠방학원", 교습비: 150_000 }]), "json");

    expect((await readPath(path)).rows).toEqual([ROW]);
  });

  it("reads each sheet of a workbook by its own header row", async () => {
    const workbook = createWorkbook({
      안내: [["2026년 8월 기준"]],
      학원: [["교습비 현황"], ["학원명", "교습비"], ["똠방학원", 150_000]],
      교습소: [
        ["교습비\t", "교습소명"],
        ["150000", "똠방학원"],
      ],
    });

    expect((await readPath(writeFile(workbook, "xlsx"))).rows).toEqual([ROW, ROW]);
  });

  it("names a missing column", async () => {
    await expect(readPath(writeFile("학원명,정원\n바른학원,3"))).rejects.toThrow(
      "missing column 교습비.",
    );
  });

  it("names every required column for an empty file", async () => {
    await expect(readPath(writeFile(""))).rejects.toThrow("missing column 학원명, 교습비.");
  });

  it("names a file that does not exist", async () => {
    await expect(readPath("absent.csv")).rejects.toThrow("Cannot read absent.csv");
  });

  it("rejects a truncated gzip file", async () => {
    await expect(readPath(writeFile(gzipSync(CSV).subarray(0, -10)))).rejects.toThrow(
      "Cannot read",
    );
  });

  it("skips the last row of a truncated file", async () => {
    const { rows } = await readPath(writeFile("학원명,교습비,재료비\n바른학원,1500"));

    expect(rows).toEqual([]);
  });

  it("skips a row in which an unquoted comma shifts the cells", async () => {
    const { report } = await readPath(writeFile(`${CSV}바른학원,150,000`));

    expect(report.formatSummary("Records")).toMatch(/1: more cells than the header row .* row 3/);
  });
});
