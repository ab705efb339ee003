import { describe, expect, it } from "vitest";
import { dumpTables } from "../../test/dumpTables.ts";
import {
  createCoordinateRow,
  createDirectoryRow,
  createDirectoryRows,
  createTuitionRow,
  setUpImporter,
  UNDATED,
} from "../../test/importer/fixtures.ts";
import { setUpTestApi } from "../../test/testApi.ts";

const api = setUpTestApi();
const importer = setUpImporter(api);

const DATE_PROMPT = "--source-date YYYY-MM-DD";

describe.each([
  { command: "importDirectory", row: createDirectoryRow(), change: { 전화번호: "02-555-0202" } },
  { command: "importTuition", row: createTuitionRow(), change: { 교습비: "350000" } },
  { command: "importCoordinates", row: createCoordinateRow(), change: { WGS84위도: "37.6" } },
])("$command with an undated file", ({ command, row, change }) => {
  const importRows = importer[command];

  it("adds a record", async () => {
    const report = await importRows([row], UNDATED);

    expect(report.records.addedCount).toBe(1);
  });

  it("writes nothing when the file repeats the stored record", async () => {
    await importRows([row]);
    const tablesBefore = await dumpTables(api.db);

    await importRows([row], UNDATED);

    expect(await dumpTables(api.db)).toEqual(tablesBefore);
  });

  it("rejects a change to a stored record", async () => {
    await importRows([row], UNDATED);

    await expect(importRows([{ ...row, ...change }], UNDATED)).rejects.toThrow(DATE_PROMPT);
  });

  it("stores a record that any dated file replaces", async () => {
    await importRows([row], UNDATED);

    const report = await importRows([{ ...row, ...change }], { sourceDate: "2020-01-01" });

    expect(report.records.changedCount).toBe(1);
  });
});

describe("importDirectory without dates", () => {
  const rows = createDirectoryRows(10);

  it("rejects a closure", async () => {
    await importer.importDirectory(rows);

    const refresh = importer.importDirectory(rows.slice(1), { ...UNDATED, isComplete: true });

    await expect(refresh).rejects.toThrow("would close 바른1관수학학원 (B10-1001)");
  });

  it("rejects a reopening", async () => {
    await importer.importDirectory(rows);
    await importer.importDirectory(rows.slice(1), { isComplete: true });

    await expect(importer.importDirectory(rows, UNDATED)).rejects.toThrow(DATE_PROMPT);
  });

  it("rejects a new registration number for a stored academy", async () => {
    await importer.importDirectory([createDirectoryRow()]);

    const refresh = importer.importDirectory(
      [createDirectoryRow({ 학원지정번호: "2001" })],
      UNDATED,
    );

    await expect(refresh).rejects.toThrow(DATE_PROMPT);
  });

  it("adds a field that the stored record lacks", async () => {
    await importer.importDirectory([createDirectoryRow()]);

    await importer.importDirectory([createDirectoryRow({ 개설일자: "20100302" })], UNDATED);

    expect(await importer.listAcademies()).toMatchObject([{ opened_on: "2010-03-02" }]);
  });

  it("dates a row with a blank update date by the file's other rows", async () => {
    await importer.importDirectory(
      [
        { ...rows[0], 수정일자: "" },
        { ...rows[1], 수정일자: "20260301" },
      ],
      UNDATED,
    );

    const [academy] = await importer.listAcademies();
    expect(academy.source_date).toBe("2026-03-01");
  });
});
