import { beforeEach, describe, expect, it } from "vitest";
import { createExportRows, type ExportCourse } from "../../../test/importer/createExportRows.ts";
import { createWorkbook } from "../../../test/importer/createWorkbook.ts";
import {
  createDirectoryRow,
  formatCsvCells,
  setUpImporter,
  setUpTemporaryFiles,
} from "../../../test/importer/fixtures.ts";
import { setUpTestApi } from "../../../test/testApi.ts";
import { importTuition } from "./importTuition.ts";

const importer = setUpImporter(setUpTestApi());
const writeFile = setUpTemporaryFiles();

const ALGEBRA = { serialNumber: 9999, name: "대수" };
const GEOMETRY = { serialNumber: 10_000, name: "기하", feeDate: "20250101" };

function createCsv(...courses: ExportCourse[]): string {
  return formatCsvCells(createExportRows(courses));
}

function importFiles(...contents: (string | Uint8Array)[]) {
  return importTuition(
    importer.createContext(),
    contents.map((content) => writeFile(content)),
  );
}

async function listCourseNames() {
  return (await importer.listCourses()).map((course) => course.name);
}

beforeEach(async () => {
  await importer.importDirectory([createDirectoryRow()]);
});

describe("the national service's export", () => {
  it.each([
    ["a workbook", createWorkbook({ Sheet1: createExportRows([ALGEBRA]) })],
    ["CSV", createCsv(ALGEBRA)],
    [
      "CSV in another column order",
      formatCsvCells(createExportRows([ALGEBRA]).map((cells) => cells.toReversed())),
    ],
    ["CSV below a title", `교습비 현황\n\n${createCsv(ALGEBRA)}`],
  ])("reads three rows of %s as one course", async (_description, content) => {
    await importFiles(content);

    expect(await importer.listCourses()).toMatchObject([
      {
        name: "대수",
        monthly_fee_krw: 400_000,
        monthly_minutes: 1200,
        extras: [
          { label: "재료비", amountKRW: 10_000 },
          { label: "차량비", amountKRW: 20_000 },
        ],
        is_regular: true,
      },
    ]);
  });

  it("marks a course of several months as not regular", async () => {
    await importFiles(createCsv({ ...ALGEBRA, period: "3개월0일" }));

    expect(await importer.listCourses()).toMatchObject([
      { name: "대수 (3개월)", is_regular: false },
    ]);
  });

  it("dates the courses by the latest fee change that is not in the future", async () => {
    await importFiles(
      createCsv(ALGEBRA, GEOMETRY, { serialNumber: 10_001, name: "통계", feeDate: "20990101" }),
    );

    expect(await importer.listAcademies()).toMatchObject([{ course_source_date: "2026-03-01" }]);
  });

  it("reads no instructor count from 설립·운영자", async () => {
    await importFiles(createCsv(ALGEBRA));

    expect(await importer.listAcademies()).toMatchObject([{ instructor_count: null }]);
  });

  it("reads minutes with a period as the thousands separator", async () => {
    await importFiles(createCsv({ ...ALGEBRA, minutes: "5.214" }));

    expect(await importer.listCourses()).toMatchObject([{ monthly_minutes: 5214 }]);
  });

  it("warns of minutes that are not a number", async () => {
    const report = await importFiles(createCsv({ ...ALGEBRA, minutes: "주 2회" }));

    expect(report.warnings).toContainEqual(expect.stringMatching(/총교습시간.*"주 2회"/));
  });

  it.each([
    ["the first course", [{ name: "대수" }, GEOMETRY]],
    ["a later course", [ALGEBRA, { name: "기하" }]],
  ])("reads %s without a 순번", async (_description, courses) => {
    await importFiles(createCsv(...courses));

    expect(await listCourseNames()).toEqual(["대수", "기하"]);
  });

  it("rejects an incomplete header", async () => {
    const content = formatCsvCells(createExportRows([ALGEBRA]).toSpliced(4, 1));

    await expect(importFiles(content)).rejects.toThrow("header does not have five rows");
  });

  it("reports a truncated course by its first row", async () => {
    const report = await importFiles(
      formatCsvCells(createExportRows([ALGEBRA, GEOMETRY]).slice(0, -1)),
    );

    expect(report.formatRowCounts()).toMatch(/1: the course does not have three rows .* row 9/);
  });
});

describe("an academy in two parts of an export", () => {
  it("joins the parts of one command in any order", async () => {
    await importFiles(createCsv(GEOMETRY), createCsv(ALGEBRA));

    expect(await listCourseNames()).toEqual(["대수", "기하"]);
  });

  it("joins the parts of two commands", async () => {
    await importFiles(createCsv(ALGEBRA));

    await importFiles(createCsv(GEOMETRY));

    expect(await listCourseNames()).toEqual(["대수", "기하"]);
  });

  it("joins a part whose first 순번 is empty", async () => {
    await importFiles(
      createCsv(ALGEBRA),
      createCsv({ name: "기하" }, { serialNumber: 10_001, name: "통계" }),
    );

    expect(await listCourseNames()).toEqual(["대수", "기하", "통계"]);
  });

  it("joins parts that are concatenated in one file", async () => {
    await importFiles(`${createCsv(ALGEBRA)}\n${createCsv(GEOMETRY)}`);

    expect(await listCourseNames()).toEqual(["대수", "기하"]);
  });

  it("replaces only the courses of the part that is imported again", async () => {
    await importFiles(createCsv(ALGEBRA), createCsv(GEOMETRY));

    await importFiles(createCsv({ ...GEOMETRY, name: "미적분" }));

    expect(await listCourseNames()).toEqual(["대수", "미적분"]);
  });

  it("overwrites nothing from an older part", async () => {
    await importFiles(createCsv(ALGEBRA), createCsv(GEOMETRY));

    await importFiles(createCsv({ ...GEOMETRY, name: "미적분", feeDate: "20200101" }));

    expect(await listCourseNames()).toEqual(["대수", "기하"]);
  });

  it("replaces both parts when a newer export lists the academy in one", async () => {
    await importFiles(createCsv(ALGEBRA), createCsv(GEOMETRY));

    await importFiles(createCsv({ serialNumber: 9000, name: "미적분", feeDate: "20260601" }));

    expect(await listCourseNames()).toEqual(["미적분"]);
  });
});
