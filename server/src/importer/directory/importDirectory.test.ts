import { describe, expect, it } from "vitest";
import { dumpTables } from "../../../test/dumpTables.ts";
import {
  createDirectoryRow,
  createDirectoryRows,
  REGION_ROWS,
  setUpImporter,
  UNDATED,
} from "../../../test/importer/fixtures.ts";
import { setUpTestApi } from "../../../test/testApi.ts";
import { importDirectory } from "./importDirectory.ts";

const api = setUpTestApi();
const importer = setUpImporter(api);

const OLDER = { sourceDate: "2026-01-01" };
const NEWER = { sourceDate: "2026-12-01" };

async function listClosedNumbers() {
  const academies = await importer.listAcademies();
  return academies
    .filter(({ status }) => status === "closed")
    .map((row) => row.registration_number);
}

describe("importDirectory", () => {
  it("creates an academy from a row", async () => {
    await importer.importRegions(REGION_ROWS);

    await importer.importDirectory([createDirectoryRow()]);

    expect(await importer.listAcademies()).toMatchObject([
      {
        source_id: "B10-1001",
        name: "바른수학학원",
        type: "academy",
        sigungu: "강남구",
        dong: "대치동",
        address: "서울특별시 강남구 배움로 12, 3층 (대치동)",
        phone: "025550101",
        subjects: ["math"],
        grades: ["elementary", "middle"],
        capacity: 40,
      },
    ]);
  });

  it.each([
    [{ 개설일자: "19980302" }, { opened_on: "1998-03-02" }],
    [{ 개설일자: "19000101" }, { opened_on: null }],
    [{ 개설일자: "20600410" }, { opened_on: null }],
    [{ 도로명상세주소: ", 3층 (대치동,배움빌딩)" }, { building_name: "배움빌딩" }],
    [{ 분야명: "독서실" }, { category: "studyHall" }],
    [{ 인당수강료: "수학(초)1:200000, 중등국어:250000" }, { grades: ["elementary", "middle"] }],
  ])("reads %j as %j", async (overrides, expected) => {
    await importer.importDirectory([createDirectoryRow(overrides)]);

    expect(await importer.listAcademies()).toMatchObject([expected]);
  });

  it("makes the academy searchable", async () => {
    await importer.importDirectory([createDirectoryRow()]);

    const response = await api.guest
      .get("/academies")
      .query({ sido: "서울특별시", subject: "math" });

    expect(response.body.items).toMatchObject([{ name: "바른수학학원" }]);
  });

  it("keeps equal registration numbers of two offices apart", async () => {
    const busanRow = createDirectoryRow({
      시도교육청코드: "C10",
      도로명주소: "부산광역시 남구 배움로 1",
    });

    await importer.importDirectory([createDirectoryRow(), busanRow]);

    expect(await importer.listAcademies()).toHaveLength(2);
  });

  it("derives a missing office code from the address", async () => {
    const address = "전남광주통합특별시 순천시 배움로 1";

    await importer.importDirectory([
      createDirectoryRow({ 시도교육청코드: undefined, 도로명주소: address }),
    ]);

    expect(await importer.listAcademies()).toMatchObject([{ source_id: "Q10-1001" }]);
  });

  it.each([
    [{ 학원명: "테스트학원" }, "test record"],
    [{ 수정일자: "20990101" }, "수정일자 is in the future"],
    [{ 학원명: " " }, "학원명 is blank"],
    [{ 도로명주소: "1" }, "도로명주소 names no province or district"],
    [{ 학원지정번호: "3E+09" }, "학원지정번호 is not a number"],
  ])("skips a row with %j and reports why", async (overrides, reason) => {
    const report = await importer.importDirectory([
      createDirectoryRow(overrides),
      createDirectoryRow(),
    ]);

    expect(report.formatSummary("Records")).toContain(`1: ${reason}`);
  });

  it("rejects a file with no valid row", async () => {
    const rows = [createDirectoryRow({ 수정일자: "03/05/2026" })];

    await expect(importer.importDirectory(rows)).rejects.toThrow("not a year-month-day date");
  });

  it("publishes no tuition that the source marks as undisclosed", async () => {
    await importer.importDirectory([createDirectoryRow({ 수강료공개여부: "N" })]);

    expect(await importer.listCourses()).toEqual([]);
  });

  it("keeps tuition undisclosed when a newer file leaves the flag blank", async () => {
    await importer.importDirectory([createDirectoryRow({ 수강료공개여부: "N" })], OLDER);

    await importer.importDirectory([createDirectoryRow({ 수강료공개여부: "" })], NEWER);

    expect(await importer.listCourses()).toEqual([]);
  });

  it.each([
    { tuitionText: "바이엘:150000, 성인:180000", expectedGrades: [] },
    { tuitionText: "성인 기초:150000, 성인 심화:180000", expectedGrades: ["adult"] },
  ])(
    "derives grades $expectedGrades from $tuitionText",
    async ({ tuitionText, expectedGrades }) => {
      await importer.importDirectory([createDirectoryRow({ 인당수강료: tuitionText })]);

      expect(await importer.listAcademies()).toMatchObject([{ grades: expectedGrades }]);
    },
  );

  it("offers a children's academy with one adult course in a search by grade", async () => {
    await importer.importDirectory([
      createDirectoryRow({ 인당수강료: "바이엘:150000, 성인:180000" }),
    ]);

    const response = await api.guest.get("/academies").query({ grade: "elementary" });

    expect(response.body.unknownCounts.grade).toBe(1);
  });

  it("creates no course from a placeholder amount", async () => {
    await importer.importDirectory([createDirectoryRow({ 인당수강료: "1:1, 수학:0, 할인:-5000" })]);

    expect(await importer.listCourses()).toEqual([]);
  });

  it("changes nothing when a later file lacks a column", async () => {
    const paths = [
      ...importer.writeRows([createDirectoryRow()]),
      ...importer.writeRows([createDirectoryRow({ 학원지정번호: undefined })]),
    ];
    const tablesBefore = await dumpTables(api.db);

    await expect(importDirectory(importer.createContext(), paths)).rejects.toThrow("학원지정번호");

    expect(await dumpTables(api.db)).toEqual(tablesBefore);
  });
});

describe("source dates", () => {
  it.each([
    ["the row's update date", { 수정일자: "20250301" }, OLDER, "2025-03-01"],
    ["sourceDate", {}, OLDER, "2026-01-01"],
    ["nothing when the file is undated", {}, UNDATED, null],
  ])("dates a listing by %s", async (_description, overrides, options, expectedDate) => {
    await importer.importDirectory([createDirectoryRow(overrides)], options);

    expect(await importer.listAcademies()).toMatchObject([{ source_date: expectedDate }]);
  });

  it("overwrites nothing from an older file", async () => {
    await importer.importDirectory([createDirectoryRow()], NEWER);

    await importer.importDirectory([createDirectoryRow({ 학원명: "옛이름학원" })], OLDER);

    expect(await importer.listAcademies()).toMatchObject([{ name: "바른수학학원" }]);
  });

  it("overwrites nothing from an absent column", async () => {
    await importer.importDirectory([createDirectoryRow()], OLDER);

    await importer.importDirectory([createDirectoryRow({ 전화번호: undefined })], NEWER);

    expect(await importer.listAcademies()).toMatchObject([{ phone: "025550101" }]);
  });

  it("copies a column from the newest file that has it", async () => {
    await importer.importDirectory([createDirectoryRow({ 전화번호: undefined })], NEWER);
    await importer.importDirectory([createDirectoryRow()], OLDER);

    await importer.importDirectory([createDirectoryRow({ 전화번호: "02-555-0202" })], {
      sourceDate: "2026-06-01",
    });

    expect(await importer.listAcademies()).toMatchObject([{ phone: "025550202" }]);
  });
});

describe("closures", () => {
  const rows = createDirectoryRows(10);

  it("closes an academy that a complete file omits", async () => {
    await importer.importDirectory(rows);

    await importer.importDirectory(rows.slice(1), { isComplete: true });

    expect(await listClosedNumbers()).toEqual(["1001"]);
  });

  it("closes nothing for a partial file", async () => {
    await importer.importDirectory(rows);

    await importer.importDirectory(rows.slice(1));

    expect(await listClosedNumbers()).toEqual([]);
  });

  it("closes nothing in an office that the complete file does not cover", async () => {
    await importer.importDirectory([
      createDirectoryRow({ 시도교육청코드: "Q10", 도로명주소: "전라남도 순천시 배움로 1" }),
    ]);

    const gwangjuRow = createDirectoryRow({
      시도교육청코드: "F10",
      도로명주소: "광주광역시 북구 배움로 1",
    });
    await importer.importDirectory([gwangjuRow], { isComplete: true });

    expect(await listClosedNumbers()).toEqual([]);
  });

  it("does not close an academy whose row was skipped", async () => {
    await importer.importDirectory(rows);

    await importer.importDirectory([{ ...rows[0], 학원명: "" }, ...rows.slice(1)], {
      isComplete: true,
    });

    expect(await listClosedNumbers()).toEqual([]);
  });

  it("does not close an academy that a newer file lists", async () => {
    await importer.importDirectory(rows, NEWER);

    await importer.importDirectory(rows.slice(1), { ...OLDER, isComplete: true });

    expect(await listClosedNumbers()).toEqual([]);
  });

  it("adds an academy as closed when a newer complete file omitted it", async () => {
    await importer.importDirectory(rows.slice(1), { ...NEWER, isComplete: true });

    await importer.importDirectory(rows, OLDER);

    expect(await listClosedNumbers()).toEqual(["1001"]);
  });

  it("reopens an academy that a later file lists again", async () => {
    await importer.importDirectory(rows, OLDER);
    await importer.importDirectory(rows.slice(1), { ...OLDER, isComplete: true });

    await importer.importDirectory(rows, NEWER);

    expect(await listClosedNumbers()).toEqual([]);
  });

  it("stops a refresh that would close over 10% of an office", async () => {
    await importer.importDirectory(rows);

    const refresh = importer.importDirectory(rows.slice(2), { isComplete: true });

    await expect(refresh).rejects.toThrow("would close 2 of 10 academies of office B10");
  });

  it("closes over 10% when the operator allows it", async () => {
    await importer.importDirectory(rows);

    await importer.importDirectory(rows.slice(2), { isComplete: true, isMassClosureAllowed: true });

    expect(await listClosedNumbers()).toEqual(["1001", "1002"]);
  });
});
