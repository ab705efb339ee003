import { strToU8, unzipSync, zipSync } from "fflate";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import { createWorkbook } from "../../test/importer/createWorkbook.ts";
import { readUploadedFile } from "./readUpload.ts";

// The child process runs TypeScript source, which Vitest compiles only for its own workers.
beforeAll(() => vi.stubEnv("NODE_OPTIONS", "--import tsx"));
afterAll(() => vi.unstubAllEnvs());

describe("readUploadedFile", () => {
  it("returns null rows only for the sheet that exceeds a limit", async () => {
    const workbook = createWorkbook({ 출석: Array(1001).fill(["O"]), 원생: [["김민준", 3]] });

    expect(await readUploadedFile(Buffer.from(workbook))).toEqual([
      { name: "출석", rows: null },
      { name: "원생", rows: [{ rowNumber: 1, cells: ["김민준", "3"] }] },
    ]);
  });

  it("rejects an .xls file", async () => {
    await expect(readUploadedFile(Buffer.from("d0cf11e0a1b11ae1", "hex"))).rejects.toMatchObject({
      code: "sheetUnreadable",
    });
  });

  it("rejects a small workbook that expands past the memory limit", async () => {
    const files = unzipSync(createWorkbook({ 원생: [["김민준"]] }));
    files["xl/worksheets/sheet1.xml"] = strToU8(
      '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>',
    );

    await expect(readUploadedFile(Buffer.from(zipSync(files)))).rejects.toMatchObject({
      code: "sheetTooLarge",
    });
  });
});
