import { describe, expect, it } from "vitest";
import {
  createDirectoryRow,
  createDirectoryRows,
  setUpImporter,
} from "../../../test/importer/fixtures.ts";
import { setUpTestApi } from "../../../test/testApi.ts";

const importer = setUpImporter(setUpTestApi());

const OLDER = { sourceDate: "2026-01-01" };
const ROW = createDirectoryRow();
const RENUMBERED_ROW = createDirectoryRow({
  학원지정번호: "2001",
  도로명상세주소: "301호(대치동)",
});

describe("a row under a new registration number", () => {
  it.each([true, false])("keeps the academy's id when isComplete is %s", async (isComplete) => {
    await importer.importDirectory([ROW], OLDER);
    const [{ id }] = await importer.listAcademies();

    await importer.importDirectory([RENUMBERED_ROW], { isComplete });

    expect(await importer.listAcademies()).toMatchObject([
      { id, source_id: "B10-2001", registration_number: "2001", status: "open" },
    ]);
  });

  it("reopens the academy that an earlier refresh closed", async () => {
    const [firstRow, ...otherRows] = createDirectoryRows(10);
    await importer.importDirectory([firstRow, ...otherRows], OLDER);
    const [{ id }] = await importer.listAcademies();
    await importer.importDirectory(otherRows, { ...OLDER, isComplete: true });

    await importer.importDirectory([{ ...firstRow, 학원지정번호: "2001" }]);

    expect((await importer.listAcademies()).at(-1)).toMatchObject({ id, status: "open" });
  });

  it("keeps the new number when the older file is imported last", async () => {
    await importer.importDirectory([RENUMBERED_ROW], { isComplete: true });

    await importer.importDirectory([ROW], OLDER);

    expect(await importer.listAcademies()).toMatchObject([
      { source_id: "B10-2001", status: "open" },
    ]);
  });

  it.each([
    ["the file lists the former number too", [ROW, RENUMBERED_ROW]],
    ["its name differs", [{ ...RENUMBERED_ROW, 학원명: "바른영어학원" }]],
    ["its building differs", [{ ...RENUMBERED_ROW, 도로명주소: "서울특별시 강남구 배움로 14" }]],
  ])("adds an academy when %s", async (_description, rows) => {
    await importer.importDirectory([ROW], OLDER);

    await importer.importDirectory(rows);

    expect(await importer.listAcademies()).toHaveLength(2);
  });
});
